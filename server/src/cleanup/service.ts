import { DAY_MS } from '@muster/domain/time/calendar';
import { SESSION_IDLE_LIMIT_MS } from '../auth/service';
import type { Context } from '../context';
import type { Database } from '../db/query';
import { runTransaction } from '../db/transaction';
import {
  BATCH_SIZE,
  deleteExpiredCodes,
  deleteIdleSessions,
  deleteMediaRows,
  deleteOldPoints,
  detachOldSelfies,
  lockUnattachedMedia,
} from './queries';

/** A phone that stays offline for longer uploads its selfie again. */
const UNATTACHED_UPLOAD_LIFETIME_MS = 7 * DAY_MS;

/** Deletes one batch, and returns its size. */
type CleanupJob = () => Promise<number>;

/**
 * The rows go first, so that a foreign key protects a file that was attached
 * meanwhile. The commit goes last, so that a failure leaves no untracked file.
 */
function deleteMediaBatch(
  { db: pool, mediaStore }: Context,
  lockPaths: (db: Database, cutoff: Date) => Promise<string[]>,
  cutoff: Date,
): Promise<number> {
  return runTransaction(pool, async db => {
    const paths = await lockPaths(db, cutoff);
    await deleteMediaRows(db, paths);
    for (const path of paths) {
      await mediaStore.deleteFile(path);
    }
    return paths.length;
  });
}

function listJobs(context: Context): Record<string, CleanupJob> {
  const { db, clock, settings } = context;
  const getCutoff = (ageMs: number) => new Date(clock.now() - ageMs);
  const jobs: Record<string, CleanupJob> = {
    expired_codes: () => deleteExpiredCodes(db, getCutoff(0)),
    idle_sessions: () =>
      deleteIdleSessions(db, getCutoff(SESSION_IDLE_LIMIT_MS)),
    unattached_uploads: () =>
      deleteMediaBatch(
        context,
        lockUnattachedMedia,
        getCutoff(UNATTACHED_UPLOAD_LIFETIME_MS),
      ),
  };
  if (settings.RETENTION_DAYS !== undefined) {
    const cutoff = getCutoff(settings.RETENTION_DAYS * DAY_MS);
    jobs.old_location_points = () => deleteOldPoints(db, cutoff);
    jobs.old_selfies = () =>
      deleteMediaBatch(context, detachOldSelfies, cutoff);
  }
  return jobs;
}

async function runBatches(
  deleteBatch: CleanupJob,
  signal?: AbortSignal,
): Promise<number> {
  let deletedCount = 0;
  let hasMore = true;
  while (hasMore && !signal?.aborted) {
    const batchCount = await deleteBatch();
    deletedCount += batchCount;
    hasMore = batchCount === BATCH_SIZE;
  }
  return deletedCount;
}

/** A job that fails is logged, and does not keep the others from running. */
export async function runCleanup(
  context: Context,
  signal?: AbortSignal,
): Promise<void> {
  for (const [job, deleteBatch] of Object.entries(listJobs(context))) {
    try {
      const deletedCount = await runBatches(deleteBatch, signal);
      if (deletedCount > 0) {
        context.logger.info({ job, deleted_count: deletedCount }, 'cleanup');
      }
    } catch (error) {
      context.logger.warn({ job, err: error }, 'cleanup failed');
    }
  }
}
