import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_ROW_COUNT } from '@muster/domain/imports/limits';
import { UNCALCULATED_FORMULA } from '../src/features/imports/sheet/cells';
import { readWorkbook } from '../src/features/imports/file/read-workbook';
import { inspectWorkbook } from '../src/features/imports/file/inspect-workbook';
import {
  createWorkbook,
  editWorkbookPart,
  type WorkbookCell,
} from './support/spreadsheets';

const ROW_COUNT = 3;
const SHEET_PATH = 'xl/worksheets/sheet1.xml';

const ROW_NUMBERS = Array.from(
  { length: ROW_COUNT },
  (_item, index) => index + 1,
);

const WORKBOOK_ROWS = ROW_NUMBERS.map((number): WorkbookCell[] => [
  [number, '00000'],
  [new Date('2027-01-26'), 'dd/mm/yyyy'],
  { formula: 'Z1', result: 'गणतंत्र दिवस' },
  'Año 🪔',
]);

const EXPECTED_ROWS = ROW_NUMBERS.map(number => ({
  number,
  cells: [
    { value: number, text: String(number).padStart(5, '0') },
    '2027-01-26',
    'गणतंत्र दिवस',
    'Año 🪔',
  ],
}));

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
    const [sheet] = await readWorkbook(
      editWorkbookPart(workbook, SHEET_PATH, editXml),
    );
    assert.deepEqual(sheet.rows, EXPECTED_ROWS);
  });
}

test('row numbers count the empty rows', async () => {
  const workbook = await createWorkbook(
    WORKBOOK_ROWS.flatMap(row => [[], row]),
  );
  const [sheet] = await readWorkbook(workbook);
  assert.deepEqual(
    sheet.rows.map(row => row.number),
    ROW_NUMBERS.map(number => 2 * number),
  );
});

test('a cell that is merged down applies to each of its rows', async () => {
  const workbook = await createWorkbook(WORKBOOK_ROWS, sheet =>
    sheet.mergeCells(`D1:D${ROW_COUNT}`),
  );
  const [sheet] = await readWorkbook(workbook);
  assert.deepEqual(
    sheet.rows.map(row => row.cells),
    EXPECTED_ROWS.map(row => row.cells),
  );
});

test('a shared formula without a result is marked', async () => {
  const workbook = await createWorkbook([
    ...WORKBOOK_ROWS,
    [null, null, { sharedFormula: 'C1' }],
  ]);
  const [sheet] = await readWorkbook(workbook);
  assert.equal(sheet.rows[ROW_COUNT].cells[2], UNCALCULATED_FORMULA);
});

test('a sheet that breaks off gives none of its rows', async () => {
  const workbook = editWorkbookPart(
    await createWorkbook(WORKBOOK_ROWS),
    SHEET_PATH,
    xml => xml.slice(0, xml.lastIndexOf('</row>')),
  );
  const [sheet] = await readWorkbook(workbook);
  assert.deepEqual(sheet.rows, []);
});

test('a sheet with too many rows is refused before it is parsed', async () => {
  const rowsXml = '<row><c><v>1</v></c></row>'.repeat(2 * MAX_ROW_COUNT);
  const workbook = editWorkbookPart(
    await createWorkbook([['date']]),
    SHEET_PATH,
    xml => xml.replace('</sheetData>', `${rowsXml}</sheetData>`),
  );
  await assert.rejects(inspectWorkbook(workbook), {
    status: 413,
    message: /over 400000 rows/,
  });
});
