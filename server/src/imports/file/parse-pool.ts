import { join } from 'node:path';
import { Piscina } from 'piscina';
import { ServiceError } from '../../errors';
import { createTooLargeError } from './file-errors';
import type { ParsedFile, ParseResult, ParseTask } from './parse-file';

const IDLE_TIMEOUT_MS = 5000;

let sharedPool: Piscina<ParseTask, ParseResult> | undefined;

function createPool() {
  return new Piscina<ParseTask, ParseResult>({
    filename: join(import.meta.dirname, 'import-worker.js'),
    name: 'parseFile',
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: {
      maxOldGenerationSizeMb: 384,
      maxYoungGenerationSizeMb: 16,
    },
  });
}

/** A large file takes seconds of CPU time, which must not delay punches. */
export async function parseFileInWorker(task: ParseTask): Promise<ParsedFile> {
  sharedPool ??= createPool();
  const result = await sharedPool
    .run(task)
    .catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'ERR_WORKER_OUT_OF_MEMORY'
        ? createTooLargeError('The file has too many cells.')
        : error;
    });
  if ('error' in result) {
    const { status, code, message } = result.error;
    throw new ServiceError(status, code, message);
  }
  return result;
}
