import { Writable } from 'node:stream';
import type { Cell } from 'exceljs';
import type { CellValue, ColumnFormat, Sheet } from './sheet';

const MIN_COLUMN_WIDTH = 11;

// exceljs drops the control characters that XML forbids, but not these two.
const XML_NONCHARACTER = /[\uFFFE\uFFFF]/g;

function fillCell(
  cell: Cell,
  type: ColumnFormat['type'],
  value: CellValue = null,
): void {
  if (typeof value !== 'string') {
    cell.value = value;
  } else if (type === 'date') {
    cell.value = new Date(value);
    cell.numFmt = 'yyyy-mm-dd';
  } else if (type === 'amount') {
    const decimalCount = value.split('.')[1]?.length ?? 0;
    cell.value = Number(value);
    cell.numFmt = `#,##${(0).toFixed(decimalCount)}`;
  } else {
    // A string cell is never evaluated or converted, so it needs no escaping.
    cell.value = value.replace(XML_NONCHARACTER, '') || null;
  }
}

/**
 * exceljs ignores backpressure, so its output is collected and yielded after each
 * batch: a slow reader then holds back the next query instead of filling memory.
 */
export async function* encodeXlsx(
  { columns, rowBatches }: Sheet,
  sheetName: string,
): AsyncGenerator<Buffer> {
  // On demand, because it would slow the start of every command.
  const { default: ExcelJS } = await import('exceljs');
  const chunks: Buffer[] = [];
  const stream = new Writable({
    write(chunk: Buffer, _encoding, callback) {
      chunks.push(chunk);
      callback();
    },
  });
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
    stream,
    useStyles: true,
  });
  const worksheet = workbook.addWorksheet(sheetName, {
    views: [{ state: 'frozen', xSplit: 2, ySplit: 1 }],
  });
  worksheet.columns = columns.map(({ heading, width }) => ({
    header: heading.replace(XML_NONCHARACTER, ''),
    width: width ?? Math.max(MIN_COLUMN_WIDTH, heading.length + 2),
  }));
  worksheet.getRow(1).font = { bold: true };

  for await (const rows of rowBatches) {
    for (const values of rows) {
      const row = worksheet.addRow([]);
      columns.forEach(({ type }, index) =>
        fillCell(row.getCell(index + 1), type, values[index]),
      );
      row.commit();
    }
    yield* chunks.splice(0);
  }
  await workbook.commit();
  yield* chunks;
}
