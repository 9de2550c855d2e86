import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { after, before, describe, test, type TestContext } from 'node:test';
import { read as readWorkbook, utils as sheetUtils } from '@e965/xlsx';
import Papa from 'papaparse';
import { submitTestAdvance, submitTestClaim } from './support/money-requests';
import { buildPunchRecord, sendPunchBatch } from './support/punches';
import { addSite, sendShifts } from './support/sites';
import { createTestCli } from './support/test-cli';
import { requireSuccess, type TestClient } from './support/test-client';
import { createLeaveFixture } from './support/test-leave';
import { startTestServer, type TestServer } from './support/test-server';

type Row = Record<string, unknown>;

const ROLL_PATH = '/admin/exports/attendance?month=2027-02';
const CLAIMS_PATH = '/admin/exports/expense-claims?month=2027-03';

let server: TestServer;
before(async () => {
  // Still February in UTC.
  server = await startTestServer({ startTime: '2027-03-01T01:00:00+05:30' });
});
after(() => server.stop());

async function fetchCsvRows(
  admin: TestClient,
  path = ROLL_PATH,
): Promise<Row[]> {
  const text = String(await requireSuccess(admin.get(path)));
  return Papa.parse<Row>(text, { header: true, skipEmptyLines: true }).data;
}

/** Reads with another library than the one that wrote the workbook. */
async function fetchXlsxRows(
  admin: TestClient,
  path = ROLL_PATH,
): Promise<Row[]> {
  const workbook = readWorkbook(
    await requireSuccess(admin.get(`${path}&format=xlsx`)),
  );
  return Object.values(workbook.Sheets).flatMap(sheet =>
    sheetUtils.sheet_to_json<Row>(sheet),
  );
}

function assertCells(row: Row | undefined, expected: Row): void {
  const actual = Object.keys(expected).map(heading => [
    heading,
    row?.[heading],
  ]);
  assert.deepEqual(Object.fromEntries(actual), expected);
}

function recordWork(
  employee: TestClient,
  day: string,
  inTime: string,
  outTime: string,
) {
  return sendPunchBatch(employee, server.clock.now(), [
    buildPunchRecord('in', `${day} ${inTime}`),
    buildPunchRecord('out', `${day} ${outTime}`),
  ]);
}

describe('the muster roll', () => {
  test('marks and totals a month', async () => {
    const { admin, employee, addHoliday, addApprovedRequest } =
      await createLeaveFixture(server);
    await recordWork(employee, '02-08', '09:25', '16:30');
    await sendPunchBatch(employee, server.clock.now(), [
      buildPunchRecord('in', '02-09 09:00'),
    ]);
    await addHoliday('2027-02-10');
    await addApprovedRequest('2027-02-11');
    const [row] = await fetchCsvRows(admin);
    assertCells(row, {
      '2027-02-08': 'P',
      '2027-02-09': 'MP',
      '2027-02-10': 'H',
      '2027-02-11': 'L',
      '2027-02-12': 'A',
      '2027-02-13': 'WO',
      'Present days': '1',
      'Missing punch days': '1',
      'Absent days': '16',
      'Leave days': '1',
      'Week-offs': '8',
      Holidays: '1',
      'Worked hours': '7.08',
      'Worked minutes': '425',
      'Late minutes': '15',
      'Early minutes': '30',
      'Flagged punches': '3',
    });
  });

  test('splits a day between half-day leave and presence', async () => {
    const { admin, employee, addApprovedRequest } =
      await createLeaveFixture(server);
    await addApprovedRequest('2027-02-08', { unit: 'half', half: 'first' });
    await recordWork(employee, '02-08', '13:05', '17:00');
    const [row] = await fetchCsvRows(admin);
    assertCells(row, {
      '2027-02-08': 'P+L4',
      'Present days': '0.5',
      'Leave days': '0.5',
      'Late minutes': '0',
    });
  });

  test('splits a day between hourly leave and absence', async () => {
    const { admin, addApprovedRequest } = await createLeaveFixture(server);
    await addApprovedRequest('2027-02-08', {
      unit: 'hourly',
      start_time: '10:00',
      hours: 2,
    });
    const [row] = await fetchCsvRows(admin);
    assertCells(row, {
      '2027-02-08': 'A+L2',
      'Absent days': '19.75',
      'Leave days': '0.25',
      'Leave hours: Casual': '2',
    });
  });

  test('counts two halves of different types as one day', async () => {
    const { admin, addType, addApprovedRequest } =
      await createLeaveFixture(server);
    await addApprovedRequest('2027-02-08', { unit: 'half', half: 'first' });
    await addApprovedRequest('2027-02-08', {
      unit: 'half',
      half: 'second',
      leave_type_id: await addType('Sick', 8),
    });
    const [row] = await fetchCsvRows(admin);
    assertCells(row, {
      '2027-02-08': 'L',
      'Leave days': '1',
      'Leave hours: Casual': '4',
      'Leave hours: Sick': '4',
    });
  });

  test("counts only the month's work days of a longer leave", async () => {
    const { admin, addApprovedRequest } = await createLeaveFixture(server);
    await addApprovedRequest('2027-02-26', { end_date: '2027-03-02' });
    assertCells((await fetchCsvRows(admin))[0], {
      'Leave days': '1',
      'Leave hours: Casual': '8',
    });
  });

  test('shows work on a day off', async () => {
    const { admin, employee } = await createLeaveFixture(server);
    await recordWork(employee, '02-13', '10:00', '12:00');
    assertCells((await fetchCsvRows(admin))[0], {
      '2027-02-13': 'P+WO',
      'Days off worked': '1',
    });
  });

  test("has a leaver's last month, and no later one", async () => {
    const company = await server.createCompany();
    await company.addEmployee({ left_on: '2027-02-02', active: false });
    const [row] = await fetchCsvRows(company.admin);
    assertCells(row, {
      Left: '2027-02-02',
      '2027-02-03': '',
      '2027-02-06': '',
      'Absent days': '2',
      'Week-offs': '0',
    });
    assert.deepEqual(
      await fetchCsvRows(
        company.admin,
        '/admin/exports/attendance?month=2027-03',
      ),
      [],
    );
  });

  test('lists each employee once across batches, by code', async () => {
    const company = await server.createCompany();
    const codes = Array.from({ length: 45 }, (_item, index) => `E${index + 1}`);
    await Promise.all(codes.map(code => company.addEmployee({ code })));
    assert.deepEqual(
      (await fetchXlsxRows(company.admin)).map(row => row.Code),
      codes,
    );
  });
});

describe('text', () => {
  async function createCompanyWithName(fullName: string) {
    const company = await server.createCompany();
    await company.addEmployee({ code: '007', full_name: fullName });
    return company.admin;
  }

  test('a CSV is UTF-8 with a byte order mark, and keeps leading zeros', async () => {
    const admin = await createCompanyWithName('परीक्षण कर्मचारी');
    assert.match(
      String(await requireSuccess(admin.get(ROLL_PATH))),
      /^\uFEFFCode,.*\r\n007,परीक्षण कर्मचारी,/,
    );
  });

  test('a CSV neutralises a formula', async () => {
    const admin = await createCompanyWithName('=SUM(1,2)');
    assertCells((await fetchCsvRows(admin))[0], { Name: "'=SUM(1,2)" });
  });

  test('a workbook stores text as text and totals as numbers', async () => {
    const admin = await createCompanyWithName('=SUM(1,2) <পরীক্ষা>');
    assertCells((await fetchXlsxRows(admin))[0], {
      Code: '007',
      Name: '=SUM(1,2) <পরীক্ষা>',
      'Absent days': 20,
    });
  });
});

describe('claims and advances', () => {
  function decideClaim(
    admin: TestClient,
    { id }: { id: string },
    status: string,
  ) {
    return requireSuccess(
      admin.patch(`/admin/expense-claims/${id}`, { status }),
    );
  }

  test('a claim is in the month of its approval, in the company time zone', async () => {
    const { admin, employee } = await createLeaveFixture(server);
    await decideClaim(admin, await submitTestClaim(employee), 'approved');
    assertCells((await fetchCsvRows(admin, CLAIMS_PATH))[0], {
      Date: '2027-01-20',
      Approved: '2027-03-01',
      Amount: '1250.50',
    });
    assert.deepEqual(
      await fetchCsvRows(admin, '/admin/exports/expense-claims?month=2027-02'),
      [],
    );
  });

  test('a workbook stores an amount as a number', async () => {
    const { admin, employee } = await createLeaveFixture(server);
    await decideClaim(
      admin,
      await submitTestClaim(employee, { amount: '1.125', currency: 'KWD' }),
      'approved',
    );
    assertCells((await fetchXlsxRows(admin, CLAIMS_PATH))[0], {
      Amount: 1.125,
      Currency: 'KWD',
    });
  });

  test('undecided claims and reversed approvals are left out', async () => {
    const { admin, employee } = await createLeaveFixture(server);
    await submitTestClaim(employee);
    const reversedClaim = await decideClaim(
      admin,
      await submitTestClaim(employee),
      'approved',
    );
    await decideClaim(admin, reversedClaim, 'rejected');
    assert.deepEqual(await fetchCsvRows(admin, CLAIMS_PATH), []);
  });

  test('an advance has the instalments that the app shows', async () => {
    const { admin, company, employee } = await createLeaveFixture(server);
    const { id, instalments } = await submitTestAdvance(company, employee);
    await requireSuccess(
      admin.patch(`/admin/advances/${id}`, { status: 'approved' }),
    );
    const [row] = await fetchCsvRows(
      admin,
      '/admin/exports/advances?month=2027-03',
    );
    assert.deepEqual(
      [1, 2, 3, 4].map(number => row?.[`Instalment ${number}`]),
      [...instalments, ''],
    );
  });
});

describe('a failure after the headings', () => {
  async function breakRowQuery(t: TestContext) {
    const { db } = server.context;
    await db.query('ALTER TABLE shifts RENAME TO hidden_shifts');
    t.after(() => db.query('ALTER TABLE hidden_shifts RENAME TO shifts'));
    t.mock.method(console, 'error', () => {});
  }

  for (const format of ['csv', 'xlsx']) {
    test(`fails the ${format} download`, async t => {
      const { company } = await createLeaveFixture(server);
      await breakRowQuery(t);
      const file = await fetch(`${server.url}${ROLL_PATH}&format=${format}`, {
        headers: { authorization: `Bearer ${company.adminKey}` },
      })
        .then(response => (response.ok ? response.arrayBuffer() : undefined))
        .catch(() => undefined);
      assert.equal(file, undefined);
    });

    test(`leaves no ${format} file`, async t => {
      const { company } = await createLeaveFixture(server);
      const cli = await createTestCli(server, company);
      await breakRowQuery(t);
      await cli.readError(
        'export',
        'attendance',
        `roll.${format}`,
        '--month',
        '2027-02',
      );
      assert.deepEqual(await readdir(cli.workingDirectory), []);
    });
  }
});

describe('exports by site', () => {
  const DUTIES_PATH = '/admin/exports/site-duties?month=2027-02';

  test('give duties and hours by site, and then by employee', async () => {
    const company = await server.createCompany();
    const { id, lat } = await addSite(company, 'Depot');
    const reliever = await company.addEmployee({ code: 'E2' });
    await sendShifts(company, reliever, {
      date: '2027-02-28',
      start_time: '16:00',
      end_time: '00:30',
      site_id: id,
    });
    await recordWork(
      await company.addEmployee({ code: 'E1' }),
      '02-08',
      '09:00',
      '17:00',
    );
    await recordWork(reliever, '02-08', '09:00', '17:00');
    await recordWork(reliever, '02-09', '09:00', '13:15');
    await sendPunchBatch(reliever, server.clock.now(), [
      buildPunchRecord('in', '02-28 16:00', { lat }),
      buildPunchRecord('out', '03-01 00:30', { lat }),
    ]);

    const rows = await fetchCsvRows(company.admin, DUTIES_PATH);

    assert.deepEqual(
      rows.map(row => [row.Site, row.Code, row.Duties, row['Worked hours']]),
      [
        ['Depot', 'E2', '1', '8.5'],
        ['Head Office', 'E1', '1', '8'],
        ['Head Office', 'E2', '2', '12.25'],
      ],
    );
  });

  for (const path of [ROLL_PATH, DUTIES_PATH]) {
    test(`keep last month's site after a move, in ${path}`, async () => {
      const company = await server.createCompany();
      const employee = await company.addEmployee();
      await recordWork(employee, '02-08', '09:00', '17:00');
      const site_id = (await addSite(company, 'Depot')).id;
      await requireSuccess(
        company.admin.patch(`/admin/employees/${employee.id}`, { site_id }),
      );

      assertCells((await fetchCsvRows(company.admin, path))[0], {
        Site: 'Head Office',
      });
    });
  }
});
