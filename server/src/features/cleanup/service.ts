import type { Page, PageQuery } from '@muster/domain/api/pagination';
import { DAY_MS } from '@muster/domain/time/calendar';
import { SESSION_IDLE_LIMIT_MS } from '../auth/session-lifecycle';
import type { Context } from '../../core/context';
import { iteratePages } from '../../core/db/iterate-pages';
import type { Database } from '../../core/db/query';
import { runTransaction } from '../../core/db/transaction';
import { lockCompanyRecords } from '../../core/writes/locks';
import { runWrite } from '../../core/writes/run-write';
import { getCompany } from '../company/queries';
import { buildOperatorActor } from '../company/service';
import { deleteMediaRows } from '../media/queries';
import {
  BATCH_SIZE,
  deleteExpiredCodes,
  deleteIdleSessions,
  deleteOldChanges,
  deleteOldPoints,
  deleteUnusedChangedDates,
  detachOldSelfies,
  listCompaniesWithUnusedDates,
  listOldDocuments,
  listUncheckedSelfies,
  lockUnattachedMedia,
} from './queries';

/** A phone that stays offline for longer uploads its selfie again. */
const UNATTACHED_UPLOAD_LIFETIME_MS = 7 * DAY_MS;
const CHANGE_LIFETIME_MS = 90 * DAY_MS;

/** Each iteration processes one batch, and yields the number of rows that it deleted. */
type CleanupJob = AsyncGenerator<number>;

async function* repeatWhileFull(
  deleteBatch: () => Promise<number>,
): CleanupJob {
  let deletedCount: number;
  do {
    deletedCount = await deleteBatch();
    yield deletedCount;
  } while (deletedCount === BATCH_SIZE);
}

/**
 * The rows go first, so that a foreign key protects a file that was attached
 * meanwhile. The commit goes last, so that a failure leaves no untracked file.
 */
function deleteMediaBatch(
  { db: pool, mediaStore }: Context,
  lockPaths: (db: Database) => Promise<string[]>,
): Promise<number> {
  return runTransaction(pool, async db => {
    const paths = await lockPaths(db);
    await deleteMediaRows(db, paths);
    for (const path of paths) {
      await mediaStore.deleteFile(path);
    }
    return paths.length;
  });
}

/** Pages through the uploads, since nearly all are attached and one search could take minutes. */
async function* deleteUnattachedUploads(
  context: Context,
  listUploads: (query: PageQuery) => Promise<Page<{ path: string }>>,
): CleanupJob {
  for await (const uploads of iteratePages(listUploads, BATCH_SIZE)) {
    const paths = uploads.map(upload => upload.path);
    yield deleteMediaBatch(context, db => lockUnattachedMedia(db, paths));
  }
}

/**
 * A company without a closed period has nothing to adjust. The lock excludes a
 * first closing that is under way, which needs the rows that arrive meanwhile.
 */
async function* pruneChangedDates(context: Context): CleanupJob {
  for (const { id } of await listCompaniesWithUnusedDates(context.db)) {
    const company = await getCompany(context.db, id);
    const actor = buildOperatorActor(context, 'cleanup', company);
    yield* repeatWhileFull(() =>
      runWrite(context, actor, async write => {
        await lockCompanyRecords(write, 'shared');
        return deleteUnusedChangedDates(write.db, id);
      }),
    );
  }
}

function listJobs(context: Context): Record<string, CleanupJob> {
  const { db: pool, clock, settings } = context;
  const getCutoff = (ageMs: number) => new Date(clock.now() - ageMs);
  const uploadCutoff = getCutoff(UNATTACHED_UPLOAD_LIFETIME_MS);
  const jobs: Record<string, CleanupJob> = {
    expired_codes: repeatWhileFull(() =>
      deleteExpiredCodes(pool, 'sign_in_codes', getCutoff(0)),
    ),
    expired_activation_codes: repeatWhileFull(() =>
      deleteExpiredCodes(pool, 'activation_codes', getCutoff(0)),
    ),
    idle_sessions: repeatWhileFull(() =>
      deleteIdleSessions(pool, getCutoff(SESSION_IDLE_LIMIT_MS)),
    ),
    old_changes: repeatWhileFull(() =>
      deleteOldChanges(pool, getCutoff(CHANGE_LIFETIME_MS)),
    ),
    unattached_documents: deleteUnattachedUploads(context, query =>
      listOldDocuments(pool, uploadCutoff, query),
    ),
    unattached_selfies: deleteUnattachedUploads(context, query =>
      listUncheckedSelfies(pool, uploadCutoff, query),
    ),
    unused_changed_dates: pruneChangedDates(context),
  };
  if (settings.RETENTION_DAYS !== undefined) {
    const cutoff = getCutoff(settings.RETENTION_DAYS * DAY_MS);
    jobs.old_location_points = repeatWhileFull(() =>
      deleteOldPoints(pool, cutoff),
    );
    jobs.old_selfies = repeatWhileFull(() =>
      deleteMediaBatch(context, db => detachOldSelfies(db, cutoff)),
    );
  }
  return jobs;
}

async function runJob(job: CleanupJob, signal?: AbortSignal): Promise<number> {
  let deletedCount = 0;
  for await (const batchCount of job) {
    deletedCount += batchCount;
    if (signal?.aborted) {
      break;
    }
  }
  return deletedCount;
}

/** A job that fails is logged, and does not keep the others from running. */
export async function runCleanup(
  context: Context,
  signal?: AbortSignal,
): Promise<void> {
  for (const [name, job] of Object.entries(listJobs(context))) {
    if (signal?.aborted) {
      return;
    }
    try {
      const deletedCount = await runJob(job, signal);
      if (deletedCount > 0) {
        context.logger.info(
          { job: name, deleted_count: deletedCount },
          'cleanup',
        );
      }
    } catch (error) {
      context.logger.warn({ job: name, err: error }, 'cleanup failed');
    }
  }
}
