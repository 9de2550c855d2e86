import {
  read,
  type CellObject,
  type WorkBook,
  type WorkSheet,
} from '@e965/xlsx';
import type { Cell, Row, Sheet } from '@muster/domain/imports/sheet/cells';
import { ServiceError } from '../../errors';
import { createUnreadableError } from './file-errors';
import { createRowCollector } from './rows';
import { assertUnpackedSize } from './unpacked-size';
import { createCellConverter } from './workbook-cells';

// exceljs can stream a workbook, but then loses merged cells and formula errors,
// and corrupts a multi-byte character that spans two chunks.
async function parseWorkbook(file: Buffer): Promise<WorkBook> {
  try {
    await assertUnpackedSize(file);
    return read(file, {
      dense: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      // Keeps the formulas that have no result, which would otherwise look blank.
      sheetStubs: true,
    });
  } catch (error) {
    throw error instanceof ServiceError
      ? error
      : createUnreadableError(
          'The file is a damaged workbook, or another kind of ZIP archive.',
        );
  }
}

function readRows(
  worksheet: WorkSheet,
  convertCell: (cell: CellObject | undefined) => Cell,
): Row[] {
  const grid: CellObject[][] = worksheet['!data'] ?? [];
  // A cell that is merged down several rows applies to each of them.
  for (const { s: start, e: end } of worksheet['!merges'] ?? []) {
    const cell = grid[start.r]?.[start.c] ?? { t: 'z' };
    grid.slice(start.r + 1, end.r + 1).forEach(cells => {
      cells[start.c] = cell;
    });
  }

  const { rows, appendRow } = createRowCollector();
  grid.forEach((cells, index) => {
    appendRow(index + 1, Array.from(cells, convertCell));
    // Releases the library's copy, so that the sheet is not in memory twice.
    cells.length = 0;
  });
  return rows;
}

export async function readWorkbook(file: Buffer): Promise<Sheet[]> {
  const { SheetNames, Sheets, Workbook } = await parseWorkbook(file);
  const convertCell = createCellConverter(Boolean(Workbook?.WBProps?.date1904));

  return SheetNames.map((name, index) => {
    const worksheet = Sheets[name];
    if (!worksheet) {
      throw createUnreadableError(`The workbook's sheet "${name}" is damaged.`);
    }
    return {
      name,
      isHidden: Boolean(Workbook?.Sheets?.[index]?.Hidden),
      rows: readRows(worksheet, convertCell),
    };
  });
}
