import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_ROW_COUNT } from '@muster/domain/imports/limits';
import { UNCALCULATED_FORMULA } from '../src/features/imports/sheet/cells';
import type ExcelJS from 'exceljs';
import { readWorkbook } from '../src/features/imports/file/read-workbook';
import { splitWorkbook } from '../src/features/imports/file/workbook-pages';
import {
  addSheet,
  createWorkbook,
  editWorkbookPart,
  type WorkbookCell,
} from './support/spreadsheets';

const PAGE_BYTES = 32 * 1024;
const ROW_COUNT = 1500;
const SHEET_PATH = 'xl/worksheets/sheet1.xml';

const ROW_NUMBERS = Array.from(
  { length: ROW_COUNT },
  (_item, index) => index + 1,
);

// A formula's text result is stored in the sheet, where a chunk can end inside it.
const WORKBOOK_ROWS = ROW_NUMBERS.map((number): WorkbookCell[] => [
  [number, '00000'],
  [new Date('2027-01-26'), 'dd/mm/yyyy'],
  { formula: 'Z1', result: 'गणतंत्र दिवस' },
  'Año',
]);

const EXPECTED_ROWS = ROW_NUMBERS.map(number => ({
  number,
  cells: [
    { value: number, text: String(number).padStart(5, '0') },
    '2027-01-26',
    'गणतंत्र दिवस',
    'Año',
  ],
}));

async function countPages(file: Buffer, minPageBytes: number) {
  const pages = [];
  for await (const page of splitWorkbook(file, minPageBytes)) {
    pages.push(page);
  }
  return pages.length;
}

async function readInPages(file: Buffer) {
  const pageCount = await countPages(file, PAGE_BYTES);
  assert.ok(pageCount >= 3, `pageCount is ${pageCount}; expected at least 3.`);
  return readWorkbook(file, PAGE_BYTES);
}

const dialects: Record<string, (xml: string) => string> = {
  'with plain tags': xml => xml,
  'with a namespace prefix': xml =>
    xml.replace(/<(\/?)(?=\w)/g, '<$1x:').replace('xmlns=', 'xmlns:x='),
  'without row numbers and cell addresses': xml => xml.replace(/ r="\w+"/g, ''),
  'with a line for each row': xml => xml.replaceAll('</row>', '</row>\r\n  '),
};
for (const [description, editXml] of Object.entries(dialects)) {
  test(`every row is read once from a sheet ${description}`, async () => {
    const workbook = await createWorkbook(WORKBOOK_ROWS);
    const [sheet] = await readInPages(
      editWorkbookPart(workbook, SHEET_PATH, editXml),
    );
    assert.deepEqual(sheet.rows, EXPECTED_ROWS);
  });
}

test('sheets of different lengths each keep their own rows', async () => {
  const rowCounts = [0, 2, ROW_COUNT / 2];
  const workbook = await createWorkbook(WORKBOOK_ROWS, sheet => {
    for (const count of rowCounts) {
      addSheet(sheet.workbook, `${count} rows`, WORKBOOK_ROWS.slice(0, count));
    }
  });
  const sheets = await readInPages(workbook);
  assert.deepEqual(
    sheets.map(sheet => sheet.rows),
    [ROW_COUNT, ...rowCounts].map(count => EXPECTED_ROWS.slice(0, count)),
  );
});

test('row numbers count the empty rows of earlier pages', async () => {
  const workbook = await createWorkbook(
    WORKBOOK_ROWS.flatMap(row => [[], row]),
  );
  const [sheet] = await readInPages(workbook);
  assert.deepEqual(
    sheet.rows.map(row => row.number),
    ROW_NUMBERS.map(number => 2 * number),
  );
});

test('a cell that is merged across pages applies to each of its rows', async () => {
  const workbook = await createWorkbook(WORKBOOK_ROWS, sheet =>
    sheet.mergeCells(`D1:D${ROW_COUNT}`),
  );
  const [sheet] = await readInPages(workbook);
  assert.deepEqual(sheet.rows, EXPECTED_ROWS);
});

test('a shared formula without a result is marked on a later page than its text', async () => {
  const workbook = await createWorkbook([
    ...WORKBOOK_ROWS,
    [null, null, { sharedFormula: 'C1' }],
  ]);
  const [sheet] = await readInPages(workbook);
  assert.equal(sheet.rows[ROW_COUNT].cells[2], UNCALCULATED_FORMULA);
});

// SheetJS adds an empty cell for each of these to pages that lack its row.
const annotations: Record<string, Partial<ExcelJS.Cell>> = {
  note: { note: 'Checked' },
  link: { value: { text: 'Año', hyperlink: 'https://example.com' } },
};
for (const [name, annotation] of Object.entries(annotations)) {
  test(`a ${name} on the first page adds no row to a later page`, async () => {
    const workbook = await createWorkbook(WORKBOOK_ROWS, sheet =>
      Object.assign(sheet.getCell('D1'), annotation),
    );
    const [sheet] = await readInPages(workbook);
    assert.deepEqual(sheet.rows, EXPECTED_ROWS);
  });
}

test('a sheet that breaks off on its last page is refused', async () => {
  const workbook = editWorkbookPart(
    await createWorkbook(WORKBOOK_ROWS),
    SHEET_PATH,
    xml => xml.slice(0, xml.lastIndexOf('</row>')),
  );
  await assert.rejects(readWorkbook(workbook, PAGE_BYTES), { status: 415 });
});

test('a workbook under minPageBytes has one page', async () => {
  const workbook = await createWorkbook(WORKBOOK_ROWS);
  assert.equal(await countPages(workbook, 32 * PAGE_BYTES), 1);
});

test('a workbook whose string table exceeds its sheets has one page', async () => {
  const workbook = await createWorkbook(
    ROW_NUMBERS.map(number => [String(number).padEnd(200, 'x')]),
  );
  assert.equal(await countPages(workbook, PAGE_BYTES), 1);
});

test('a sheet with too many rows is refused before its first page', async () => {
  const rowsXml = '<row><c><v>1</v></c></row>'.repeat(2 * MAX_ROW_COUNT);
  const workbook = editWorkbookPart(
    await createWorkbook([['date']]),
    SHEET_PATH,
    xml => xml.replace('</sheetData>', `${rowsXml}</sheetData>`),
  );
  await assert.rejects(splitWorkbook(workbook, PAGE_BYTES).next(), {
    status: 413,
    message: /over 400000 rows/,
  });
});
