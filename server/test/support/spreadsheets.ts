import { readFileSync } from 'node:fs';
import ExcelJS from 'exceljs';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';

/** A plain value, or a value with its number format. */
export type WorkbookCell = ExcelJS.CellValue | [ExcelJS.CellValue, string];

export function readSample(name: string): Buffer {
  return readFileSync(
    new URL(`../fixtures/imports/${name}.csv`, import.meta.url),
  );
}

export function readSampleRows(name: string): string[][] {
  const encoding = name.endsWith('windows') ? 'latin1' : 'utf8';
  return Papa.parse<string[]>(readSample(name).toString(encoding).trimEnd())
    .data;
}

export function fillRow(row: ExcelJS.Row, cells: WorkbookCell[]): void {
  for (const [columnIndex, content] of cells.entries()) {
    const [value, numFmt] = Array.isArray(content) ? content : [content];
    Object.assign(row.getCell(columnIndex + 1), { value, numFmt });
  }
}

export function addSheet(
  workbook: ExcelJS.Workbook,
  name: string,
  rows: WorkbookCell[][],
): ExcelJS.Worksheet {
  const sheet = workbook.addWorksheet(name);
  rows.forEach((cells, index) => fillRow(sheet.getRow(index + 1), cells));
  return sheet;
}

export async function createWorkbook(
  rows: WorkbookCell[][],
  editSheet?: (sheet: ExcelJS.Worksheet) => void,
): Promise<Buffer> {
  const workbook = new ExcelJS.Workbook();
  const sheet = addSheet(workbook, 'Sheet1', rows);
  editSheet?.(sheet);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

/** Returns a copy of `workbook` in which `editXml` has rewritten one part. */
export function editWorkbookPart(
  workbook: Buffer,
  path: string,
  editXml: (xml: string) => string,
): Buffer {
  const parts = unzipSync(workbook);
  const xml = editXml(strFromU8(parts[path]));
  return Buffer.from(zipSync({ ...parts, [path]: strToU8(xml) }, { level: 1 }));
}

/** The typed cell in which a spreadsheet would show a sample's text. */
export function toTypedCell(text: string): WorkbookCell {
  const isoDate = text.replace(/^(\d\d)\/(\d\d)\/(\d{4})$/, '$3-$2-$1');
  if (/^\d{4}-\d\d(-\d\d)?$/.test(isoDate)) {
    return [new Date(isoDate), 'dd/mm/yyyy'];
  }
  if (/^(\d+-)?(Jan|August|Dec)\W+\d/.test(text)) {
    return [new Date(`${text} UTC`), 'd-mmm-yy'];
  }
  if (/^\d\d:00$/.test(text)) {
    return [parseInt(text, 10) / 24, 'h:mm AM/PM'];
  }
  if (/^\d{1,15}$/.test(text)) {
    return [Number(text), '0'.repeat(text.length)];
  }
  if (/^₹?[\d,]+\.\d\d$/.test(text)) {
    const result = Number(text.replace(/[₹,]/g, ''));
    return [{ formula: `${result}*1`, result }, '#,##0.00'];
  }
  return /^\d,\d$/.test(text) ? Number(text.replace(',', '.')) : text || null;
}
