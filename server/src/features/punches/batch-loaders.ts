import DataLoader from 'dataloader';
import type { Pool } from 'pg';
import { listBatchFacts, type FactsRequest } from './batch-queries';
import { insertPunches, type CompanyPunch } from './queries';

const LOADER_OPTIONS = {
  cache: false,
  maxBatchSize: 50,
  batchScheduleFn: setImmediate,
};

function createLoaders(pool: Pool) {
  async function insertUploads(uploads: readonly CompanyPunch[][]) {
    await insertPunches(pool, uploads.flat());
    return uploads;
  }

  return {
    facts: new DataLoader(
      (requests: readonly FactsRequest[]) => listBatchFacts(pool, requests),
      LOADER_OPTIONS,
    ),
    inserts: new DataLoader(insertUploads, LOADER_OPTIONS),
  };
}

const loadersByPool = new WeakMap<Pool, ReturnType<typeof createLoaders>>();

/**
 * Uploads that arrive in the same turn of the event loop share one read and one
 * write. A lone upload waits for nothing; under load, the cost per punch falls.
 */
export function getLoaders(pool: Pool) {
  const loaders = loadersByPool.get(pool) ?? createLoaders(pool);
  loadersByPool.set(pool, loaders);
  return loaders;
}
