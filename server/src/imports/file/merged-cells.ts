import type { Range } from '@e965/xlsx';
import type { Cell, Row } from '@muster/domain/imports/sheet/cells';

function setCell({ cells }: Row, columnIndex: number, cell: Cell): void {
  while (cells.length < columnIndex) {
    cells.push('');
  }
  cells[columnIndex] = cell;
}

/** Copies a cell that is merged down into each of `rows` that its range covers. */
export function fillMergedCells(rows: Row[], mergedRanges: Range[]): void {
  const rowsByIndex: Row[] = [];
  for (const row of rows) {
    rowsByIndex[row.number - 1] = row;
  }
  for (const { s: start, e: end } of mergedRanges) {
    const cell = rowsByIndex[start.r]?.cells[start.c];
    if (cell !== undefined) {
      rowsByIndex
        .slice(start.r + 1, end.r + 1)
        .forEach(row => setCell(row, start.c, cell));
    }
  }
}
