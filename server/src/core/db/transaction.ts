import type { Pool, PoolClient } from 'pg';
import { isDatabaseUnavailable } from './errors';

export interface TransactionOptions {
  isDryRun?: boolean;
  /** SQL that is sent together with BEGIN, such as `SET LOCAL`. */
  setup?: string;
}

/** Rolls back when `work` throws, and always when `isDryRun` is set. */
export async function runTransaction<Result>(
  pool: Pool,
  work: (db: PoolClient) => Promise<Result>,
  { isDryRun = false, setup = '' }: TransactionOptions = {},
): Promise<Result> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    await client.query(`BEGIN; ${setup}`);
    const result = await work(client);
    await client.query(isDryRun ? 'ROLLBACK' : 'COMMIT');
    return result;
  } catch (error) {
    // Closing the connection rolls back too, without waiting for a second timeout.
    isConnectionBroken = isDatabaseUnavailable(error);
    if (!isConnectionBroken) {
      await client.query('ROLLBACK').catch(() => {
        isConnectionBroken = true;
      });
    }
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

/** Every statement of `work` sees the same state of the database. */
export function runSnapshotRead<Result>(
  pool: Pool,
  work: (db: PoolClient) => Promise<Result>,
): Promise<Result> {
  return runTransaction(pool, work, {
    setup: 'SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY',
  });
}
