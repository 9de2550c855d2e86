import type { Network } from '../../device/network';

interface ApiErrorOptions {
  code: string;
  message: string;
  status?: number;
  fields?: Record<string, string>;
  requestId?: string;
  retryAfterMs?: number;
}

/**
 * A failed request. `code` is the server's or, when `status` is undefined, one
 * of `network_unreachable`, `network_timeout`, `keystore_unavailable` and
 * `session_ended`.
 */
export class ApiError extends Error {
  readonly code: string;
  readonly status: number | undefined;
  readonly fields: Record<string, string> | undefined;
  readonly requestId: string | undefined;
  /** From the `Retry-After` header; 0 without one. */
  readonly retryAfterMs: number;

  constructor(options: ApiErrorOptions) {
    super(options.message);
    this.name = 'ApiError';
    this.code = options.code;
    this.status = options.status;
    this.fields = options.fields;
    this.requestId = options.requestId;
    this.retryAfterMs = options.retryAfterMs ?? 0;
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return (
    error instanceof ApiError &&
    statuses.some(status => status === error.status)
  );
}

/** One to two times the server's `Retry-After`, so that refused phones return apart. */
export function chooseRetryDelayMs(error: unknown): number {
  return error instanceof ApiError
    ? error.retryAfterMs * (1 + Math.random())
    : 0;
}

export function assertOnline(network: Network): void {
  if (!network.isOnline()) {
    throw new ApiError({
      code: 'network_unreachable',
      message: 'The phone is offline.',
    });
  }
}

export function throwKeystoreError(error: unknown): never {
  throw new ApiError({ code: 'keystore_unavailable', message: String(error) });
}

export function createSessionEndedError(): ApiError {
  return new ApiError({
    code: 'session_ended',
    message: 'The session that began the request has ended.',
  });
}
