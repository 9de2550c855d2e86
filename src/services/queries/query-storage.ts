import { DAY_MS } from '@muster/domain/time/calendar';
import { z } from 'zod';
import type { KeyValueStore } from '../../device/storage';
import { createStoredValue, parseStoredJson } from '../storage/stored-value';

export const MAX_STORED_QUERIES = 200;
const MAX_STORED_CHARACTERS = 4_000_000;
const MAX_AGE_MS = 60 * DAY_MS;
const INDEX_KEY = 'index';

/** Most recently written first. */
const indexSchema = z.array(
  z.object({ key: z.string(), updatedAt: z.number(), length: z.number() }),
);

type QueryIndex = z.infer<typeof indexSchema>;

function limitIndex(index: QueryIndex, now: number): QueryIndex {
  let characterCount = 0;
  return index.slice(0, MAX_STORED_QUERIES).filter(({ length, updatedAt }) => {
    characterCount += length;
    return (
      characterCount <= MAX_STORED_CHARACTERS && now - updatedAt <= MAX_AGE_MS
    );
  });
}

/**
 * Persists each query under its own key. Reads are synchronous, so a screen has
 * its data on its first frame, and start-up parses only what it shows.
 */
export function createQueryStorage(cacheStore: KeyValueStore) {
  const storedIndex = createStoredValue(cacheStore, INDEX_KEY, indexSchema);
  let index = storedIndex.read() ?? [];

  function removeUnindexedEntries(): void {
    const indexedKeys = new Set([INDEX_KEY, ...index.map(entry => entry.key)]);
    cacheStore
      .getAllKeys()
      .filter(key => !indexedKeys.has(key))
      .forEach(key => cacheStore.removeItem(key));
  }

  /** Drops an entry that is damaged, or that an older app version shaped. */
  function readData(key: string, schema: z.ZodType): unknown {
    const data = parseStoredJson(cacheStore.getItem(key), schema);
    if (data === undefined) {
      cacheStore.removeItem(key);
    }
    return data;
  }

  function writeData(key: string, data: unknown, updatedAt: number): void {
    const text = JSON.stringify(data);
    const otherEntries = index.filter(entry => entry.key !== key);
    index = limitIndex(
      [{ key, updatedAt, length: text.length }, ...otherEntries],
      updatedAt,
    );
    try {
      cacheStore.setItem(key, text);
      storedIndex.write(index);
      removeUnindexedEntries();
    } catch (error) {
      // A full disk costs the offline copy, but must not fail the query.
      console.warn('Writing to the query cache failed.', error);
    }
  }

  removeUnindexedEntries();

  return {
    readData,
    writeData,
    getUpdatedAt: (key: string) =>
      index.find(entry => entry.key === key)?.updatedAt,
    clear(): void {
      index = [];
      cacheStore.clear();
    },
  };
}
