import {
  MAX_SHARED_PART_BYTES,
  MAX_UNPACKED_BYTES,
  MEGABYTE,
} from '@muster/domain/imports/limits';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import { createTooLargeError } from './file-errors';
import { assertCellCount, assertRowCount } from './rows';

const MAX_PART_COUNT = 2000;

const WORKSHEET_START_TAG = /<(?:\w+:)?worksheet[\s>]/;
const CELL_END_TAG = /<\/(?:\w+:)?c>/g;
const FILLED_ROW_END = /<\/(?:\w+:)?c>\s*<\/(?:\w+:)?row>/g;

/** Parts that can be large, and on which no cell's value depends. */
const UNUSED_PART_PATH = /^xl\/(calcChain|embeddings|media|pivotCache)\b/;

/** One file in a workbook's ZIP archive. */
export interface WorkbookPart {
  path: string;
  /** The unpacked size. */
  byteCount: number;
  /** Inflates the part anew. A chunk has one character for each byte. */
  readChunks(): AsyncIterable<string>;
}

interface WorkbookParts {
  sheetParts: WorkbookPart[];
  /** What the sheets refer to, such as the string table and the styles. */
  sharedParts: WorkbookPart[];
}

export function sumBytes(parts: WorkbookPart[]): number {
  return parts.reduce((sum, part) => sum + part.byteCount, 0);
}

/** yauzl fails as soon as a part exceeds the size that `entry` declares. */
function createPart(archive: ZipFile, entry: Entry): WorkbookPart {
  return {
    path: entry.fileName,
    byteCount: entry.uncompressedSize,
    async *readChunks() {
      const stream = await archive.openReadStreamPromise(entry);
      yield* stream.setEncoding('latin1');
    },
  };
}

async function listParts(file: Buffer): Promise<WorkbookPart[]> {
  const archive = await yauzl.fromBufferPromise(file);
  if (archive.entryCount > MAX_PART_COUNT) {
    throw createTooLargeError(`The workbook has over ${MAX_PART_COUNT} parts.`);
  }
  const parts = [];
  for await (const entry of archive.eachEntry()) {
    parts.push(createPart(archive, entry));
  }
  if (sumBytes(parts) > MAX_UNPACKED_BYTES) {
    throw createTooLargeError(
      `The workbook unpacks to over ${MAX_UNPACKED_BYTES / MEGABYTE} MB.`,
    );
  }
  return parts.filter(part => !UNUSED_PART_PATH.test(part.path));
}

/** The counts are lower bounds, which cost far less than parsing the cells. */
async function scanPart(part: WorkbookPart) {
  let isSheet = false;
  let rowCount = 0;
  let cellCount = 0;
  for await (const chunk of part.readChunks()) {
    isSheet ||= WORKSHEET_START_TAG.test(chunk);
    rowCount += chunk.match(FILLED_ROW_END)?.length ?? 0;
    cellCount += chunk.match(CELL_END_TAG)?.length ?? 0;
  }
  return { isSheet, rowCount, cellCount };
}

/** Throws a 413 beyond the limits, before any part is held in memory. */
export async function openWorkbook(file: Buffer): Promise<WorkbookParts> {
  const sheetParts: WorkbookPart[] = [];
  const sharedParts: WorkbookPart[] = [];
  let totalCellCount = 0;
  for (const part of await listParts(file)) {
    const { isSheet, rowCount, cellCount } = await scanPart(part);
    totalCellCount += cellCount;
    assertRowCount(rowCount);
    assertCellCount(totalCellCount);
    (isSheet ? sheetParts : sharedParts).push(part);
  }
  if (sumBytes(sharedParts) > MAX_SHARED_PART_BYTES) {
    throw createTooLargeError(
      `The workbook has over ${MAX_SHARED_PART_BYTES / MEGABYTE} MB of distinct text and styles.`,
    );
  }
  return { sheetParts, sharedParts };
}
