import { defineBatchLoader } from '../../core/db/batch-loader';
import { listBatchFacts } from './batch-queries';
import { insertPunches, type CompanyPunch } from './queries';

// Concurrent uploads share one read and one write.

export const loadBatchFacts = defineBatchLoader(listBatchFacts);

export const insertUploadedPunches = defineBatchLoader(
  async (pool, uploads: readonly CompanyPunch[][]) => {
    await insertPunches(pool, uploads.flat());
    return uploads;
  },
);
