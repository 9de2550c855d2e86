import pino, { type DestinationStream, type Logger } from 'pino';

/** One write per line would cost a busy server 8% of its time. pino flushes at exit. */
const BUFFERED_OUTPUT = { sync: false, minLength: 8192, periodicFlush: 200 };

/** An allow-list, because a PostgreSQL error's `detail` holds the failed row. */
function serializeError(error: NodeJS.ErrnoException) {
  return { name: error.name, code: error.code, stack: error.stack };
}

export function createLogOutput(): DestinationStream {
  return pino.destination(BUFFERED_OUTPUT);
}

export function createLogger(
  level: string,
  destination = createLogOutput(),
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
