import type { Violation } from '@muster/domain/api/errors';
import type { z } from 'zod';
import { deleteFieldIfNull, findOversizedList } from './input-fields';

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

/** Also the answer for a record that belongs to someone else. */
export function createNotFoundError(recordName: string): ServiceError {
  return new ServiceError(
    404,
    'not_found',
    `The ${recordName} does not exist.`,
  );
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
      message: `The status cannot change from ${from} to ${to}.`,
    });
  }
}

function createInvalidRequestError(
  problems: [field: string, message: string][],
): ServiceError {
  const message = problems.map(problem => problem.join(': ')).join('; ');
  return new ServiceError(400, 'invalid_request', message, {
    fields: Object.fromEntries(problems),
  });
}

/** Many JSON clients send an unset field as null. Deletes those that `schema` refuses. */
function parseIgnoringNulls<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
) {
  const result = schema.safeParse(input);
  if (result.success) {
    return result;
  }
  for (const issue of result.error.issues) {
    deleteFieldIfNull(input, issue.path);
  }
  return schema.safeParse(input);
}

/** Parses `input`, or throws a 400 that names each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  // zod checks a list's length last, after keeping an issue for each bad item.
  const oversizedList = findOversizedList(input);
  if (oversizedList) {
    throw createInvalidRequestError([[oversizedList, 'The list is too long.']]);
  }
  const result = parseIgnoringNulls(schema, input);
  if (result.success) {
    return result.data;
  }
  const maxReportedIssues = 20;
  throw createInvalidRequestError(
    result.error.issues
      .slice(0, maxReportedIssues)
      .map(issue => [issue.path.join('.') || 'body', issue.message]),
  );
}
