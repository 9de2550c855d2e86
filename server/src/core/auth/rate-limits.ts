import type { Pool } from 'pg';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import { ServiceError } from '../errors';

// `duration` is in seconds. Limits are per address or employee and never per IP
// address, because a whole site shares one.
const CODE_LIMIT = { keyPrefix: 'code', points: 5, duration: 600 };
const DAILY_CODE_LIMIT = {
  keyPrefix: 'daily-code',
  points: 30,
  duration: 86_400,
};
const VERIFICATION_LIMIT = {
  keyPrefix: 'verification',
  points: 20,
  duration: 600,
};
const REQUEST_LIMIT = { keyPrefix: 'request', points: 3000, duration: 60 };

/** A process reports an employee's requests to PostgreSQL in blocks this large. */
const REQUEST_BLOCK_SIZE = 100;

/** Each `consume` throws a 429 past its limit. Limits hold across processes. */
export interface RateLimits {
  consumeCode(emailHash: string): Promise<void>;
  consumeVerification(emailHash: string): Promise<void>;
  consumeRequest(employeeId: string): Promise<void>;
}

function getRetryAfterSeconds(rejection: RateLimiterRes): number {
  return Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
}

function throwRateLimitError(rejection: unknown): never {
  if (!(rejection instanceof RateLimiterRes)) {
    throw rejection;
  }
  const retryAfterSeconds = getRetryAfterSeconds(rejection);
  throw new ServiceError(
    429,
    'rate_limited',
    `Too many requests. Retry in ${retryAfterSeconds} seconds.`,
    { retryAfterSeconds },
  );
}

export function createRateLimits(pool: Pool, punchPool: Pool): RateLimits {
  const store = {
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
  };
  const codes = new RateLimiterPostgres({ ...store, ...CODE_LIMIT });
  const dailyCodes = new RateLimiterPostgres({ ...store, ...DAILY_CODE_LIMIT });
  const verifications = new RateLimiterPostgres({
    ...store,
    ...VERIFICATION_LIMIT,
  });
  const sharedRequests = new RateLimiterPostgres({
    ...store,
    ...REQUEST_LIMIT,
    // A punch is counted too, and must not wait for the general pool.
    storeClient: punchPool,
  });
  const localRequests = new RateLimiterMemory(REQUEST_LIMIT);

  async function reportRequestBlock(employeeId: string): Promise<void> {
    try {
      await sharedRequests.consume(employeeId, REQUEST_BLOCK_SIZE);
    } catch (rejection) {
      if (rejection instanceof RateLimiterRes) {
        await localRequests.block(employeeId, getRetryAfterSeconds(rejection));
      }
      throwRateLimitError(rejection);
    }
  }

  return {
    async consumeCode(emailHash) {
      await codes.consume(emailHash).catch(throwRateLimitError);
      await dailyCodes.consume(emailHash).catch(throwRateLimitError);
    },

    async consumeVerification(emailHash) {
      await verifications.consume(emailHash).catch(throwRateLimitError);
    },

    async consumeRequest(employeeId) {
      const { consumedPoints } = await localRequests
        .consume(employeeId)
        .catch(throwRateLimitError);
      if (consumedPoints % REQUEST_BLOCK_SIZE === 0) {
        await reportRequestBlock(employeeId);
      }
    },
  };
}
