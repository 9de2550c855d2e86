import { read, type CellObject, type Range } from '@e965/xlsx';
import type { Sheet, SheetRow } from '../sheet/cells';
import { createUnreadableError } from './file-errors';
import { inspectWorkbook } from './inspect-workbook';
import { createRowCollector } from './rows';
import { createCellConverter } from './workbook-cells';

function applyMerges(rows: SheetRow[], merges: Range[]): void {
  const rowsByIndex: SheetRow[] = [];
  rows.forEach(row => (rowsByIndex[row.number - 1] = row));
  for (const { s: start, e: end } of merges) {
    const cell = rowsByIndex[start.r]?.cells[start.c] ?? '';
    const coveredRows = rowsByIndex.slice(start.r, end.r + 1).filter(Boolean);
    const rowCount = coveredRows.length;
    const range = { firstIndex: start.c, lastIndex: end.c, rowCount };
    for (const row of coveredRows) {
      row.cells[start.c] = cell;
      row.mergedRanges = [...(row.mergedRanges ?? []), range];
    }
  }
}

export async function readWorkbook(file: Buffer): Promise<Sheet[]> {
  await inspectWorkbook(file);
  const { SheetNames, Sheets, Workbook } = read(file, {
    dense: true,
    cellNF: true,
    cellText: false,
    cellHTML: false,
    // Keeps the formulas that have no result, which would otherwise look blank.
    sheetStubs: true,
  });
  const convertCell = createCellConverter(Workbook);

  return SheetNames.map((name, sheetIndex) => {
    const worksheet = Sheets[name];
    if (!worksheet) {
      throw createUnreadableError(`The workbook's sheet "${name}" is damaged.`);
    }
    const { rows, appendRow } = createRowCollector();
    const grid: CellObject[][] = worksheet['!data'] ?? [];
    grid.forEach((cells, rowIndex) => {
      appendRow(rowIndex + 1, Array.from(cells, convertCell));
      // Releases SheetJS's cells, which are several times the size of ours.
      grid[rowIndex] = [];
    });
    applyMerges(rows, worksheet['!merges'] ?? []);
    const isHidden = Boolean(Workbook?.Sheets?.[sheetIndex]?.Hidden);
    return { name, isHidden, rows };
  });
}
