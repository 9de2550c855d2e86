import type { SpreadsheetFormat } from '@muster/domain/exports/schemas';
import { SPREADSHEET_MIME_TYPES } from '@muster/domain/imports/admin-endpoints';
import type { ImportKind } from '@muster/domain/imports/schemas';
import { stringify } from 'csv-stringify/sync';

const COLUMN_WIDTH = 22;

/** The headings, followed by example rows. */
const TEMPLATE_LINES: Record<ImportKind, string[]> = {
  employees: [
    'code,email,full_name,phone,site,is_field,joined_on,left_on,date_of_birth,address,bank_account,bank_code,onboarding,active',
    'EXAMPLE-1,name@your-company.example,Example Employee,+919800000001,,no,2026-04-23,,,,000123456789,,approved,yes',
  ],
  roster: [
    'employee,date,start,end,kind,site',
    'EXAMPLE-1,2027-02-12,09:00,18:00,work,',
    'EXAMPLE-1,2027-02-13,,,week_off,',
  ],
  holidays: ['date,name,sites', '2027-01-01,Example Holiday,All'],
  'leave-balances': [
    'employee,year,type,entitled_days,used_days',
    'EXAMPLE-1,2027,Casual,12,1.5',
  ],
  payslips: [
    'employee,month,kind,label,amount',
    'EXAMPLE-1,2026-12,earning,Basic,20000',
    'EXAMPLE-1,2026-12,deduction,Tax,1800',
  ],
};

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
  const rows = TEMPLATE_LINES[kind].map(line => line.split(','));
  const content =
    format === 'xlsx'
      ? await buildWorkbook(kind, rows)
      : Buffer.from(stringify(rows, { bom: true }));
  const fileName = `${kind}-template.${format}`;
  return { mime: SPREADSHEET_MIME_TYPES[format], fileName, content };
}
