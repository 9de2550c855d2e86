import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '@muster/domain/imports/limits';
import type { Cell, Row } from '@muster/domain/imports/sheet/cells';
import { createTooLargeError } from './file-errors';

/** A spreadsheet's own limit for a cell. */
const MAX_CELL_LENGTH = 32_767;

/** Zero-width spaces and direction marks, which come along with pasted text. */
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;

export function normalizeCellText(text: string): string {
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

/** Appends a row unless it is empty. Throws a 413 beyond the limits. */
export function appendRow(rows: Row[], number: number, cells: Cell[]): void {
  const columnCount = cells.findLastIndex(cell => cell !== '') + 1;
  if (columnCount === 0) {
    return;
  }
  if (columnCount > MAX_COLUMN_COUNT) {
    throw createTooLargeError(`The file has over ${MAX_COLUMN_COUNT} columns.`);
  }
  if (rows.length === MAX_ROW_COUNT) {
    throw createTooLargeError(`The file has over ${MAX_ROW_COUNT} rows.`);
  }
  rows.push({ number, cells: cells.slice(0, MAX_COLUMN_COUNT) });
}
