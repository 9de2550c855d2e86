import assert from 'node:assert/strict';
import { after, beforeEach, describe, test } from 'node:test';
import type { ImportKind } from '@muster/domain/imports/schemas';
import {
  createWorkbook,
  readSample,
  readSampleRows,
  toTypedCell,
} from './support/spreadsheets';
import { requireSuccess } from './support/test-client';
import {
  assertIssues,
  createImportCompany,
  type ImportCompany,
} from './support/test-imports';
import { startTestServer } from './support/test-server';

interface Layout {
  /** What the file gives without `query`. */
  errors?: Parameters<typeof assertIssues>[1];
  query?: string;
  records?: string[];
}

const K1 = 'K1 | Sample One | 2026-01-01 | -';

const STORED_FIELDS = {
  employees: ['employees', 'code full_name joined_on left_on'],
  roster: ['shifts', 'date kind start_time end_time'],
  holidays: ['holidays', 'date name'],
  'leave-balances': ['leave-balances', 'name remaining_hours'],
  payslips: ['payslips', 'month lines net'],
};

/** Each names the sample `<kind>-<name>.csv`. */
const LAYOUTS: [kind: ImportKind, name: string, layout: Layout][] = [
  [
    'employees',
    'date-of-termination',
    {
      errors: [
        [1, 'Date of Termination', /"Date of Termination=left_on"/],
        [1, 'Employment Status', /"Terminated"/],
      ],
      query: '?columns=Date of Termination=left_on',
      records: [K1, 'T1 | - | 2019-02-18 | 2021-07-30'],
    },
  ],
  [
    'employees',
    'hiring-date',
    {
      errors: [[1, 'Hiring Date', /"Hiring Date=joined_on"/]],
      query: '?columns=Hiring Date=joined_on',
      records: [K1, 'T2 | - | 2022-03-21 | -'],
    },
  ],
  [
    'employees',
    'three-name-columns',
    { records: [K1, 'T4 | Sample Four | 2027-02-08 | -'] },
  ],
  [
    'holidays',
    'end-column',
    {
      records: ['09', '10', '11'].map(day => `2027-08-${day} | Plant shutdown`),
    },
  ],
  [
    'holidays',
    'half-day-one-site',
    { errors: [[1, 'Duration', /"Half day"/]] },
  ],
  [
    'holidays',
    'two-on-one-date',
    { records: ['2027-04-14 | Founders Day', '2027-04-14 | Harvest Day'] },
  ],
  [
    'leave-balances',
    'blank-entitlement',
    { errors: [[2, 'entitled_days', /needs an entitlement/]] },
  ],
  [
    'leave-balances',
    'remainder-only',
    {
      errors: [[1, 'Casual balance', /remaining_days.*remaining_hours/]],
      query: '?columns=Casual balance=Casual remaining_days',
      records: ['Casual | 36'],
    },
  ],
  [
    'payslips',
    'duties-and-round-off',
    {
      records: [
        '2026-11 | Basic +15000.40, PF -1800.00, Round off -0.40 | 13200.00',
      ],
    },
  ],
  [
    'payslips',
    'in-hand-salary',
    {
      errors: [
        [1, 'Overtime amount', /"Overtime amount=earning"/],
        [1, 'In-hand salary', /"In-hand salary=net"/],
      ],
      query: '?columns=Overtime amount=earning,In-hand salary=net',
      records: [
        '2026-11 | Basic +20000.00, PF -1800.00, Overtime amount +1500.00 | 19700.00',
      ],
    },
  ],
  [
    'payslips',
    'totals-first',
    { records: ['2026-11 | Basic +1000.00, Tax -100.00 | 900.00'] },
  ],
  [
    'payslips',
    'year-and-month',
    { records: ['2026-11 | Basic +1000.00, Tax -100.00 | 900.00'] },
  ],
  [
    'roster',
    'blank-days-off',
    {
      errors: [[2, null, /blank option to "keep" or "week_off"/]],
      query: '?blank=week_off',
      records: [
        '2026-11-16 | work | 07:00 | 16:00',
        '2026-11-17 | week_off | - | -',
        '2026-11-18 | work | 07:00 | 16:00',
      ],
    },
  ],
  [
    'roster',
    'by-name',
    {
      records: [
        '2026-11-16 | work | 07:00 | 16:00',
        '2026-11-17 | week_off | - | -',
      ],
    },
  ],
  [
    'roster',
    'times-lost-zeros',
    {
      records: [
        '2026-11-10 | work | 16:00 | 00:15',
        '2026-11-12 | work | 17:00 | 00:05',
        '2026-11-14 | work | 16:00 | 01:30',
      ],
    },
  ],
];

const FILE_BUILDERS = {
  CSV: async (name: string) => readSample(name),
  XLSX: (name: string) =>
    createWorkbook(readSampleRows(name).map(row => row.map(toTypedCell))),
};

const server = await startTestServer();
after(server.stop);

let company: ImportCompany;
beforeEach(async () => {
  company = await createImportCompany(server);
  await company.importFile(
    'employees',
    'code,name,joined_on\nK1,Sample One,2026-01-01',
  );
});

for (const [format, buildFile] of Object.entries(FILE_BUILDERS)) {
  describe(`as ${format}`, () => {
    for (const [kind, name, { errors, query = '', records }] of LAYOUTS) {
      const sample = `${kind}-${name}`;
      const [path, fields] = STORED_FIELDS[kind];

      if (errors) {
        test(`${sample} stops and says why`, async () => {
          assertIssues(
            await company.listErrors(kind, await buildFile(sample)),
            errors,
          );
        });
      }
      if (records) {
        test(`${sample}${query} stores its records`, async () => {
          await company.importFile(kind, await buildFile(sample), query);
          assert.deepEqual(
            await company.listStored(path, fields.split(' ')),
            records,
          );
        });
      }
    }

    test('holidays-half-day-one-site without its Duration is at one site', async () => {
      await company.importFile(
        'holidays',
        await buildFile('holidays-half-day-one-site'),
        '?columns=Duration=ignore',
      );
      const { items } = await requireSuccess(
        company.admin.get('/admin/holidays'),
      );
      assert.deepEqual(items[0].site_ids, [company.depot.id]);
    });
  });
}
