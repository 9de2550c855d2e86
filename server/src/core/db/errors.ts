import pg from 'pg';

/** Prefixes of SQLSTATE codes. */
const TRANSIENT_SQL_STATES = [
  '08', // connection exception
  '25006', // read-only standby
  '25P03', // idle transaction timeout
  '3D000', // no such database, as during a restore
  '40', // transaction rollback, such as a deadlock
  '53', // insufficient resources
  '55000', // connections disallowed
  '57', // operator intervention
];

const SOCKET_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];

// pg gives these errors no code.
const CONNECTION_ERROR_MESSAGE =
  /^Connection terminated|^Query read timeout|^timeout exceeded when trying to connect|is not queryable$/;

/** True when the same request can succeed once PostgreSQL recovers. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return TRANSIENT_SQL_STATES.some(prefix => error.code?.startsWith(prefix));
  }
  if (!(error instanceof Error)) {
    return false;
  }
  const { code = '', syscall, message }: NodeJS.ErrnoException = error;
  return (
    syscall === 'connect' ||
    SOCKET_ERROR_CODES.includes(code) ||
    CONNECTION_ERROR_MESSAGE.test(message)
  );
}

export function isLockTimeout(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '55P03';
}

export function isDataException(error: unknown): boolean {
  return error instanceof pg.DatabaseError && !!error.code?.startsWith('22');
}

/** Rethrows the violation of a named constraint as the error that it means. */
export async function mapConstraintErrors<Result>(
  query: Promise<Result>,
  errorFactories: Record<string, () => Error>,
): Promise<Result> {
  try {
    return await query;
  } catch (error) {
    const constraint = error instanceof pg.DatabaseError && error.constraint;
    const createError = constraint ? errorFactories[constraint] : undefined;
    throw createError ? createError() : error;
  }
}

export function isPrimaryKeyViolation(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError && !!error.constraint?.endsWith('_pkey')
  );
}
