import { createWriteStream } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer, { type StorageEngine } from 'multer';
import { createStorageError } from '../errors';

const MAX_MEMORY_BYTES_PER_UPLOAD = 512 * 1024;
const MAX_MEMORY_BYTES = 16 * 1024 * 1024;

/** In memory, or in a temporary file that lasts until the request is answered. */
export type UploadedFile = Buffer | { path: string; length: number };

/** For all the uploads that this process is receiving or handling. */
let reservedMemoryBytes = 0;

export async function readUploadedFile(file: UploadedFile): Promise<Buffer> {
  return Buffer.isBuffer(file) ? file : readFile(file.path);
}

function getMaxByteCount({ headers }: Request): number {
  return Number(headers['content-length'] ?? Infinity);
}

/** A selfie from the app is never large. */
export function isLargeUpload(request: Request): boolean {
  return (
    getMaxByteCount(request) > MAX_MEMORY_BYTES_PER_UPLOAD &&
    Boolean(request.is('multipart'))
  );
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
  const byteCount = getMaxByteCount(request);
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

function createDiskStorage(directory: string): StorageEngine {
  const path = join(directory, 'file');
  return {
    _handleFile(_request, { stream }, callback) {
      // `as` flushes each chunk. A backlog, flushed at once, would stall commits to the same disk.
      const output = createWriteStream(path, { flags: 'as' });
      pipeline(stream, output).then(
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
    storage: directory ? createDiskStorage(directory) : multer.memoryStorage(),
    limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 },
  }).single('file');
  return promisify<Request, Response, void>(parser)(request, response);
}
