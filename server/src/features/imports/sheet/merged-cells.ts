import type { Cell, MergedRange, Row } from './cells';

function setCell({ cells }: Row, columnIndex: number, cell: Cell): void {
  while (cells.length < columnIndex) {
    cells.push('');
  }
  cells[columnIndex] = cell;
}

/** Returns each range that has a value in `rows`, with the rows that it covers. */
export function listMergedCells(rows: Row[], ranges: MergedRange[]) {
  const rowsByNumber: Row[] = [];
  for (const row of rows) {
    rowsByNumber[row.number] = row;
  }
  return ranges.flatMap(range => {
    const { firstRowNumber, lastRowNumber, firstColumnIndex } = range;
    const cell = rowsByNumber[firstRowNumber]?.cells[firstColumnIndex];
    if (!cell) {
      return [];
    }
    const coveredRows = rowsByNumber
      .slice(firstRowNumber, lastRowNumber + 1)
      .filter(Boolean);
    return { ...range, cell, coveredRows };
  });
}

/** Copies a merged cell into each row of its range, in its first column. */
export function fillMergedRows(rows: Row[], ranges: MergedRange[]): void {
  for (const merged of listMergedCells(rows, ranges)) {
    const { cell, coveredRows, firstColumnIndex } = merged;
    coveredRows.forEach(row => setCell(row, firstColumnIndex, cell));
  }
}

/** Copies a merged cell into those of `columnIndexes` that its range covers. */
export function fillMergedColumns(
  rows: Row[],
  ranges: MergedRange[],
  columnIndexes: number[],
): void {
  for (const merged of listMergedCells(rows, ranges)) {
    const { cell, coveredRows, firstColumnIndex, lastColumnIndex } = merged;
    for (const index of columnIndexes) {
      if (index > firstColumnIndex && index <= lastColumnIndex) {
        coveredRows.forEach(row => setCell(row, index, cell));
      }
    }
  }
}
