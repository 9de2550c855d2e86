import type { Violation } from '@muster/domain/api/errors';

interface ServiceErrorOptions extends ErrorOptions {
  fields?: Record<string, string>;
  details?: unknown;
  retryAfterSeconds?: number;
}

/** An expected failure, whose code and message are sent to the caller. */
export class ServiceError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly options: ServiceErrorOptions = {},
  ) {
    super(message, options);
  }
}

export function createUnauthorizedError(): ServiceError {
  return new ServiceError(
    401,
    'unauthorized',
    'The token is missing, invalid or expired.',
  );
}

/** Nothing was done, so the caller can repeat the request. */
export function createBusyError(
  message = 'The server is busy. Retry shortly.',
): ServiceError {
  return new ServiceError(503, 'service_unavailable', message);
}

export function createStorageError(cause: unknown): ServiceError {
  return new ServiceError(
    503,
    'storage_unavailable',
    'The media storage is unavailable. Retry later.',
    { cause },
  );
}

/** Also the answer for a record that belongs to someone else. */
export function createNotFoundError(recordName: string): ServiceError {
  return new ServiceError(
    404,
    'not_found',
    `The ${recordName} does not exist.`,
  );
}

/** The input's `field` refers to a record that is not one of the company's. */
export function createUnknownReferenceError(
  recordName: string,
  id: string,
  field: string,
): ServiceError {
  const message = `The ${recordName} ${id} does not exist.`;
  return createViolationError(404, { code: 'not_found', message, field });
}

export function requireRecord<Row>(
  record: Row | undefined,
  recordName: string,
): Row {
  if (record === undefined) {
    throw createNotFoundError(recordName);
  }
  return record;
}

function createViolationError(
  status: number,
  { code, message, field }: Violation,
): ServiceError {
  return new ServiceError(status, code, message, {
    fields: field ? { [field]: message } : undefined,
  });
}

/** A rule refuses the input. */
export function createRuleError(violation: Violation): ServiceError {
  return createViolationError(422, violation);
}

/** The state of a stored record refuses the request. */
export function createConflictError(violation: Violation): ServiceError {
  return createViolationError(409, violation);
}

export function assertNoViolation(
  violation: Violation | null | undefined,
): void {
  if (violation) {
    throw createRuleError(violation);
  }
}

/** Throws a 409 unless `transitions[from]` lists `to`. */
export function assertTransition<Status extends string>(
  transitions: Record<Status, readonly Status[]>,
  from: Status,
  to: Status,
): void {
  if (!transitions[from].includes(to)) {
    throw createConflictError({
      code: 'invalid_transition',
      message:
        from === to
          ? `The status is already ${to}.`
          : `The status cannot change from ${from} to ${to}.`,
    });
  }
}
