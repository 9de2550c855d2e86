import { DAY_MS } from '@muster/domain/time/calendar';
import {
  experimental_createQueryPersister as createQueryPersister,
  PERSISTER_KEY_PREFIX,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import type { KeyValueStore } from '../../device/storage';
import type { Unsubscribe } from '../../device/types';
import { hasStatus } from '../http/api-error';
import type { Queries } from './queries';
import { API_KEY_PREFIX } from './query-key';

const MAX_AGE_MS = 60 * DAY_MS;
// A launch restores every stored query, so these limits bound its time.
export const MAX_QUERY_COUNT = 200;
export const MAX_TOTAL_LENGTH = 2_000_000;

/** Returns a function that records the newest entry, and evicts the oldest past the limits. */
function createEviction(cacheStore: KeyValueStore) {
  const lengths = new Map<string, number>();
  return function recordEntry(key: string, text = ''): void {
    lengths.delete(key);
    lengths.set(key, text.length);
    let freeLength = MAX_TOTAL_LENGTH;
    [...lengths].reverse().forEach(([entryKey, length], index) => {
      if (index < MAX_QUERY_COUNT && length <= freeLength) {
        freeLength -= length;
      } else {
        lengths.delete(entryKey);
        cacheStore.removeItem(entryKey);
      }
    });
  };
}

function getStorageKey({ queryHash }: { queryHash: string }): string {
  return `${PERSISTER_KEY_PREFIX}-${queryHash}`;
}

function convertTime(
  query: PersistedQuery,
  convert: (epochMs: number) => number,
): PersistedQuery {
  const dataUpdatedAt = convert(query.state.dataUpdatedAt);
  return { ...query, state: { ...query.state, dataUpdatedAt } };
}

/**
 * Restores the queries that this `appVersion` stored, so that a screen has its
 * data on its first frame, and stores each later result under its own key.
 */
export async function startQueryPersistence(
  { client, times }: Queries,
  cacheStore: KeyValueStore,
  appVersion: string,
): Promise<Unsubscribe> {
  const keys = cacheStore.getAllKeys();
  const recordEntry = createEviction(cacheStore);
  const persister = createQueryPersister({
    buster: appVersion,
    maxAge: MAX_AGE_MS,
    // The phone's clock can be set while the app is closed.
    serialize: query => JSON.stringify(convertTime(query, times.toServerTime)),
    deserialize: text => convertTime(JSON.parse(text), times.toPhoneTime),
    storage: {
      getItem: key => cacheStore.getItem(key),
      setItem(key, text) {
        cacheStore.setItem(key, text);
        recordEntry(key, text);
      },
      removeItem: key => cacheStore.removeItem(key),
      entries: () => keys.map(key => [key, cacheStore.getItem(key) ?? '']),
    },
  });
  keys
    .filter(key => !key.startsWith(PERSISTER_KEY_PREFIX))
    .forEach(key => cacheStore.removeItem(key));
  await persister.restoreQueries(client);
  client
    .getQueryCache()
    .getAll()
    .sort((left, right) => left.state.dataUpdatedAt - right.state.dataUpdatedAt)
    .map(getStorageKey)
    .forEach(key => recordEntry(key, cacheStore.getItem(key)));
  // Restored data has missed every change since it was stored.
  await client.invalidateQueries();

  return client.getQueryCache().subscribe(event => {
    if (
      event.type !== 'updated' ||
      event.query.queryKey[0] !== API_KEY_PREFIX
    ) {
      return;
    }
    // A retracted record must not come back after an offline restart.
    if (event.action.type === 'error' && hasStatus(event.action.error, 404)) {
      cacheStore.removeItem(getStorageKey(event.query));
    }
    if (event.action.type === 'success') {
      // A full disk costs the offline copy, but must not fail the query.
      persister
        .persistQuery(event.query)
        .catch(error => console.warn('Persisting a query failed.', error));
    }
  });
}
