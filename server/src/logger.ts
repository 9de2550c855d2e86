import pino, { type DestinationStream, type Logger } from 'pino';

/** An allow-list, because a PostgreSQL error's `detail` holds the failed row. */
function serializeError(error: NodeJS.ErrnoException) {
  return { name: error.name, code: error.code, stack: error.stack };
}

export function createLogger(
  level: string,
  destination: DestinationStream = pino.destination({ sync: false }),
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
