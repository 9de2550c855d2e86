import assert from 'node:assert/strict';
import { after, beforeEach, describe, test } from 'node:test';
import { importSpreadsheet } from '../src/features/imports/service';
import { assertError } from './support/assert-error';
import { readSample } from './support/spreadsheets';
import { requireSuccess } from './support/test-client';
import {
  assertIssues,
  createImportCompany,
  type ImportCompany,
} from './support/test-imports';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
after(server.stop);

let company: ImportCompany;
beforeEach(async () => {
  company = await createImportCompany(server);
  await company.importFile('employees', readSample('employees'));
});

test('a dry run counts what it would create, and stores nothing', async () => {
  const report = await company.importFile(
    'roster',
    readSample('roster'),
    '?dry_run=true',
  );

  assert.deepEqual([report.dry_run, report.created], [true, 4]);
  assert.deepEqual(await company.listStored('shifts', ['date']), []);
});

test('a misspelt dry_run is refused', async () => {
  assertError(
    await company.uploadFile('roster', readSample('roster'), '?dryrun=true'),
    400,
    'invalid_request',
  );
});

test('one bad row keeps the good rows from being stored', async () => {
  await company.listErrors(
    'holidays',
    'date,name\n2027-01-26,Good\n2027-02-30,Bad',
  );

  assert.deepEqual(await company.listStored('holidays', ['date']), []);
});

test('the report names the ignored columns', async () => {
  const report = await company.importFile(
    'holidays',
    'Date,Day,Holiday,\n2027-01-26,Tue,Test Day,note',
  );

  assert.deepEqual(report.ignored_columns, ['Day', 'Column D']);
});

test('the same file sent twice at once is stored once', async () => {
  const file = 'code,email\n100,e100@example.com';
  const reports = await Promise.all([
    company.importFile('employees', file),
    company.importFile('employees', file),
  ]);

  assert.deepEqual(reports.map(report => report.created).sort(), [0, 1]);
});

test('progress runs from no records to all of them', async () => {
  const progress: number[][] = [];
  await importSpreadsheet(server.context, company.adminActor, {
    kind: 'roster',
    file: readSample('roster'),
    onProgress: (...counts) => progress.push(counts),
  });

  assert.deepEqual(progress, [
    [0, 4],
    [4, 4],
  ]);
});

test('a missing column and a blank cell keep the stored values', async () => {
  await company.importFile(
    'employees',
    'code,name,phone\n007,Renamed,\n012,,N/A',
  );

  assert.deepEqual(
    await company.listStored('employees', [
      'code',
      'full_name',
      'phone',
      'bank_account',
    ]),
    [
      '007 | Renamed | +919800000007 | 000123456789012345',
      '012 | Muñoz, Ejemplo | +919800000012 | 0098765432',
    ],
  );
});

test('numbers that lost their leading zeros do not replace the stored ones', async () => {
  const report = await company.importFile(
    'employees',
    'code,email,phone,bank_account\n12,e012@example.com,919800000012,98765432',
  );

  assert.deepEqual([report.unchanged, report.notice_count], [1, 3]);
});

test('conflicts with stored data are listed beside the other errors', async () => {
  const otherCompany = await server.createCompany();
  const { email } = await otherCompany.addEmployee();
  const file = [
    'code,email,left_on',
    '007,e012@example.com,',
    `100,${email},`,
    '012,,2026-01-01',
    '101,not an address,',
  ].join('\n');

  assertIssues(await company.listErrors('employees', file), [
    [2, 'email', /Another active employee/],
    [3, 'email', /Another active employee/],
    [4, 'left_on', /before the joining date, 2026-11-23/],
    [5, 'email', /email/i],
  ]);
});

test("a file cannot name another company's employee", async () => {
  const otherCompany = await server.createCompany();
  const { email } = await otherCompany.addEmployee();

  assertIssues(
    await company.listErrors(
      'roster',
      `employee,date,kind\n${email},2027-02-12,WO`,
    ),
    [[2, 'employee', /No employee/]],
  );
});

for (const sample of ['roster', 'roster-grid']) {
  test(`work on a holiday in ${sample}.csv is flagged and reported`, async () => {
    await company.importFile('holidays', 'date,name\n2027-02-13,Test Day');
    const { notices } = await company.importFile('roster', readSample(sample));

    assert.deepEqual(
      notices.map(notice => notice.message),
      ['The employee works on a holiday: Test Day, 2027-02-13.'],
    );
    assert.deepEqual(
      await company.listStored('shifts?from=2027-02-13', [
        'code',
        'works_on_holiday',
      ]),
      ['007 | false', '012 | true'],
    );
  });
}

test('a roster is read with the shift names that the query defines', async () => {
  await company.importFile(
    'roster',
    'employee,2027-02-12\n007,N',
    '?shifts=G=09:00-18:00,N=22:00-06:00',
  );

  assert.deepEqual(
    await company.listStored('shifts', ['start_time', 'end_time']),
    ['22:00 | 06:00'],
  );
});

test('a malformed definition of shifts is refused', async () => {
  assertError(
    await company.uploadFile('roster', readSample('roster'), '?shifts=G'),
    400,
    'invalid_request',
  );
});

describe('an answer about a column', () => {
  const ANSWER = '?columns=Hired=joined_on';
  const buildFile = (code: string) => `code,Hired\n${code},2022-03-21`;
  async function assertAsked(importer: ImportCompany): Promise<void> {
    assertIssues(await importer.listErrors('employees', buildFile('N2')), [
      [1, 'Hired', /"Hired=joined_on"/],
    ]);
  }

  test('is remembered for the next file', async () => {
    await company.importFile('employees', buildFile('N1'), ANSWER);
    await company.importFile('employees', buildFile('N2'));
    const employees = await company.listStored('employees', [
      'code',
      'joined_on',
    ]);
    assert.equal(employees.at(-1), 'N2 | 2022-03-21');
  });

  test('is not remembered from a dry run', async () => {
    await company.importFile(
      'employees',
      buildFile('N1'),
      `${ANSWER}&dry_run=true`,
    );
    await assertAsked(company);
  });

  test('does not apply to another company', async () => {
    await company.importFile('employees', buildFile('N1'), ANSWER);
    await assertAsked(await createImportCompany(server));
  });

  test('is withdrawn by "auto"', async () => {
    await company.importFile('employees', buildFile('N1'), ANSWER);
    await company.importFile(
      'employees',
      'code,Hired\nN1,',
      '?columns=Hired=auto',
    );
    await assertAsked(company);
  });

  test('is refused when it is malformed', async () => {
    assertError(
      await company.uploadFile('employees', buildFile('N1'), '?columns=Hired'),
      400,
      'invalid_request',
    );
  });
});

test('a conflict in a later batch undoes the earlier batches', async () => {
  const { email } = await (await server.createCompany()).addEmployee();
  const emails = Array.from(
    { length: 1000 },
    (_item, index) => `batch${index}@example.com`,
  );
  await company.listErrors('employees', ['email', ...emails, email].join('\n'));

  assert.deepEqual(await company.listStored('employees', ['code']), [
    '007',
    '012',
  ]);
});

test('a blank entitlement keeps the stored one', async () => {
  await company.importFile('leave-balances', readSample('leave-balances'));
  const report = await company.importFile(
    'leave-balances',
    'employee,year,type,entitled_days,used_days\n007,2027,Casual,,1.5',
  );

  assert.equal(report.unchanged, 1);
});

test('a roster without time columns keeps the stored times', async () => {
  await company.importFile('roster', readSample('roster'));
  const report = await company.importFile(
    'roster',
    'employee,date,kind\n012,2027-02-12,work',
  );

  assert.equal(report.unchanged, 1);
});

test('a roster without a site column keeps the stored sites', async () => {
  await company.importFile(
    'roster',
    'employee,date,shift,site\n007,2027-02-12,09:00-17:00,Depot',
  );
  await company.importFile(
    'roster',
    'employee,date,shift\n007,2027-02-12,14:00-22:00',
  );

  assert.deepEqual(await company.listStored('shifts', ['start_time', 'site']), [
    '14:00 | Depot',
  ]);
});

test('importing balances again does not undo an approval', async () => {
  const employee = await company.addEmployee({ code: '100' });
  const file =
    'employee,year,type,entitled_days,used_days\n100,2027,Casual,8,1.5';
  await company.importFile('leave-balances', file);
  const request = await requireSuccess(
    employee.post('/leave-requests', {
      leave_type_id: company.leaveType.id,
      unit: 'full',
      start_date: '2027-03-08',
      end_date: '2027-03-08',
      reason: 'Test reason',
    }),
  );
  await requireSuccess(
    company.admin.patch(`/admin/leave-requests/${request.id}`, {
      status: 'approved',
    }),
  );
  await company.importFile('leave-balances', file);

  assert.deepEqual(await company.listStored('leave-balances', ['used_hours']), [
    '20',
  ]);
});
