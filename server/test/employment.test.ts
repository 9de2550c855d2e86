import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import type { Attendance } from '@muster/domain/attendance/schemas';
import type { Change } from '@muster/domain/changes/schemas';
import type { OpenItem } from '@muster/domain/employees/open-items';
import { listAudienceDevices } from '../src/core/push/queries';
import { createCompany } from '../src/features/company/service';
import { assertError } from './support/assert-error';
import { submitTestAdvance, submitTestClaim } from './support/money-requests';
import { publishTestPayslip } from './support/payslips';
import { buildPunchRecord, fetchDay, sendPunchBatch } from './support/punches';
import { createTestCli } from './support/test-cli';
import { requireSuccess, type TestClient } from './support/test-client';
import type { TestCompany, TestEmployee } from './support/test-company';
import { createLeaveFixture } from './support/test-leave';
import { startTestServer } from './support/test-server';
import { openTestSocket } from './support/test-socket';
import { waitUntil } from './support/wait-until';

const server = await startTestServer();
after(() => server.stop());

let company: TestCompany;
let employee: TestEmployee;

beforeEach(async () => {
  server.clock.setTime('2027-02-08T12:00:00+05:30');
  company = await server.createCompany();
  employee = await company.addEmployee({ code: 'E1' });
});

function patchEmployee(patch: object) {
  return requireSuccess(
    company.admin.patch(`/admin/employees/${employee.id}`, patch),
  );
}

function patchCompany(patch: object) {
  return requireSuccess(company.admin.patch('/admin/company', patch));
}

async function fetchAttendance(
  from: string,
  to: string,
  admin: TestClient = company.admin,
): Promise<Attendance | undefined> {
  const { items } = await requireSuccess(
    admin.get(`/admin/attendance?from=${from}&to=${to}`),
  );
  return items[0];
}

function recordWork(inTime: string, outTime: string) {
  return sendPunchBatch(employee, server.clock.now(), [
    buildPunchRecord('in', inTime),
    buildPunchRecord('out', outTime),
  ]);
}

function publishAnnouncement(siteIds?: string[]) {
  return requireSuccess(
    company.admin.post('/admin/announcements', {
      title: 'Staff only',
      body: 'New gate code',
      site_ids: siteIds,
    }),
  );
}

function importEmployees(...lines: string[]) {
  return requireSuccess(
    company.admin.upload('/admin/imports/employees', lines.join('\n')),
  );
}

describe('someone who left on 30 June and is back on 1 February', () => {
  const rehire = () => patchEmployee({ active: true, joined_on: '2027-02-01' });
  beforeEach(() => patchEmployee({ left_on: '2026-06-30', active: false }));

  it('is absent on no day in between', async () => {
    await rehire();
    const attendance = await fetchAttendance('2026-06-30', '2027-02-01');
    assert.deepEqual(
      attendance?.days
        .filter(day => day.status === 'absent')
        .map(day => day.date),
      ['2026-06-30', '2027-02-01'],
    );
  });

  it('has the same June as before', async () => {
    const june = await fetchAttendance('2026-06-01', '2026-06-30');
    await rehire();
    assert.equal(june?.totals.absent_days, 22);
    assert.deepEqual(await fetchAttendance('2026-06-01', '2026-06-30'), june);
  });

  it("has the same row in June's export as before", async () => {
    const fetchExport = async () =>
      String(
        await requireSuccess(
          company.admin.get('/admin/exports/attendance?month=2026-06'),
        ),
      );
    const expected = await fetchExport();
    await rehire();
    assert.match(expected, /2026-01-01,2026-06-30/);
    assert.equal(await fetchExport(), expected);
  });

  it('is not listed for a month in between', async () => {
    await rehire();
    assert.equal(await fetchAttendance('2026-09-01', '2026-09-30'), undefined);
  });

  it('is rehired from the command line', async () => {
    const cli = await createTestCli(server, company);
    const { joined_on, earlier_periods } = await cli.readJson(
      ...'employee reactivate E1 --joined-on 2027-02-01'.split(' '),
    );
    assert.deepEqual(
      [joined_on, earlier_periods],
      ['2027-02-01', [{ joined_on: '2026-01-01', left_on: '2026-06-30' }]],
    );
  });

  it('is rehired once by a sheet that is imported twice', async () => {
    const sheet = ['code,joined_on,active', 'E1,2027-02-01,yes'];
    const { notices } = await importEmployees(...sheet);
    assert.match(notices[0].message, /rehired from 2027-02-01/);
    assert.equal((await importEmployees(...sheet)).unchanged, 1);
  });
});

describe('someone who left on 31 October', () => {
  beforeEach(() => patchEmployee({ left_on: '2026-10-31' }));

  it('is told of the date', async () => {
    const { items } = await requireSuccess(employee.get('/notifications'));
    assert.deepEqual(
      [items[0].entity, items[0].event],
      ['employee', 'revised'],
    );
  });

  it("has January's punches refused", async () => {
    assert.deepEqual(await recordWork('01-11 09:00', '01-11 17:00'), [
      'outside_employment',
      'outside_employment',
    ]);
  });

  it('sees no announcement on Home', async () => {
    await publishAnnouncement();
    const { latest_announcement, unread } = await requireSuccess(
      employee.get('/home'),
    );
    assert.deepEqual([latest_announcement, unread.announcements], [null, 0]);
  });

  it('finds no announcement among the changes', async () => {
    await publishAnnouncement();
    await publishAnnouncement([company.site.id]);
    const { items } = await requireSuccess(employee.get('/changes'));
    assert.ok(
      items.every((change: Change) => change.entity !== 'announcement'),
    );
  });

  it('hears of no announcement on the socket', async () => {
    const leaver = await company.addEmployee({ left_on: '2026-10-31' });
    const stream = await openTestSocket(server.url, leaver.getAccessToken());
    const { id } = await publishAnnouncement();
    const ticket = await requireSuccess(
      leaver.post('/tickets', {
        subject: 'Last pay',
        category: 'payroll',
        message: 'When?',
      }),
    );
    await waitUntil(() =>
      stream.changes.some(change => change.id === ticket.id),
    );
    assert.ok(stream.changes.every(change => change.id !== id));
  });

  it('is pushed no announcement', async () => {
    const colleague = await company.addEmployee();
    for (const client of [employee, colleague]) {
      await requireSuccess(
        client.put('/device-tokens', { token: client.id, platform: 'android' }),
      );
    }
    const { id } = await publishAnnouncement();
    assert.deepEqual(await listAudienceDevices(server.context.db, id), [
      { token: colleague.id, platform: 'android' },
    ]);
  });

  it('is not among those to invite', async () => {
    assert.deepEqual(
      (await company.admin.get('/admin/invitations')).body.items,
      [],
    );
  });

  it('cannot be invited by name', async () => {
    assertError(
      await company.admin.post('/admin/invitations', {
        employee_ids: [employee.id],
      }),
      422,
      'not_invitable',
    );
  });

  it('is not rehired by an old sheet that says "active"', async () => {
    const report = await importEmployees(
      'code,joined_on,active',
      'E1,2026-01-01,yes',
    );
    assert.equal(report.unchanged, 1);
  });

  it('can sign in on the 180th day', async () => {
    server.clock.setTime('2027-04-29T23:50:00+05:30');
    const { email } = employee;
    const code = await server.requestCode(email);
    assert.equal(
      (await server.anonymous.post('/auth/verify', { email, code })).status,
      200,
    );
  });

  describe('on the 181st day', () => {
    beforeEach(() => server.clock.setTime('2027-04-30T00:00:00+05:30'));

    it('has their access token refused', async () => {
      assert.equal((await employee.get('/payslips')).status, 401);
    });

    it('has their refresh token refused', async () => {
      const body = {
        refresh_token: (await company.addEmployee({ left_on: '2026-10-31' }))
          .refreshToken,
      };
      assert.equal(
        (await server.anonymous.post('/auth/refresh', body)).status,
        401,
      );
    });

    it('is mailed no code', async () => {
      assert.equal(await server.requestCode(employee.email), undefined);
    });
  });
});

describe('setting a last day', () => {
  it('still accepts what the phone recorded until then, through a night shift', async () => {
    await patchEmployee({ left_on: '2027-02-05' });
    assert.deepEqual(await recordWork('02-05 16:00', '02-06 01:00'), [
      'accepted',
      'accepted',
    ]);
  });

  it('makes an open socket reconnect', async () => {
    const stream = await openTestSocket(server.url, employee.getAccessToken());
    await patchEmployee({ left_on: '2027-02-05' });
    await waitUntil(() => stream.closeCode);
    assert.equal((await employee.get('/me')).status, 200);
  });

  it('counts approved leave after it as 0 hours', async () => {
    const fixture = await createLeaveFixture(server);
    const { id, employee_id } = await fixture.addApprovedRequest('2027-02-15', {
      end_date: '2027-02-19',
    });
    await fixture.admin.patch(`/admin/employees/${employee_id}`, {
      left_on: '2027-02-12',
    });
    assert.equal(
      (await fixture.employee.get(`/leave-requests/${id}`)).body.hours,
      0,
    );
  });

  it('lists the unpaid claim and the advance that is paid out', async () => {
    const claim = await submitTestClaim(employee);
    const advance = await submitTestAdvance(company, employee);
    await company.admin.patch(`/admin/expense-claims/${claim.id}`, {
      status: 'approved',
    });
    for (const status of ['approved', 'disbursed']) {
      await company.admin.patch(`/admin/advances/${advance.id}`, { status });
    }
    const { open_items } = await patchEmployee({ left_on: '2027-02-12' });
    assert.deepEqual(
      open_items.map(({ id, status, amount }: OpenItem) => [
        id,
        status,
        amount,
      ]),
      [
        [advance.id, 'disbursed', advance.amount],
        [claim.id, 'approved', claim.amount],
      ],
    );
  });

  async function listOpenAmounts() {
    const { open_items } = await patchEmployee({ left_on: '2027-12-31' });
    return open_items.map((item: OpenItem) => item.amount);
  }

  it('lists the approved part of a claim', async () => {
    const { id } = await submitTestClaim(employee);
    await company.admin.patch(`/admin/expense-claims/${id}`, {
      status: 'approved',
      approved_amount: '1000.00',
    });
    assert.deepEqual(await listOpenAmounts(), ['1000.00']);
  });

  for (const [name, months, expectedAmounts] of [
    ['lists what is outstanding on an advance', ['2027-03'], ['6666.67']],
    [
      'omits an advance that is recovered',
      ['2027-03', '2027-04', '2027-05'],
      [],
    ],
  ] as const) {
    it(name, async () => {
      const { id } = await submitTestAdvance(company, employee);
      for (const status of ['approved', 'disbursed']) {
        await company.admin.patch(`/admin/advances/${id}`, { status });
      }
      server.clock.setTime('2027-06-01T12:00:00+05:30');
      for (const month of months) {
        await publishTestPayslip(company, employee, { month });
      }
      assert.deepEqual(await listOpenAmounts(), expectedAmounts);
    });
  }

  it('prints what is open on the command line', async () => {
    await submitTestClaim(employee);
    const cli = await createTestCli(server, company);
    assert.match(
      await cli.readText('employee', 'deactivate', 'E1'),
      /Still open: submitted claim of .*1,250\.50/,
    );
  });

  it("notes what is open in an import's report", async () => {
    await submitTestClaim(employee);
    const { notices } = await importEmployees('code,left_on', 'E1,2027-02-12');
    assert.match(notices[0].message, /Still open: submitted claim/);
  });
});

describe('attendance_starts_on', () => {
  it('is the day of creation, before which staff of 2024 are not absent', async () => {
    server.clock.setTime('2026-10-24T10:00:00+05:30');
    const { admin_key } = await createCompany(server.context, 'test', {
      name: 'New Company',
      timezone: 'Asia/Kolkata',
      currency: 'INR',
      attendance_mode: 'location',
    });
    const admin = server.createClient(admin_key);
    await admin.post('/admin/employees', {
      code: 'E1',
      joined_on: '2024-03-01',
    });
    server.clock.setTime('2026-10-27T10:00:00+05:30');

    const attendance = await fetchAttendance('2026-10-01', '2026-10-31', admin);
    assert.deepEqual(
      attendance?.days
        .filter(day => day.status === 'absent')
        .map(day => day.date),
      ['2026-10-26'],
    );
  });

  it('lets earlier punches count', async () => {
    await patchCompany({ attendance_starts_on: '2027-02-08' });
    await recordWork('02-05 09:00', '02-05 17:00');
    assert.equal((await fetchDay(employee, '2027-02-05')).worked_minutes, 480);
  });
});

describe('a change from Kolkata to Dubai in February', () => {
  const changeZone = () => patchCompany({ timezone: 'Asia/Dubai' });

  it('applies to all time while nobody has punched', async () => {
    await changeZone();
    assert.equal(
      (await fetchDay(employee, '2027-01-11')).plan.timezone,
      'Asia/Dubai',
    );
  });

  describe('after punches in January', () => {
    beforeEach(() => recordWork('01-11 09:00', '01-11 17:00'));

    async function assertUnchanged(readValue: () => Promise<unknown>) {
      const expected = await readValue();
      await changeZone();
      server.clock.setTime('2027-02-10T12:00:00+04:00');
      assert.deepEqual(await readValue(), expected);
    }

    it('leaves January unchanged', () =>
      assertUnchanged(() => fetchAttendance('2027-01-01', '2027-01-31')));

    it("leaves January's export unchanged", () =>
      assertUnchanged(() =>
        requireSuccess(
          company.admin.get('/admin/exports/attendance?month=2027-01'),
        ),
      ));

    it('keeps a claim that was approved just after midnight in its month', async () => {
      server.clock.setTime('2027-02-01T00:30:00+05:30');
      const { id } = await submitTestClaim(employee);
      await requireSuccess(
        company.admin.patch(`/admin/expense-claims/${id}`, {
          status: 'approved',
        }),
      );
      server.clock.setTime('2027-02-08T12:00:00+05:30');
      await assertUnchanged(() =>
        requireSuccess(
          company.admin.get('/admin/exports/expense-claims?month=2027-02'),
        ),
      );
    });

    it('lists a punch from just after midnight under its date', async () => {
      await recordWork('01-13 00:30', '01-13 08:00');
      await assertUnchanged(() =>
        requireSuccess(
          company.admin.get('/admin/punches?from=2027-01-13&to=2027-01-13'),
        ),
      );
    });

    it("judges tomorrow by Dubai's clock", async () => {
      await changeZone();
      server.clock.setTime('2027-02-09T18:00:00+04:00');
      await recordWork('02-09 10:30', '02-09 18:30');
      const day = await fetchDay(employee, '2027-02-09');
      assert.deepEqual(
        [day.worked_minutes, day.late_minutes, day.early_minutes],
        [480, 0, 0],
      );
    });
  });
});
