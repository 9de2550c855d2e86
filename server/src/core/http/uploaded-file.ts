import { createWriteStream } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer, { type StorageEngine } from 'multer';
import pLimit from 'p-limit';
import { createStorageError } from '../errors';

const MAX_MEMORY_BYTES_PER_UPLOAD = 512 * 1024;
const MAX_MEMORY_BYTES = 16 * 1024 * 1024;
/** A chunk has up to 64 KB, so that is about 50 MB a second. */
const CHUNK_INTERVAL_MS = 1;

/** In memory, or in a temporary file that lasts until the request is answered. */
export type UploadedFile = Buffer | { path: string; length: number };

/** For all the uploads that this process is receiving or handling. */
let reservedMemoryBytes = 0;
const runInTurn = pLimit(1);

export async function readUploadedFile(file: UploadedFile): Promise<Buffer> {
  return Buffer.isBuffer(file) ? file : readFile(file.path);
}

/**
 * Gives `work` a directory for the request's file, or none if it may go to
 * memory. So any number of large or slow uploads take bounded memory, and none
 * waits for another to arrive.
 */
export async function runWithUploadSpace<Result>(
  request: Request,
  work: (directory?: string) => Promise<Result>,
): Promise<Result> {
  const byteCount = Number(request.headers['content-length'] ?? Infinity);
  const availableBytes = Math.min(
    MAX_MEMORY_BYTES_PER_UPLOAD,
    MAX_MEMORY_BYTES - reservedMemoryBytes,
  );
  if (byteCount <= availableBytes) {
    reservedMemoryBytes += byteCount;
    return work().finally(() => {
      reservedMemoryBytes -= byteCount;
    });
  }
  const directory = await mkdtemp(join(tmpdir(), 'muster-upload-')).catch(
    cause => {
      throw createStorageError(cause);
    },
  );
  return work(directory).finally(() =>
    rm(directory, { recursive: true, force: true }),
  );
}

/** On a fast network, uploads would otherwise fill the event loop and the disk's queue. */
async function* paceChunks(chunks: AsyncIterable<Buffer>) {
  for await (const chunk of chunks) {
    await runInTurn(() => delay(CHUNK_INTERVAL_MS));
    yield chunk;
  }
}

function createPacedStorage(directory: string): StorageEngine {
  const path = join(directory, 'file');
  return {
    _handleFile(_request, { stream }, callback) {
      const output = createWriteStream(path);
      pipeline(stream, paceChunks, output).then(
        () => callback(null, { path, size: output.bytesWritten }),
        callback,
      );
    },
    // `runWithUploadSpace` removes the directory.
    _removeFile: (_request, _file, callback) => callback(null),
  };
}

/** Sets `request.body` and `request.file`. */
export function parseMultipartBody(
  request: Request,
  response: Response,
  { maxBytes, directory }: { maxBytes: number; directory?: string },
): Promise<void> {
  const parser = multer({
    storage: directory ? createPacedStorage(directory) : multer.memoryStorage(),
    limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 },
  }).single('file');
  return promisify<Request, Response, void>(parser)(request, response);
}
