import type { z } from 'zod';
import type { KeyValueStore } from '../../device/storage';

/** Returns undefined when `text` is absent, is not JSON or fails `schema`. */
export function parseStoredJson<Value>(
  text: string | null | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  try {
    return text ? schema.parse(JSON.parse(text)) : undefined;
  } catch {
    return undefined;
  }
}

/** Returns false when the write fails, as it does on a full disk. */
export function tryWriteJson(
  store: KeyValueStore,
  key: string,
  value: unknown,
): boolean {
  try {
    store.setItem(key, JSON.stringify(value));
    return true;
  } catch (error) {
    console.warn(`Writing the storage key ${key} failed.`, error);
    return false;
  }
}

/**
 * One JSON value under `key`. A damaged value reads as undefined. A value that
 * cannot be written is kept in memory, so that a full disk stops no service.
 */
export function createStoredValue<Value>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
) {
  let unsavedValue: Value | undefined;
  let parsed: { text?: string; value?: Value } = {};
  return {
    /** Returns the same object until the value changes. */
    read(): Value | undefined {
      const text = store.getItem(key);
      if (text !== parsed.text) {
        parsed = { text, value: parseStoredJson(text, schema) };
      }
      return unsavedValue ?? parsed.value;
    },
    /** Returns false when `value` is only in memory. */
    write(value: Value): boolean {
      const isDurable = tryWriteJson(store, key, value);
      unsavedValue = isDurable ? undefined : value;
      return isDurable;
    },
    remove(): void {
      unsavedValue = undefined;
      store.removeItem(key);
    },
  };
}

/** The keys that start with `prefix`, sorted. */
export function listKeys(store: KeyValueStore, prefix: string): string[] {
  return store
    .getAllKeys()
    .filter(key => key.startsWith(prefix))
    .sort();
}
