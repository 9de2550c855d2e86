import assert from 'node:assert/strict';
import { after, beforeEach, describe, test } from 'node:test';
import { utils, write } from '@e965/xlsx';
import {
  MAX_CELL_COUNT,
  MAX_IMPORT_BYTES,
  MAX_ROW_COUNT,
  MAX_SHARED_PART_BYTES,
  MAX_UNPACKED_BYTES,
} from '@muster/domain/imports/limits';
import { importKindSchema } from '@muster/domain/imports/schemas';
import { zipSync } from 'fflate';
import { assertError } from './support/assert-error';
import { createJpeg } from './support/sample-files';
import {
  addSheet,
  createWorkbook,
  editWorkbookPart,
  readSample,
  type WorkbookCell,
} from './support/spreadsheets';
import { requireSuccess } from './support/test-client';
import {
  assertIssues,
  createImportCompany,
  type ImportCompany,
} from './support/test-imports';
import { startTestServer } from './support/test-server';

// East of UTC, unlike the samples' tests.
process.env.TZ = 'Pacific/Auckland';

const HOLIDAY_ROWS = [
  ['date', 'name'],
  ['2027-01-26', 'Republic Day'],
];

const server = await startTestServer();
after(server.stop);

let company: ImportCompany;
beforeEach(async () => {
  company = await createImportCompany(server);
});

async function importHolidayNames(file: Buffer | string): Promise<string[]> {
  await company.importFile('holidays', file);
  return company.listStored('holidays', ['name']);
}

function createAccountWorkbook(account: WorkbookCell) {
  return createWorkbook([
    ['email', 'bank_account'],
    ['e1@example.com', account],
  ]);
}

function createTwoSheetWorkbook() {
  return createWorkbook(HOLIDAY_ROWS, sheet =>
    addSheet(sheet.workbook, 'Depot', [
      ['date', 'name'],
      ['2027-03-01', 'Depot Day'],
    ]),
  );
}

/** Overwrites the unpacked size that the ZIP directory states for the sheet. */
async function createWorkbookDeclaringSize(byteCount: number): Promise<Buffer> {
  const workbook = await createWorkbook(HOLIDAY_ROWS);
  const sizeOffsetFromName = -22;
  workbook.writeUInt32LE(
    byteCount,
    workbook.lastIndexOf('xl/worksheets/sheet1.xml') + sizeOffsetFromName,
  );
  return workbook;
}

describe('CSV', () => {
  for (const encoding of ['latin1', 'utf8'] as const) {
    for (const name of ['Zoë', 'Año Nuevo', 'São João', 'Søren']) {
      test(`a short file with ${name} is read in ${encoding}`, async () => {
        const file = Buffer.from(`date,name\n2027-01-26,${name}`, encoding);
        assert.deepEqual(await importHolidayNames(file), [name]);
      });
    }
  }

  test('the characters that Windows-1252 adds to Latin-1 are read', async () => {
    const file = Buffer.from(
      'date,name\n2027-01-01,Year\x92s \x96 \x80',
      'latin1',
    );
    assert.deepEqual(await importHolidayNames(file), ['Year’s – €']);
  });

  test('an unclosed quote is an error at its row', async () => {
    const file = 'date,name\n2027-01-01,"New Year\n2027-01-26,Republic Day';
    assertIssues(await company.listErrors('holidays', file), [
      [2, null, /quote/],
    ]);
  });

  test('an unclosed quote in a long file is an error at its row', async () => {
    const file = `date,name\n2027-01-01,"New Year\n${'a,b\n'.repeat(200_000)}`;
    assertIssues(await company.listErrors('holidays', file), [
      [2, null, /quote/],
    ]);
  });

  test('a file in a single-byte encoding gets a notice that shows how it was read', async () => {
    const windows1250File = Buffer.from(
      'date,name\n2027-12-25,Bo\xbfe',
      'latin1',
    );
    const { notices } = await company.importFile('holidays', windows1250File);
    assertIssues(notices, [[2, null, /Windows-1252.*"Bo¿e"/]]);
  });

  for (const encoding of ['utf8', 'utf16le'] as const) {
    test(`a file in ${encoding} gets no notice about its encoding`, async () => {
      const file = Buffer.from('\ufeffdate,name\n2027-12-25,Boże', encoding);
      const { notices } = await company.importFile('holidays', file);
      assert.deepEqual(notices, []);
    });
  }

  test('an unquoted separator is an error at its row', async () => {
    const file = 'date,name\n2027-01-01,New Year, observed';
    assertIssues(await company.listErrors('holidays', file), [
      [2, null, /more values/],
    ]);
  });

  test('row numbers count titles and empty rows', async () => {
    const file = 'Calendar\n\ndate,name\n\n2027-02-30,Test Day';
    assertIssues(await company.listErrors('holidays', file), [
      [5, 'date', /no such date/],
    ]);
  });

  test('a file of several batches loses no row', async () => {
    const rows = Array.from(
      { length: 2500 },
      (_item, index) =>
        `e${index}@example.com,"${'Test, Street\n'.repeat(10)}"`,
    );
    const report = await company.importFile(
      'employees',
      ['email,address', ...rows].join('\n'),
    );
    assert.equal(report.created, 2500);
  });

  test('a file of several batches audits each record once', async () => {
    const emails = Array.from(
      { length: 1001 },
      (_item, index) => `e${index}@example.com`,
    );
    await company.importFile('employees', ['email', ...emails].join('\n'));
    const { rowCount } = await server.context.db.query(
      "SELECT FROM audit_entries WHERE company_id = $1 AND entity = 'employee'",
      [company.id],
    );
    assert.equal(rowCount, 1001);
  });
});

describe('XLSX', () => {
  test('a number of 15 digits is read in full', async () => {
    await company.importFile(
      'employees',
      await createAccountWorkbook(123456789012345),
    );
    assert.deepEqual(await company.listStored('employees', ['bank_account']), [
      '123456789012345',
    ]);
  });

  const invalidCells: [string, WorkbookCell, RegExp][] = [
    ['a number of 16 digits', [1234567890123450, '0'], /rounded/],
    ['a formula without a result', { formula: 'A1' }, /no saved result/],
    [
      'a failed formula',
      { formula: 'NA()', result: { error: '#N/A' } },
      /#N\/A/,
    ],
  ];
  for (const [description, cell, message] of invalidCells) {
    test(`${description} is an error`, async () => {
      const errors = await company.listErrors(
        'employees',
        await createAccountWorkbook(cell),
      );
      assertIssues(errors, [[2, 'bank_account', message]]);
    });
  }

  test('a link and rich text are read as their text', async () => {
    const workbook = await createWorkbook([
      ['email', 'name'],
      [
        { text: 'e1@example.com', hyperlink: 'mailto:other@example.com' },
        {
          richText: [
            { text: 'Test ' },
            { text: 'Employee', font: { bold: true } },
          ],
        },
      ],
    ]);
    await company.importFile('employees', workbook);
    assert.deepEqual(
      await company.listStored('employees', ['email', 'full_name']),
      ['e1@example.com | Test Employee'],
    );
  });

  test('a workbook with a picture is read', async () => {
    const buffer = await createJpeg();
    const workbook = await createWorkbook(HOLIDAY_ROWS, sheet => {
      const imageId = sheet.workbook.addImage({ buffer, extension: 'jpeg' });
      sheet.addImage(imageId, 'D1:E3');
    });
    assert.deepEqual(await importHolidayNames(workbook), ['Republic Day']);
  });

  test('dates follow the 1904 date system', async () => {
    const workbook = await createWorkbook(
      [
        ['date', 'name'],
        [[44951, 'd/m/yy'], 'Test Day'],
      ],
      sheet => {
        sheet.workbook.properties.date1904 = true;
      },
    );
    await company.importFile('holidays', workbook);
    assert.deepEqual(await company.listStored('holidays', ['date']), [
      '2027-01-26',
    ]);
  });

  test('a cell that is merged down applies to each of its rows', async () => {
    const workbook = await createWorkbook(
      [...HOLIDAY_ROWS, ['2027-01-27']],
      sheet => sheet.mergeCells('B2:B3'),
    );
    assert.deepEqual(await importHolidayNames(workbook), [
      'Republic Day',
      'Republic Day',
    ]);
  });

  test('a record whose cells are all merged over two rows is read once', async () => {
    const workbook = await createWorkbook(HOLIDAY_ROWS, sheet => {
      sheet.mergeCells('A2:A3');
      sheet.mergeCells('B2:B3');
    });
    assert.deepEqual(await importHolidayNames(workbook), ['Republic Day']);
  });

  test('the visible sheet that fits is read, and the others are named', async () => {
    const workbook = await createWorkbook([['Instructions']], sheet => {
      addSheet(sheet.workbook, 'Old', HOLIDAY_ROWS).state = 'hidden';
      addSheet(sheet.workbook, 'Current', HOLIDAY_ROWS);
    });
    const { sheet, ignored_sheets } = await company.importFile(
      'holidays',
      workbook,
    );
    assert.deepEqual([sheet, ignored_sheets], ['Current', ['Sheet1', 'Old']]);
  });

  test('a merged group heading ends with its range', async () => {
    const workbook = await createWorkbook(
      [
        [null, 'Nominee'],
        ['Email', 'Name', 'Phone', 'Full name'],
        ['e1@example.com', 'Test Nominee', '9800000999', 'Test Employee'],
      ],
      sheet => sheet.mergeCells('B1:C1'),
    );
    const report = await company.importFile('employees', workbook);
    assert.deepEqual(report.ignored_columns, ['Name', 'Phone']);
  });

  test('sheets that fit equally well raise a question', async () => {
    assertIssues(
      await company.listErrors('holidays', await createTwoSheetWorkbook()),
      [[null, null, /sheet option to "Sheet1" or "Depot"/]],
    );
  });

  test('the sheet parameter selects a sheet', async () => {
    await company.importFile(
      'holidays',
      await createTwoSheetWorkbook(),
      '?sheet=depot',
    );
    assert.deepEqual(await company.listStored('holidays', ['name']), [
      'Depot Day',
    ]);
  });

  test("an unknown sheet name gets the workbook's own", async () => {
    const { body } = await company.uploadFile(
      'holidays',
      await createTwoSheetWorkbook(),
      '?sheet=Other',
    );
    assertIssues(body.error.details.errors, [
      [null, null, /has "Sheet1", "Depot"/],
    ]);
  });

  test('a shift that is merged across dates applies to each of them', async () => {
    await company.importFile('employees', readSample('employees'));
    const workbook = await createWorkbook(
      [
        ['Emp Code', '2027-02-12', '2027-02-13', '2027-02-14'],
        ['007', 'WO'],
      ],
      sheet => sheet.mergeCells('B2:C2'),
    );
    await company.importFile('roster', workbook);
    assert.deepEqual(await company.listStored('shifts', ['date', 'kind']), [
      '2027-02-12 | week_off',
      '2027-02-13 | week_off',
    ]);
  });

  test('an amount that is merged over two lines is an error', async () => {
    await company.importFile('employees', readSample('employees'));
    const workbook = await createWorkbook(
      [
        ['employee', 'month', 'kind', 'label', 'amount'],
        ['007', '2026-12', 'earning', 'Basic', 20000],
        ['007', '2026-12', 'earning', 'DA'],
      ],
      sheet => sheet.mergeCells('E2:E3'),
    );
    assertIssues(await company.listErrors('payslips', workbook), [
      [2, 'amount', /merged/],
      [3, 'amount', /merged/],
    ]);
  });

  test("a formula's placeholder result is an error", async () => {
    const workbook = await createWorkbook(
      [
        ['email', 'bank_account'],
        ['e1@example.com', { formula: '6+2', result: 0 }],
      ],
      sheet => {
        sheet.workbook.calcProperties.fullCalcOnLoad = true;
      },
    );
    assertIssues(await company.listErrors('employees', workbook), [
      [2, 'bank_account', /no saved result/],
    ]);
  });

  test('character references above U+FFFF are refused, not truncated', async () => {
    const workbook = editWorkbookPart(
      await createWorkbook(HOLIDAY_ROWS),
      'xl/sharedStrings.xml',
      xml => xml.replace('Republic Day', '&#129684; &#x20BB7; &#21513;'),
    );
    assertError(
      await company.uploadFile('holidays', workbook),
      415,
      'unsupported_media_type',
    );
  });

  test("a formula's long decimals round half-up for each line", async () => {
    await company.importFile('employees', readSample('employees'));
    const workbook = await createWorkbook([
      ['Emp Code', 'Month', 'Basic', 'HRA', 'Gross'],
      [
        '007',
        'Dec-2026',
        [
          { formula: '24691.35/2', result: 12345.675 },
          '[>=100000]##\\,##\\,##0.00;##,##0.00',
        ],
        { formula: '16001/8', result: 2000.125 },
        { formula: 'C2+D2', result: 14345.8 },
      ],
    ]);
    await company.importFile('payslips', workbook);
    assert.deepEqual(await company.listStored('payslips', ['gross']), [
      '14345.81',
    ]);
  });
});

describe('iCalendar', () => {
  const buildCalendar = (...events: string[]) =>
    [
      'BEGIN:VCALENDAR',
      ...events.map(event => `BEGIN:VEVENT|${event}|END:VEVENT`),
      'END:VCALENDAR',
    ]
      .join('|')
      .replaceAll('|', '\r\n');
  const FAIR = 'UID:1|SUMMARY:Fair|DTSTART;VALUE=DATE:20270809';

  const cases: [description: string, events: string[], dates: string[]][] = [
    ['without an end lasts one day', [FAIR], ['2027-08-09']],
    [
      'excludes its end date',
      [`${FAIR}|DTEND;VALUE=DATE:20270811`],
      ['2027-08-09', '2027-08-10'],
    ],
    [
      'that repeats gives this year and the next',
      [
        'SUMMARY:Fair|DTSTART;VALUE=DATE:19700525|RRULE:FREQ=YEARLY;BYMONTH=5;BYDAY=-1MO',
      ],
      ['2027-05-31', '2028-05-29'],
    ],
    [
      'that was moved in one year has its new date',
      [
        `${FAIR}|RRULE:FREQ=YEARLY`,
        'UID:1|SUMMARY:Fair|RECURRENCE-ID;VALUE=DATE:20280809|DTSTART;VALUE=DATE:20280811',
      ],
      ['2027-08-09', '2028-08-11'],
    ],
    [
      'that was cancelled is left out',
      [FAIR, 'SUMMARY:Other|DTSTART;VALUE=DATE:20270901|STATUS:CANCELLED'],
      ['2027-08-09'],
    ],
  ];
  for (const [description, events, dates] of cases) {
    test(`an event ${description}`, async () => {
      await company.importFile('holidays', buildCalendar(...events));
      assert.deepEqual(await company.listStored('holidays', ['date']), dates);
    });
  }

  test('an event of a few hours is not taken for a whole day', async () => {
    const calendar = buildCalendar(
      'SUMMARY:Party|DTSTART:20271224T140000|DTEND:20271224T180000',
    );
    assertIssues(await company.listErrors('holidays', calendar), [
      [1, 'Event time', /14:00/],
    ]);
  });
});

describe('refused files', () => {
  const createOtherWorkbook = (bookType: 'xls' | 'ods'): Buffer =>
    write(utils.book_new(utils.aoa_to_sheet(HOLIDAY_ROWS)), {
      type: 'buffer',
      bookType,
    });

  const unreadableFiles = {
    'an old .xls workbook': () => createOtherWorkbook('xls'),
    'an OpenDocument spreadsheet': () => createOtherWorkbook('ods'),
    'a photo': createJpeg,
    'a damaged calendar': () => 'BEGIN:VCALENDAR\nBEGIN:VEVENT',
    'a PDF': () => '%PDF-1.7\ndate,name',
    'a ZIP archive of CSV files': () =>
      Buffer.from(zipSync({ 'holidays.csv': readSample('holidays') })),
    'a truncated workbook': async () =>
      (await createWorkbook(HOLIDAY_ROWS)).subarray(0, 3000),
    'a workbook whose directory understates a size': () =>
      createWorkbookDeclaringSize(10),
  };
  for (const [description, createFile] of Object.entries(unreadableFiles)) {
    test(`${description} gets a 415`, async () => {
      assertError(
        await company.uploadFile('holidays', await createFile()),
        415,
        'unsupported_media_type',
      );
    });
  }

  const oversizedFiles = {
    'too many bytes': () => Buffer.alloc(MAX_IMPORT_BYTES + 1),
    'too many rows': () => 'a,b\n'.repeat(MAX_ROW_COUNT + 1),
    'too many columns': () => 'a,'.repeat(1000),
    'too many cells': () =>
      `${'a,'.repeat(99)}a\n`.repeat(MAX_CELL_COUNT / 100 + 1),
    'an overlong line': () => ','.repeat(1_000_000),
    'too many unpacked bytes': () =>
      createWorkbookDeclaringSize(MAX_UNPACKED_BYTES + 1),
    'too large a string table': async () =>
      editWorkbookPart(
        await createWorkbook(HOLIDAY_ROWS),
        'xl/sharedStrings.xml',
        xml => xml.padEnd(MAX_SHARED_PART_BYTES),
      ),
  };
  for (const [description, createFile] of Object.entries(oversizedFiles)) {
    test(`a file with ${description} gets a 413`, async () => {
      assertError(
        await company.uploadFile('holidays', await createFile()),
        413,
        'payload_too_large',
      );
    });
  }

  test('an empty file gets the expected headings', async () => {
    assertIssues(await company.listErrors('holidays', ''), [
      [null, null, /date, name/],
    ]);
  });
});

for (const format of ['csv', 'xlsx']) {
  test(`every ${format} template imports with no column ignored`, async () => {
    for (const kind of importKindSchema.options) {
      const template = await requireSuccess(
        company.admin.get(`/admin/imports/${kind}/template?format=${format}`),
      );
      const report = await company.importFile(kind, template);
      assert.deepEqual(report.ignored_columns, [], kind);
    }
  });
}
