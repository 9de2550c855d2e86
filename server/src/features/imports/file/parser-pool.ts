import Tinypool from 'tinypool';
import { ServiceError } from '../../../core/errors';
import { createTooLargeError } from './file-errors';
import type { ParsedFile, ParseTask } from './parse-file';

const PARSE_TIMEOUT_MS = 180_000;

// A large file takes seconds of CPU time, which must not delay punches. It gets
// a process, because a worker thread that exhausts its heap can abort the server.
const pool = new Tinypool({
  filename: new URL('import-worker.js', import.meta.url).href,
  name: 'parseFile',
  runtime: 'child_process',
  serialization: 'advanced',
  // By default, V8 lets garbage grow to a multiple of the live data.
  execArgv: ['--max-old-space-size=640', '--heap-growing-percent=25'],
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 10_000,
  maxMemoryLimitBeforeRecycle: 100_000_000,
});
// An idle parser has died, and the next import starts another.
pool.on('error', () => {});

export async function parseInChildProcess(
  task: ParseTask,
): Promise<ParsedFile> {
  const signal = AbortSignal.timeout(PARSE_TIMEOUT_MS);
  return pool.run(task, { signal }).catch(error => {
    // The parser's own errors arrive as plain objects, and the pool's as `Error`s.
    if (error instanceof Error) {
      throw createTooLargeError('The file takes too much memory or time.');
    }
    throw error.status
      ? new ServiceError(error.status, error.code, error.message)
      : Object.assign(new Error(), error);
  });
}
