import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { assertError } from './support/assert-error';
import { fetchDay } from './support/punches';
import { createTestCli } from './support/test-cli';
import { requireSuccess } from './support/test-client';
import { startTestServer } from './support/test-server';
import {
  createTimesheetFixture,
  type TimesheetFixture,
} from './support/test-timesheets';

const server = await startTestServer();
after(() => server.stop());

let fixture: TimesheetFixture;
beforeEach(async () => {
  server.clock.setTime('2027-04-02T12:00:00+05:30');
  fixture = await createTimesheetFixture(server);
});

async function listAdjustments(month: string) {
  const { adjustments } = await fixture.getTimesheet(month);
  return adjustments.map(({ date, paid_days, overtime_minutes }) => [
    date,
    paid_days,
    overtime_minutes,
  ]);
}

describe('closing', () => {
  it('is refused while the period runs', async () => {
    assertError(await fixture.sendClosing('2027-04'), 409, 'period_not_ended');
  });

  it('is refused while an earlier period since the first closing is open', async () => {
    await fixture.closePeriod('2027-01');
    assertError(
      await fixture.sendClosing('2027-03'),
      409,
      'period_out_of_order',
    );
  });

  it('is refused with the list of exceptions', async () => {
    await fixture.addPunch('in', '02-01 09:00');
    await fixture.sendDayRequest('02-03', '17:00');
    await fixture.addPendingRequest('2027-02-04');
    await fixture.addWork(['02-05'], '09:00', '21:01');
    await fixture.addWork(['02-08'], '09:00', '21:00');
    const { body } = await fixture.sendClosing('2027-02');
    const employee_id = fixture.employee.id;
    assert.deepEqual(body.error.details.exceptions, [
      { employee_id, date: '2027-02-01', kind: 'missing_punch' },
      { employee_id, date: '2027-02-03', kind: 'pending_regularization' },
      { employee_id, date: '2027-02-04', kind: 'pending_leave' },
      { employee_id, date: '2027-02-05', kind: 'long_day' },
    ]);
  });

  it('is refused for the work days of a pending cancellation', async () => {
    const { id } = await fixture.addApprovedRequest('2027-02-04', {
      end_date: '2027-02-08',
    });
    await fixture.employee.post(`/leave-requests/${id}/cancellations`, {
      start_date: '2027-02-05',
      end_date: '2027-02-06',
      reason: 'Back early',
    });
    const { body } = await fixture.sendClosing('2027-02');
    assert.deepEqual(body.error.details.exceptions, [
      {
        employee_id: fixture.employee.id,
        date: '2027-02-05',
        kind: 'pending_cancellation',
      },
    ]);
  });

  it('stores nothing when it is refused', async () => {
    await fixture.addPunch('in', '02-01 09:00');
    await fixture.sendClosing('2027-02');
    assert.equal((await fixture.getTimesheet('2027-02')).status, 'open');
  });

  it('gives the first answer when it is repeated', async () => {
    const [first, second] = await Promise.all([
      fixture.closePeriod('2027-02'),
      fixture.closePeriod('2027-02'),
    ]);
    assert.deepEqual(second, first);
  });

  it('refunds full-day leave that was worked', async () => {
    await fixture.addApprovedRequest('2027-02-08', { end_date: '2027-02-09' });
    await fixture.addWork(['02-08']);
    await fixture.closePeriod('2027-02');
    assert.equal((await fixture.getBalance()).used, 8);
  });

  it('refunds worked leave of a leaver who has no timesheet in the period', async () => {
    const { id } = await fixture.addPendingRequest('2027-02-08');
    await fixture.addWork(['02-08']);
    await fixture.closePeriod('2027-02');
    await requireSuccess(
      fixture.admin.patch(`/admin/leave-requests/${id}`, {
        status: 'approved',
      }),
    );
    await fixture.admin.patch(`/admin/employees/${fixture.employee.id}`, {
      left_on: '2027-02-28',
    });
    await fixture.closePeriod('2027-03');
    const { body } = await fixture.admin.get('/admin/leave-requests');
    assert.deepEqual(body.items[0].cancelled_dates, ['2027-02-08']);
  });

  it('leaves a night shift that is still running to an adjustment', async () => {
    server.clock.setTime('2027-04-30T22:00:00+05:30');
    await fixture.admin.put('/admin/shifts', {
      shifts: [
        {
          employee_id: fixture.employee.id,
          date: '2027-04-30',
          kind: 'work',
          start_time: '22:00',
          end_time: '06:00',
        },
      ],
    });
    await fixture.addPunch('in', '04-30 22:00');
    server.clock.setTime('2027-05-01T01:00:00+05:30');
    await fixture.closePeriod('2027-04');
    server.clock.setTime('2027-05-01T06:00:00+05:30');
    await fixture.addPunch('out', '05-01 06:00');
    assert.deepEqual(await listAdjustments('2027-05'), [['2027-04-30', 1, 0]]);
  });
});

describe('leave on a date whose roster never came', () => {
  beforeEach(() =>
    fixture.admin.patch(`/admin/employees/${fixture.employee.id}`, {
      rostered_only: true,
    }),
  );

  it('is an exception while it is pending', async () => {
    await fixture.addPendingRequest('2027-04-05');
    server.clock.setTime('2027-05-01T12:00:00+05:30');
    assert.deepEqual((await fixture.getTimesheet('2027-04')).exceptions, [
      { date: '2027-04-05', kind: 'pending_leave' },
    ]);
  });

  it('is refunded by the closing if the day was worked', async () => {
    await fixture.addApprovedRequest('2027-04-05', { end_date: '2027-04-06' });
    server.clock.setTime('2027-05-01T12:00:00+05:30');
    await fixture.addWork(['04-05']);
    await fixture.closePeriod('2027-04');
    assert.equal((await fixture.getBalance()).used, 8);
  });
});

describe('a correction of a closed February', () => {
  const ADJUSTMENT = ['2027-02-08', 1, 60];
  const readFebruary = () =>
    Promise.all([
      fixture.getTimesheet('2027-02'),
      fixture.downloadExport('timesheets', '2027-02'),
      fixture.downloadExport('attendance', '2027-02'),
    ]);

  beforeEach(() => fixture.closePeriod('2027-02'));

  it('changes neither its timesheet nor its exports', async () => {
    const expected = await readFebruary();
    await fixture.regularizeDay('02-08', '18:00');
    await fixture.addType('Sick', 8);
    await fixture.admin.patch(`/admin/employees/${fixture.employee.id}`, {
      full_name: 'New Name',
    });
    await fixture.admin.patch('/admin/company', { pay_period_start_day: 26 });
    assert.deepEqual(await readFebruary(), expected);
  });

  it('adjusts March, and April by nothing', async () => {
    await fixture.regularizeDay('02-08', '18:00');
    assert.deepEqual(
      [await listAdjustments('2027-03'), await listAdjustments('2027-04')],
      [[ADJUSTMENT], []],
    );
  });

  it('adjusts each date once on both sides of the last closed week', async () => {
    await fixture.addWork(['02-19', '02-20', '02-21', '02-22']);
    const { adjustments } = await fixture.getTimesheet('2027-03');
    assert.deepEqual(
      adjustments.map(({ date, worked_minutes }) => [date, worked_minutes]),
      [
        ['2027-02-19', 480],
        ['2027-02-20', 480],
        ['2027-02-21', 480],
        ['2027-02-22', 480],
      ],
    );
  });

  it('stays in March once that is closed', async () => {
    await fixture.regularizeDay('02-08', '18:00');
    await fixture.closePeriod('2027-03');
    assert.deepEqual(
      [await listAdjustments('2027-03'), await listAdjustments('2027-04')],
      [[ADJUSTMENT], []],
    );
  });

  it('stays in March when that is reopened', async () => {
    await fixture.regularizeDay('02-08', '18:00');
    await fixture.closePeriod('2027-03');
    await requireSuccess(fixture.sendReopening('2027-03'));
    assert.deepEqual(await listAdjustments('2027-03'), [ADJUSTMENT]);
  });

  it("is judged by February's own rules", async () => {
    await fixture.admin.patch('/admin/company', { overtime_after_min: 120 });
    await fixture.regularizeDay('02-08', '18:00');
    assert.deepEqual(await listAdjustments('2027-03'), [ADJUSTMENT]);
  });

  it('refunds, when March closes, leave that it shows was worked', async () => {
    await fixture.addApprovedRequest('2027-02-08', { end_date: '2027-02-09' });
    await fixture.regularizeDay('02-08', '17:00');
    await fixture.closePeriod('2027-03');
    assert.equal((await fixture.getBalance()).used, 8);
  });

  it('is an exception in March while it is pending and alters the pay', async () => {
    await fixture.addWork(['02-08']);
    await fixture.addPunch('in', '02-08 17:01');
    const { punches } = await fetchDay(fixture.employee, '2027-02-08');
    await fixture.employee.post('/regularizations', {
      date: '2027-02-08',
      replaces_punch_id: punches[2]?.id,
      proposed_time: null,
      reason: 'Tapped twice',
    });
    assert.deepEqual((await fixture.getTimesheet('2027-03')).exceptions, [
      { date: '2027-02-08', kind: 'pending_regularization' },
    ]);
  });

  it('reaches the export of someone who has since left', async () => {
    await fixture.regularizeDay('02-08', '18:00');
    await fixture.admin.patch(`/admin/employees/${fixture.employee.id}`, {
      left_on: '2027-02-08',
    });
    assert.match(
      await fixture.downloadExport('timesheets', '2027-03'),
      /Test Employee.*2027-02-08/,
    );
  });
});

it('reopens only the latest closed period', async () => {
  await fixture.closePeriod('2027-02');
  await fixture.closePeriod('2027-03');
  assertError(
    await fixture.sendReopening('2027-02'),
    409,
    'period_not_latest_closed',
  );
});

describe('the command line', () => {
  it('lists the exceptions', async () => {
    const cli = await createTestCli(server, fixture.company);
    await fixture.addPunch('in', '02-01 09:00');
    assert.match(
      await cli.readText('period', 'exceptions', '2027-02'),
      /Test Employee.*2027-02-01.*missing_punch/,
    );
  });

  it('names the option that closes in spite of them', async () => {
    const cli = await createTestCli(server, fixture.company);
    await fixture.addPunch('in', '02-01 09:00');
    assert.match(
      await cli.readError('period', 'close', '2027-02'),
      /--accept-exceptions/,
    );
  });

  it('closes and reopens a period', async () => {
    const cli = await createTestCli(server, fixture.company);
    const closed = await cli.readJson('period', 'close', '2027-02');
    const reopened = await cli.readJson(
      'period',
      'reopen',
      '2027-02',
      '--reason',
      'Too early',
    );
    assert.deepEqual([closed.status, reopened.status], ['closed', 'open']);
  });
});
