import type { Readable } from 'node:stream';
import { MAX_UNPACKED_BYTES, MEGABYTE } from '@muster/domain/imports/limits';
import yauzl from 'yauzl';
import { createTooLargeError } from './file-errors';
import { assertCellCount } from './rows';

const MAX_ENTRY_COUNT = 2000;

/** A lower bound, which costs far less than parsing the cells. */
async function countCells(xml: Readable): Promise<number> {
  let cellCount = 0;
  for await (const chunk of xml.setEncoding('latin1')) {
    cellCount += chunk.split('</c>').length - 1;
  }
  return cellCount;
}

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
  let cellCount = 0;
  for await (const entry of archive.eachEntry()) {
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > MAX_UNPACKED_BYTES) {
      throw createTooLargeError(
        `The workbook unpacks to over ${MAX_UNPACKED_BYTES / MEGABYTE} MB.`,
      );
    }
    cellCount += await countCells(await archive.openReadStreamPromise(entry));
    assertCellCount(cellCount);
  }
}
