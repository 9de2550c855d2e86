import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import type { ImportKind } from '@muster/domain/imports/schemas';
import { stringify } from 'csv-stringify/sync';
import {
  createWorkbook,
  readSample,
  readSampleRows,
  toTypedCell,
} from './support/spreadsheets';
import {
  assertIssues,
  createImportCompany,
  type ImportCompany,
} from './support/test-imports';
import { startTestServer } from './support/test-server';

// West of UTC, a date cell that is read as an instant falls on the previous day.
process.env.TZ = 'America/Los_Angeles';

const server = await startTestServer();
after(server.stop);

const EXPECTED_RESULTS = {
  employees: {
    path: 'employees',
    fields:
      'code email full_name phone site is_field joined_on bank_account onboarding_status',
    records: [
      '007 | e007@example.com | Zoë Exemple | +919800000007 | Head Office | false | 2026-04-03 | 000123456789012345 | approved',
      '012 | e012@example.com | Muñoz, Ejemplo | +919800000012 | Depot | true | 2026-11-23 | 0098765432 | approved',
    ],
  },
  roster: {
    path: 'shifts',
    fields: 'code date kind start_time end_time',
    records: [
      '007 | 2027-02-12 | work | 09:00 | 18:00',
      '007 | 2027-02-13 | week_off | - | -',
      '012 | 2027-02-12 | work | 22:00 | 06:00',
      '012 | 2027-02-13 | work | 22:00 | 06:00',
    ],
  },
  holidays: {
    path: 'holidays',
    fields: 'date name',
    records: ['2027-01-26 | Republic Day', '2027-08-15 | स्वतंत्रता दिवस'],
  },
  'leave-balances': {
    path: 'leave-balances',
    fields: 'code year name entitled_hours used_hours',
    records: ['007 | 2027 | Casual | 64 | 12', '012 | 2027 | Casual | 60 | 0'],
  },
  payslips: {
    path: 'payslips',
    fields: 'code month currency lines net',
    records: [
      '007 | 2026-12 | INR | Basic +100000.00, HRA +23456.50, PF -1800.00, Tax -12000.00 | 109656.50',
      '012 | 2026-12 | INR | Basic +20000.00, PF -1800.00 | 18200.00',
    ],
  },
};

const SAMPLE_KINDS: Record<string, ImportKind> = {
  employees: 'employees',
  'employees-windows': 'employees',
  holidays: 'holidays',
  roster: 'roster',
  'roster-grid': 'roster',
  'leave-balances': 'leave-balances',
  payslips: 'payslips',
  'payslips-register': 'payslips',
};

const VARIANTS: Record<
  string,
  (rows: string[][]) => string | Buffer | Promise<Buffer>
> = {
  'as XLSX with typed cells': rows =>
    createWorkbook(rows.map(row => row.map(toTypedCell))),
  'as XLSX with text cells': rows => createWorkbook(rows),
  'with semicolons': rows => stringify(rows, { delimiter: ';' }),
  'with tabs': rows => stringify(rows, { delimiter: '\t' }),
  'with pipes': rows => stringify(rows, { delimiter: '|' }),
  'in UTF-8 without a BOM': rows => stringify(rows),
  'in UTF-8 with a BOM and quotes': rows =>
    stringify(rows, { bom: true, quoted: true }),
  'in UTF-16LE': rows => Buffer.from(stringify(rows, { bom: true }), 'utf16le'),
  'in UTF-16BE': rows =>
    Buffer.from(stringify(rows, { bom: true }), 'utf16le').swap16(),
  'with CRLF line ends': rows => stringify(rows, { record_delimiter: '\r\n' }),
  'with CR line ends': rows => stringify(rows, { record_delimiter: '\r' }),
  'with title rows': rows =>
    `Test Company\nPrinted for HR\n\n${stringify(rows)}`,
  'with empty rows': rows => stringify(rows, { record_delimiter: '\n\n' }),
  'with an upper-case first row': ([first = [], ...rows]) =>
    stringify([first.map(text => text.toUpperCase()), ...rows]),
  'with padded cells': rows =>
    stringify(rows.map(row => row.map(text => ` ${text}\u00a0`))),
};

async function createCompanyFor(kind: ImportKind): Promise<ImportCompany> {
  const company = await createImportCompany(server);
  if (kind !== 'employees') {
    await company.importFile('employees', readSample('employees'));
  }
  return company;
}

for (const [name, kind] of Object.entries(SAMPLE_KINDS)) {
  describe(`${name}.csv`, () => {
    const { path, fields, records } = EXPECTED_RESULTS[kind];
    let company: ImportCompany;

    before(async () => {
      company = await createCompanyFor(kind);
      await company.importFile(kind, readSample(name));
    });

    test('stores its stated result', async () => {
      assert.deepEqual(
        await company.listStored(path, fields.split(' ')),
        records,
      );
    });

    test('changes nothing when it is repeated', async () => {
      const auditLog = await company.admin.get('/admin/audit');
      const { created, updated, unchanged } = await company.importFile(
        kind,
        readSample(name),
      );

      assert.deepEqual([created, updated, unchanged], [0, 0, records.length]);
      assert.deepEqual(
        (await company.admin.get('/admin/audit')).body,
        auditLog.body,
      );
    });

    for (const [variantName, buildFile] of Object.entries(VARIANTS)) {
      test(`stores the same result ${variantName}`, async () => {
        const otherCompany = await createCompanyFor(kind);
        await otherCompany.importFile(
          kind,
          await buildFile(readSampleRows(name)),
        );

        assert.deepEqual(
          await otherCompany.listStored(path, fields.split(' ')),
          records,
        );
      });
    }
  });
}

const FILE_BUILDERS = {
  CSV: async (name: string) => readSample(name),
  XLSX: (name: string) => createWorkbook(readSampleRows(name)),
};

for (const [format, buildFile] of Object.entries(FILE_BUILDERS)) {
  test(`the bad employees as ${format} give four errors and store nothing`, async () => {
    const company = await createImportCompany(server);

    assertIssues(
      await company.listErrors('employees', await buildFile('employees-bad')),
      [
        [2, 'joined_on', /no such date/],
        [2, 'bank_account', /rounded/],
        [3, 'site', /no site named "Head Ofice"/],
        [3, 'email', /Repeats the e-mail address of row 2/],
      ],
    );
    assert.deepEqual(await company.listStored('employees', ['code']), []);
  });

  test(`the ambiguous holidays as ${format} ask for the date order`, async () => {
    const company = await createImportCompany(server);

    assertIssues(
      await company.listErrors(
        'holidays',
        await buildFile('holidays-ambiguous'),
      ),
      [[2, 'date', /date order/]],
    );
  });
}

test('the ambiguous holidays are read day first with dmy', async () => {
  const company = await createImportCompany(server);
  await company.importFile(
    'holidays',
    readSample('holidays-ambiguous'),
    '?date_order=dmy',
  );

  assert.deepEqual(await company.listStored('holidays', ['date']), [
    '2027-05-01',
    '2027-10-02',
  ]);
});
