import { createReadStream } from 'node:fs';
import { buffer as readStream } from 'node:stream/consumers';
import { ServiceError } from '../../core/errors';
import type { UploadedFile } from '../../core/http/uploaded-file';

const HEADER = '%PDF-';
const END_MARKER = '%%EOF';
const OBJECT_MARKER = ' 0 obj';
/** PDF viewers look this far for the header. */
const HEADER_SEARCH_BYTES = 1024;

export async function hasPdfHeader(file: UploadedFile): Promise<boolean> {
  const firstBytes = Buffer.isBuffer(file)
    ? file.subarray(0, HEADER_SEARCH_BYTES)
    : await readStream(
        createReadStream(file.path, { end: HEADER_SEARCH_BYTES - 1 }),
      );
  return firstBytes.includes(HEADER);
}

/** Drops the bytes before the header. Throws a 415 for a truncated file. */
export function sanitizePdf(content: Buffer): Buffer {
  // A linearized or updated PDF has several end markers, and padding can follow the last.
  if (content.lastIndexOf(END_MARKER) <= content.lastIndexOf(OBJECT_MARKER)) {
    throw new ServiceError(
      415,
      'unsupported_media_type',
      `The PDF is incomplete: no ${END_MARKER} follows its last object.`,
    );
  }
  return content.subarray(content.indexOf(HEADER));
}
