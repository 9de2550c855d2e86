import pRetry from 'p-retry';
import type { Context } from '../context';
import { isLockTimeout } from '../db/errors';
import { createBusyError } from '../errors';

/**
 * Far below PostgreSQL's `deadlock_timeout`, so that a short write always yields
 * before a long one could be chosen as the victim of a deadlock.
 */
export const SET_LOCK_TIMEOUT = "SET LOCAL lock_timeout = '100ms'";

const RETRY_DELAYS = { minTimeout: 25, maxTimeout: 1000, randomize: true };

/**
 * Repeats a transaction that timed out on a lock. Between attempts it holds no
 * connection and no lock, and all repeated attempts share one connection.
 */
export async function retryOnLockTimeout<Result>(
  { settings, limitLockRetries }: Context,
  runAttempt: () => Promise<Result>,
): Promise<Result> {
  try {
    return await pRetry(
      attempt => (attempt === 1 ? runAttempt() : limitLockRetries(runAttempt)),
      {
        ...RETRY_DELAYS,
        retries: Infinity,
        maxRetryTime: settings.DATABASE_TIMEOUT_SECONDS * 1000 || Infinity,
        shouldRetry: ({ error }) => isLockTimeout(error),
      },
    );
  } catch (error) {
    throw isLockTimeout(error) ? createBusyError() : error;
  }
}
