import {
  MAX_CELL_COUNT,
  MAX_COLUMN_COUNT,
  MAX_ROW_COUNT,
} from '@muster/domain/imports/limits';
import type { Cell, SheetRow } from '../sheet/cells';
import { assertWithinLimit } from './file-errors';

/** A spreadsheet's own limits, up to which it can save empty rows and columns. */
const SPREADSHEET_LIMITS = { rows: 2 ** 20, columns: 2 ** 14, text: 32_767 };

/** Zero-width spaces and direction marks, which come along with pasted text. */
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;

export function normalizeText(text: string): string {
  assertWithinLimit(text.length, SPREADSHEET_LIMITS.text, 'letters in a cell');
  const visibleText = text.replace(INVISIBLE_CHARACTERS, '');
  return visibleText.replace(/\s+/g, ' ').trim().normalize();
}

/** Collects one sheet's rows. */
export function createRowCollector() {
  const rows: SheetRow[] = [];
  let cellCount = 0;

  /** Skips an empty row. Throws a 413 beyond the limits. */
  function appendRow(number: number, cells: Cell[]): void {
    const columnCount = cells.findLastIndex(Boolean) + 1;
    if (columnCount > 0) {
      rows.push({ number, cells: cells.slice(0, MAX_COLUMN_COUNT) });
      cellCount += Math.min(cells.length, MAX_COLUMN_COUNT);
    }
    assertWithinLimit(number, SPREADSHEET_LIMITS.rows, 'lines');
    assertWithinLimit(cells.length, SPREADSHEET_LIMITS.columns, 'columns');
    assertWithinLimit(columnCount, MAX_COLUMN_COUNT, 'columns');
    assertWithinLimit(rows.length, MAX_ROW_COUNT, 'rows');
    assertWithinLimit(cellCount, MAX_CELL_COUNT, 'cells');
  }

  return { rows, appendRow };
}
