import type { PoolClient } from 'pg';
import type { Context } from '../context';
import { runSnapshotRead } from './transaction';

/**
 * Runs a read of a whole company, such as an export, in its turn. Every
 * statement on `db` sees the same snapshot. `work` must use no other connection.
 */
export function runLongRead<Result>(
  context: Context,
  companyId: string,
  work: (db: PoolClient) => Promise<Result>,
): Promise<Result> {
  return context.queues.longReads.runTask(companyId, () =>
    runSnapshotRead(context.db, work),
  );
}
