import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import type { TimesheetDay } from '@muster/domain/timesheets/schemas';
import Papa from 'papaparse';
import { assertError } from './support/assert-error';
import { submitTestAdvance, submitTestClaim } from './support/money-requests';
import { startTestServer } from './support/test-server';
import {
  createTimesheetFixture,
  type TimesheetFixture,
} from './support/test-timesheets';

const server = await startTestServer();
after(() => server.stop());

let fixture: TimesheetFixture;
beforeEach(async () => {
  server.clock.setTime('2027-03-02T12:00:00+05:30');
  fixture = await createTimesheetFixture(server);
});

async function assertDay(date: string, expected: Partial<TimesheetDay>) {
  const { days } = await fixture.getTimesheet(date.slice(0, 7));
  const day = days.find(candidate => candidate.date === date);
  assert.deepEqual(day, { ...day, ...expected });
}

async function readRoll() {
  const text = await fixture.downloadExport('attendance', '2027-02');
  return (
    Papa.parse<Record<string, string>>(text, { header: true }).data[0] ?? {}
  );
}

async function rosterHolidayDuty(date: string) {
  await fixture.addHoliday(date);
  await fixture.admin.put('/admin/shifts', {
    shifts: [
      {
        employee_id: fixture.employee.id,
        date,
        kind: 'work',
        works_on_holiday: true,
      },
    ],
  });
}

describe('a period that starts on the 26th', () => {
  beforeEach(async () => {
    await fixture.admin.patch('/admin/company', { pay_period_start_day: 26 });
    await fixture.addApprovedRequest('2027-02-02', {
      end_date: '2027-02-03',
      leave_type_id: fixture.unpaidTypeId,
    });
    await fixture.workWeekdays('01-26', '02-25', [
      '02-01',
      '02-02',
      '02-03',
      '02-04',
    ]);
    await fixture.addWork(['02-04'], '09:00', '12:00');
  });

  it('is named after the month in which it ends', async () => {
    const { from, to, days } = await fixture.getTimesheet('2027-02');
    assert.deepEqual([from, to, days.length], ['2027-01-26', '2027-02-25', 31]);
  });

  it('leaves an absence, unpaid leave and half of a short day unpaid', async () => {
    const { totals } = await fixture.getTimesheet('2027-02');
    assert.deepEqual([totals.paid_days, totals.unpaid_days], [27.5, 3.5]);
  });

  it('has the same dates and figures in the muster roll', async () => {
    const row = await readRoll();
    assert.deepEqual(
      [
        row['2027-01-26'],
        row['2027-02-26'],
        row['Paid days'],
        row['Unpaid days'],
      ],
      ['P', undefined, '27.5', '3.5'],
    );
  });

  for (const [kind, submitRequest] of Object.entries({
    'expense-claims': () => submitTestClaim(fixture.employee),
    advances: () => submitTestAdvance(fixture.company, fixture.employee),
  })) {
    it(`leaves ${kind} approved after its end to the next export`, async () => {
      server.clock.setTime('2027-02-27T12:00:00+05:30');
      const { id } = await submitRequest();
      await fixture.admin.patch(`/admin/${kind}/${id}`, { status: 'approved' });
      const isExported = async (month: string) =>
        (await fixture.downloadExport(kind, month)).includes(id);
      assert.deepEqual(
        [await isExported('2027-02'), await isExported('2027-03')],
        [false, true],
      );
    });
  }

  it('tells unpaid leave from paid in the muster roll', async () => {
    await fixture.addApprovedRequest('2027-02-01');
    const row = await readRoll();
    assert.deepEqual(
      [row['2027-02-01'], row['2027-02-02'], row['Unpaid leave days']],
      ['L', 'UL', '2'],
    );
  });
});

describe('a work day from 09:00', () => {
  for (const [outTime, paid_days, overtime_minutes] of [
    ['09:01', 0, 0],
    ['10:59', 0, 0],
    ['11:00', 0.5, 0],
    ['14:59', 0.5, 0],
    ['15:00', 1, 0],
    ['17:29', 1, 0],
    ['17:30', 1, 30],
    ['19:10', 1, 130],
  ] as const) {
    it(`to ${outTime} pays ${paid_days} and ${overtime_minutes} minutes of overtime`, async () => {
      await fixture.addWork(['02-08'], '09:00', outTime);
      await assertDay('2027-02-08', { paid_days, overtime_minutes });
    });
  }

  it('is unpaid without its "out"', async () => {
    await fixture.addPunch('in', '02-08 09:00');
    await assertDay('2027-02-08', { unpaid_days: 1, worked_minutes: 0 });
  });
});

describe('leave', () => {
  it('pays its half of a day whose other half is missed', async () => {
    await fixture.addApprovedRequest('2027-02-08', {
      unit: 'half',
      half: 'first',
    });
    await assertDay('2027-02-08', { paid_days: 0.5, unpaid_days: 0.5 });
  });

  it('costs an eighth for each unpaid hour', async () => {
    const leave_type_id = await fixture.addType(
      'Errand',
      { paid: false, limited: false },
      true,
    );
    await fixture.addApprovedRequest('2027-02-08', {
      leave_type_id,
      unit: 'hourly',
      start_time: '09:00',
      hours: 1,
    });
    await fixture.addWork(['02-08'], '10:00');
    await assertDay('2027-02-08', { paid_days: 0.875, overtime_minutes: 0 });
  });

  it('gives way to a full day of work', async () => {
    await fixture.addApprovedRequest('2027-02-08', {
      leave_type_id: fixture.unpaidTypeId,
    });
    await fixture.addWork(['02-08']);
    await assertDay('2027-02-08', { paid_days: 1, overtime_minutes: 0 });
  });
});

describe('work on a day off', () => {
  const expected = {
    paid_days: 1,
    overtime_minutes: 0,
    days_off_worked: 1,
    day_off_minutes: 600,
  };

  it('is counted apart from overtime', async () => {
    await fixture.addWork(['02-06'], '09:00', '19:00');
    await assertDay('2027-02-06', expected);
  });

  it('includes a rostered shift on a holiday', async () => {
    await rosterHolidayDuty('2027-02-08');
    await fixture.addWork(['02-08'], '09:00', '19:00');
    await assertDay('2027-02-08', expected);
  });

  it('is marked in the muster roll when it was rostered', async () => {
    await rosterHolidayDuty('2027-02-08');
    await fixture.addWork(['02-08']);
    assert.equal((await readRoll())['2027-02-08'], 'P+H');
  });
});

describe('a date is neither paid nor unpaid', () => {
  const expected = { paid_days: 0, unpaid_days: 0 };

  it('until its shift has ended', () => assertDay('2027-03-02', expected));

  it('after the last day of employment', async () => {
    await fixture.admin.patch(`/admin/employees/${fixture.employee.id}`, {
      left_on: '2027-02-05',
    });
    await assertDay('2027-02-06', expected);
  });

  it('before attendance_starts_on', async () => {
    await fixture.admin.patch('/admin/company', {
      attendance_starts_on: '2027-02-09',
    });
    await assertDay('2027-02-08', expected);
  });
});

it('refuses a half day that needs more work than a full one', async () => {
  assertError(
    await fixture.admin.patch('/admin/company', { half_day_pct: 80 }),
    422,
    'half_day_above_full_day',
  );
});

it('tells the staff of a change to the pay rules', async () => {
  await fixture.admin.patch('/admin/company', { full_day_pct: 90 });
  assert.deepEqual(await fixture.listNotifications(), ['timesheet revised']);
});

it('tells the staff of a new attendance_starts_on', async () => {
  await fixture.admin.patch('/admin/company', {
    attendance_starts_on: '2027-02-15',
  });
  assert.deepEqual(await fixture.listNotifications(), ['timesheet revised']);
});

describe('a confirmation', () => {
  const sendConfirmation = (body?: object) =>
    fixture.employee.post('/timesheets/2027-02/confirm', body);

  it('is shown to the admin', async () => {
    const { body } = await sendConfirmation();
    const { items } = (
      await fixture.admin.get('/admin/timesheets?month=2027-02')
    ).body;
    assert.ok(body.confirmed_at);
    assert.deepEqual(items, [body]);
  });

  it('is refused before the period has ended', async () => {
    assertError(
      await fixture.employee.post('/timesheets/2027-03/confirm'),
      409,
      'period_not_ended',
    );
  });

  it('lapses when the figures change', async () => {
    await sendConfirmation();
    await fixture.addWork(['02-08']);
    assert.equal((await fixture.getTimesheet('2027-02')).confirmed_at, null);
  });

  it('outlasts the closing', async () => {
    const { body } = await sendConfirmation();
    await fixture.closePeriod('2027-02');
    assert.equal(
      (await fixture.getTimesheet('2027-02')).confirmed_at,
      body.confirmed_at,
    );
  });

  it('is refused for figures that the employee has not seen', async () => {
    const { figures_digest } = await fixture.getTimesheet('2027-02');
    await fixture.addWork(['02-08']);
    assertError(
      await sendConfirmation({ figures_digest }),
      409,
      'timesheet_changed',
    );
  });
});
