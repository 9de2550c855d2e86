import type { SpreadsheetFormat } from '@muster/domain/exports/schemas';
import { SPREADSHEET_MIME_TYPES } from '@muster/domain/imports/admin-endpoints';
import type { ImportKind } from '@muster/domain/imports/schemas';
import { listTemplateRows } from './templates';
import { stringify } from 'csv-stringify/sync';

const COLUMN_WIDTH = 22;

async function buildWorkbook(sheetName: string, rows: string[][]) {
  const [headings = [], ...exampleRows] = rows;
  // Loaded on demand, because it would add to the memory of every server process.
  const { default: ExcelJS } = await import('exceljs');
  const workbook = new ExcelJS.Workbook();
  const sheet = workbook.addWorksheet(sheetName, {
    views: [{ state: 'frozen', ySplit: 1 }],
  });
  // The text format keeps the leading zeros and the digits of what is typed.
  sheet.columns = headings.map(header => ({
    header,
    width: COLUMN_WIDTH,
    style: { numFmt: '@' },
  }));
  sheet.addRows(exampleRows);
  sheet.getRow(1).font = { bold: true };
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

export async function buildImportTemplate(
  kind: ImportKind,
  format: SpreadsheetFormat,
) {
  const rows = listTemplateRows(kind);
  return {
    mime: SPREADSHEET_MIME_TYPES[format],
    fileName: `${kind}-template.${format}`,
    content:
      format === 'xlsx'
        ? await buildWorkbook(kind, rows)
        : Buffer.from(stringify(rows, { bom: true })),
  };
}
