import { finished } from 'node:stream/promises';
import { MAX_UNPACKED_BYTES, MEGABYTE } from '@muster/domain/imports/limits';
import yauzl from 'yauzl';
import { createTooLargeError } from './file-errors';

const MAX_ENTRY_COUNT = 2000;

/**
 * Inflates each entry without keeping it. yauzl fails as soon as an entry
 * exceeds the size that the archive's directory declares for it.
 */
export async function assertUnpackedSize(file: Buffer): Promise<void> {
  const archive = await yauzl.fromBufferPromise(file);
  if (archive.entryCount > MAX_ENTRY_COUNT) {
    throw createTooLargeError(
      `The workbook has over ${MAX_ENTRY_COUNT} parts.`,
    );
  }
  let unpackedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > MAX_UNPACKED_BYTES) {
      throw createTooLargeError(
        `The workbook unpacks to over ${MAX_UNPACKED_BYTES / MEGABYTE} MB.`,
      );
    }
    const content = await archive.openReadStreamPromise(entry);
    await finished(content.resume());
  }
}
