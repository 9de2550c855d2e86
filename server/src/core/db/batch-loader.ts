import DataLoader from 'dataloader';
import type { Pool } from 'pg';

const LOADER_OPTIONS = {
  cache: false,
  maxBatchSize: 50,
  batchScheduleFn: setImmediate,
};

/**
 * Calls that come in the same turn of the event loop share one `loadBatch`, which
 * returns a value for each key, in order. A lone call waits for nothing; under
 * load, the cost per call falls.
 */
export function defineBatchLoader<Key, Value>(
  loadBatch: (pool: Pool, keys: readonly Key[]) => Promise<readonly Value[]>,
): (pool: Pool, key: Key) => Promise<Value> {
  const loadersByPool = new WeakMap<Pool, DataLoader<Key, Value>>();
  return (pool, key) => {
    const loader =
      loadersByPool.get(pool) ??
      new DataLoader<Key, Value>(keys => loadBatch(pool, keys), LOADER_OPTIONS);
    loadersByPool.set(pool, loader);
    return loader.load(key);
  };
}
