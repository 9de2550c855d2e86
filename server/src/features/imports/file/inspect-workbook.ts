import {
  MAX_CELL_COUNT,
  MAX_ROW_COUNT,
  MAX_SHARED_PART_BYTES,
  MAX_UNPACKED_BYTES,
} from '@muster/domain/imports/limits';
import yauzl from 'yauzl';
import { assertWithinLimit, createUnreadableError } from './file-errors';

const MAX_PART_COUNT = 2000;

const SHARED_PART_PATH = /(sharedStrings|styles)\.xml$/i;
const CELL_END_TAG = /<\/(?:\w+:)?c>/g;
const FILLED_ROW_END = /<\/(?:\w+:)?c>\s*<\/(?:\w+:)?row>/g;

/** SheetJS would truncate it to 16 bits. Spreadsheet programs write the character itself. */
const LONG_CHARACTER_REFERENCE = /&#(x[1-9a-f][\da-f]{4}|[7-9]\d{4}|\d{6});/i;

/** The counts are lower bounds, which cost far less than parsing the cells. */
async function countCells(chunks: AsyncIterable<string>): Promise<number> {
  let rowCount = 0;
  let cellCount = 0;
  for await (const chunk of chunks) {
    if (LONG_CHARACTER_REFERENCE.test(chunk)) {
      throw createUnreadableError(
        'The workbook encodes an emoji or a rare letter in an unusual way. Open it in a spreadsheet program.',
      );
    }
    rowCount += chunk.match(FILLED_ROW_END)?.length ?? 0;
    cellCount += chunk.match(CELL_END_TAG)?.length ?? 0;
    assertWithinLimit(rowCount, MAX_ROW_COUNT, 'rows');
  }
  return cellCount;
}

/** Refuses a workbook beyond the limits, before any part of it is held in memory. */
export async function inspectWorkbook(file: Buffer): Promise<void> {
  const archive = await yauzl.fromBufferPromise(file);
  assertWithinLimit(archive.entryCount, MAX_PART_COUNT, 'parts');
  let unpackedBytes = 0;
  let sharedBytes = 0;
  let cellCount = 0;
  for await (const entry of archive.eachEntry()) {
    const { fileName, uncompressedSize } = entry;
    unpackedBytes += uncompressedSize;
    sharedBytes += SHARED_PART_PATH.test(fileName) ? uncompressedSize : 0;
    assertWithinLimit(unpackedBytes, MAX_UNPACKED_BYTES, 'bytes unpacked');
    assertWithinLimit(sharedBytes, MAX_SHARED_PART_BYTES, 'bytes of text');
    // yauzl fails as soon as a part exceeds the size that `entry` declares.
    const stream = await archive.openReadStreamPromise(entry);
    cellCount += await countCells(stream.setEncoding('latin1'));
    assertWithinLimit(cellCount, MAX_CELL_COUNT, 'cells');
  }
}
