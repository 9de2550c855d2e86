import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { constants, deflate } from 'node:zlib';
import { MEGABYTE } from '@muster/domain/imports/limits';
import { ServiceError } from '../../../core/errors';
import { createTooLargeError } from './file-errors';
import type { ParsedFile, ParseMessage, ParseResult } from './parse-file';

// A large file takes seconds of CPU time, which must not delay punches. It gets
// a process, because a worker thread that exhausts its heap can abort the server.

const MAX_HEAP_MB = 400;
const IDLE_TIMEOUT_MS = 10_000;
/** After a larger file, the process ends at once to release its memory. */
const MAX_REUSE_FILE_BYTES = MEGABYTE / 2;

let idleParser: { child: ChildProcess; timer: NodeJS.Timeout } | undefined;

function acquireParser(): ChildProcess {
  const { child, timer } = idleParser ?? {};
  idleParser = undefined;
  clearTimeout(timer);
  if (child?.connected) {
    child.ref();
    child.channel?.ref();
    return child;
  }
  return fork(join(import.meta.dirname, 'import-worker.js'), {
    execArgv: [
      `--max-old-space-size=${MAX_HEAP_MB}`,
      '--max-semi-space-size=4',
      // By default, V8 lets garbage grow to a multiple of the live data.
      '--heap-growing-percent=25',
    ],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
}

function stopParser(child: ChildProcess): void {
  idleParser = undefined;
  child.kill();
}

/** An idle parser does not keep this process alive, and ends with it. */
function releaseParser(child: ChildProcess): void {
  child.unref();
  child.channel?.unref();
  const timer = setTimeout(() => stopParser(child), IDLE_TIMEOUT_MS).unref();
  idleParser = { child, timer };
}

async function waitForCrash(
  child: ChildProcess,
  signal: AbortSignal,
): Promise<never> {
  const [exitCode, signalName] = await once(child, 'exit', { signal });
  // V8 aborts when the heap is exhausted.
  throw signalName === 'SIGABRT'
    ? createTooLargeError('The file has too many cells.')
    : new Error(`The import parser exited with ${signalName ?? exitCode}.`);
}

async function sendMessage(
  child: ChildProcess,
  message: ParseMessage,
): Promise<ParseResult> {
  const listeners = new AbortController();
  const { signal } = listeners;
  child.send(message);
  const [result] = await Promise.race([
    once(child, 'message', { signal }),
    waitForCrash(child, signal),
  ]).finally(() => listeners.abort());
  return result;
}

/** Calls must not overlap. */
export async function parseFileInChildProcess(
  file: Uint8Array,
  options: Omit<ParseMessage, 'compressedFile'>,
): Promise<ParsedFile> {
  const compressedFile = await promisify(deflate)(file, {
    level: constants.Z_BEST_SPEED,
  });
  const child = acquireParser();
  const result = await sendMessage(child, {
    ...options,
    compressedFile,
  }).finally(() =>
    file.length > MAX_REUSE_FILE_BYTES
      ? stopParser(child)
      : releaseParser(child),
  );
  if ('error' in result) {
    const { status, code, message } = result.error;
    throw new ServiceError(status, code, message);
  }
  return result;
}
