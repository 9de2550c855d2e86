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

/** One JSON value under `key`. A damaged value reads as undefined. */
export function createStoredValue<Value>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
) {
  return {
    read: () => parseStoredJson(store.getItem(key), schema),
    write: (value: Value) => store.setItem(key, JSON.stringify(value)),
    remove: () => store.removeItem(key),
  };
}

/** The keys that start with `prefix`, sorted. */
export function listKeys(store: KeyValueStore, prefix: string): string[] {
  return store
    .getAllKeys()
    .filter(key => key.startsWith(prefix))
    .sort();
}
