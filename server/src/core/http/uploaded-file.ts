import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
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

/** Sets `request.body` and `request.file`. */
export function parseMultipartBody(
  request: Request,
  response: Response,
  { maxBytes, directory }: { maxBytes: number; directory?: string },
): Promise<void> {
  const parser = multer({
    dest: directory,
    limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 },
  }).single('file');
  return promisify<Request, Response, void>(parser)(request, response);
}
