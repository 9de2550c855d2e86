import { read, type CellObject, type Range, type WorkBook } from '@e965/xlsx';
import { MEGABYTE } from '@muster/domain/imports/limits';
import type { MergedRange, Sheet } from '../sheet/cells';
import { fillMergedRows } from '../sheet/merged-cells';
import { ServiceError } from '../../../core/errors';
import { createUnreadableError } from './file-errors';
import { createRowCollector } from './rows';
import { createCellConverter } from './workbook-cells';
import { splitWorkbook } from './workbook-pages';

const MIN_PAGE_BYTES = 2 * MEGABYTE;

// exceljs can stream a workbook, but then loses merged cells and formula errors,
// and corrupts a multi-byte character that spans two chunks.
async function* parsePages(
  file: Buffer,
  minPageBytes: number,
): AsyncGenerator<WorkBook> {
  try {
    for await (const page of splitWorkbook(file, minPageBytes)) {
      yield read(page, {
        dense: true,
        cellNF: true,
        cellText: false,
        cellHTML: false,
        // Keeps the formulas that have no result, which would otherwise look blank.
        sheetStubs: true,
      });
    }
  } catch (error) {
    throw error instanceof ServiceError
      ? error
      : createUnreadableError(
          'The file is a damaged workbook, or another kind of ZIP archive.',
        );
  }
}

function toMergedRange({ s: start, e: end }: Range): MergedRange {
  return {
    firstRowNumber: start.r + 1,
    lastRowNumber: end.r + 1,
    firstColumnIndex: start.c,
    lastColumnIndex: end.c,
  };
}

/** Returns one builder for each sheet, which collects its rows from the pages. */
function createSheetBuilders({ SheetNames, Workbook }: WorkBook) {
  const convertCell = createCellConverter(Workbook);

  return SheetNames.map((name, sheetIndex) => {
    const { rows, appendRow } = createRowCollector();
    const isHidden = Boolean(Workbook?.Sheets?.[sheetIndex]?.Hidden);
    const sheet: Sheet = { name, isHidden, rows };

    function appendPage({ Sheets }: WorkBook): void {
      const worksheet = Sheets[name];
      if (!worksheet) {
        throw createUnreadableError(
          `The workbook's sheet "${name}" is damaged.`,
        );
      }
      const grid: CellObject[][] = worksheet['!data'] ?? [];
      grid.forEach((cells, rowIndex) =>
        appendRow(rowIndex + 1, Array.from(cells, convertCell)),
      );
      if (worksheet['!merges']) {
        sheet.mergedRanges = worksheet['!merges'].map(toMergedRange);
        fillMergedRows(rows, sheet.mergedRanges);
      }
    }

    return { sheet, appendPage };
  });
}

export async function readWorkbook(
  file: Buffer,
  minPageBytes = MIN_PAGE_BYTES,
): Promise<Sheet[]> {
  let builders: ReturnType<typeof createSheetBuilders> | undefined;
  for await (const page of parsePages(file, minPageBytes)) {
    builders ??= createSheetBuilders(page);
    builders.forEach(builder => builder.appendPage(page));
  }
  return builders?.map(builder => builder.sheet) ?? [];
}
