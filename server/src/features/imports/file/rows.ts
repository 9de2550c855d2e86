import {
  MAX_CELL_COUNT,
  MAX_COLUMN_COUNT,
  MAX_ROW_COUNT,
} from '@muster/domain/imports/limits';
import type { Cell, Row } from '../sheet/cells';
import { createTooLargeError } from './file-errors';

/** A spreadsheet's own limit for a cell. */
const MAX_CELL_LENGTH = 32_767;

const MAX_CACHED_TEXT_COUNT = 50_000;

/** Zero-width spaces and direction marks, which come along with pasted text. */
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;

function normalizeCellText(text: string): string {
  if (text.length > MAX_CELL_LENGTH) {
    throw createTooLargeError(
      `The file has a value of over ${MAX_CELL_LENGTH} characters.`,
    );
  }
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();
}

/** Rows repeat codes, dates and times, which then share one string. */
export function createTextNormalizer(): (text: string) => string {
  const resultsByText = new Map<string, string>();
  return text => {
    let result = text && resultsByText.get(text);
    if (result === undefined) {
      // V8 keeps a whole string alive for any slice of it, such as a cell of the file.
      const copy = Buffer.from(text).toString();
      result = normalizeCellText(copy);
      if (resultsByText.size < MAX_CACHED_TEXT_COUNT) {
        resultsByText.set(copy, result);
      }
    }
    return result;
  };
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw createTooLargeError(`The file has over ${MAX_ROW_COUNT} rows.`);
  }
}

export function assertCellCount(cellCount: number): void {
  if (cellCount > MAX_CELL_COUNT) {
    throw createTooLargeError(`The file has over ${MAX_CELL_COUNT} cells.`);
  }
}

/** Collects one sheet's rows. */
export function createRowCollector() {
  const rows: Row[] = [];
  let cellCount = 0;

  /** Skips an empty row. Throws a 413 beyond the limits. */
  function appendRow(number: number, cells: Cell[]): void {
    const columnCount = cells.findLastIndex(cell => cell !== '') + 1;
    if (columnCount === 0) {
      return;
    }
    if (columnCount > MAX_COLUMN_COUNT) {
      throw createTooLargeError(
        `The file has over ${MAX_COLUMN_COUNT} columns.`,
      );
    }
    assertRowCount(rows.length + 1);
    const keptCells = cells.slice(0, MAX_COLUMN_COUNT);
    cellCount += keptCells.length;
    assertCellCount(cellCount);
    rows.push({ number, cells: keptCells });
  }

  return { rows, appendRow };
}
