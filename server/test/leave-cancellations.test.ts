import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import type { RosterDay } from '@muster/domain/schedule/schemas';
import { runWrite } from '../src/core/writes/run-write';
import { cancelLeaveDates } from '../src/features/leave/cancelled-dates';
import { assertError } from './support/assert-error';
import { requireSuccess } from './support/test-client';
import { createLeaveFixture } from './support/test-leave';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
after(server.stop);

const MIDWEEK = {
  start_date: '2027-03-10',
  end_date: '2027-03-11',
  reason: 'Fell ill',
};

/** Approved leave from 8 to 12 March. */
async function createApprovedWeek() {
  const leave = await createLeaveFixture(server);
  const { id } = await leave.addApprovedRequest('2027-03-08', {
    end_date: '2027-03-12',
  });
  const path = `/leave-requests/${id}/cancellations`;
  return {
    ...leave,
    id,
    askToCancel: (fields?: object) =>
      leave.employee.post(path, { ...MIDWEEK, ...fields }),
    cancelAsAdmin: (fields?: object) =>
      leave.admin.post(`/admin${path}`, { ...MIDWEEK, ...fields }),
    decideCancellation: (cancellationId: string, status: string) =>
      leave.admin.patch(`/admin/leave-cancellations/${cancellationId}`, {
        status,
      }),
    async countInboxItems(): Promise<number> {
      const { body } = await leave.admin.get('/admin/inbox?kind=cancellation');
      return body.items.length;
    },
  };
}

test('two cancelled days of five are refunded, and can be taken as sick leave', async () => {
  const leave = await createApprovedWeek();
  const { id } = await requireSuccess(leave.askToCancel());
  await requireSuccess(leave.decideCancellation(id, 'approved'));
  const sick = await leave.addApprovedRequest(MIDWEEK.start_date, {
    end_date: MIDWEEK.end_date,
    leave_type_id: await leave.addType('Sick', 56),
  });
  assert.deepEqual([(await leave.getBalance()).used, sick.hours], [24, 16]);
});

test('a pending cancellation waits in the inbox, and refunds nothing', async () => {
  const leave = await createApprovedWeek();
  await requireSuccess(leave.askToCancel());
  assert.equal(await leave.countInboxItems(), 1);
  assert.equal((await leave.getBalance()).used, 40);
});

test('cancelled dates have no leave in the roster or in attendance', async () => {
  const leave = await createApprovedWeek();
  await leave.cancelAsAdmin();
  const query = '?from=2027-03-08&to=2027-03-12';
  const { items } = (await leave.employee.get(`/roster${query}`)).body;
  const { days } = (await leave.employee.get(`/attendance${query}`)).body;
  for (const list of [items, days]) {
    assert.deepEqual(
      list.map((day: RosterDay) => day.leave.length),
      [1, 1, 0, 0, 1],
    );
  }
});

for (const [status, event] of [
  ['approved', 'shortened'],
  ['rejected', 'cancellation_rejected'],
] as const) {
  test(`the employee is told once that a cancellation is ${status}`, async () => {
    const leave = await createApprovedWeek();
    await leave.decideCancellation((await leave.askToCancel()).body.id, status);
    assert.deepEqual(await leave.listNotifications(), [
      `leave_request ${event}`,
      'leave_request approved',
    ]);
  });
}

test('an admin cancels the whole leave at once, and the employee is told', async () => {
  const leave = await createApprovedWeek();
  await leave.cancelAsAdmin({
    start_date: '2027-03-08',
    end_date: '2027-03-12',
  });
  assert.equal((await leave.getBalance()).used, 0);
  assert.equal((await leave.listNotifications())[0], 'leave_request cancelled');
});

test('a repeated id stores one cancellation', async () => {
  const leave = await createApprovedWeek();
  const first = await requireSuccess(leave.askToCancel());
  assert.deepEqual((await leave.askToCancel({ id: first.id })).body, first);
});

test('a date is never refunded twice', async () => {
  const leave = await createApprovedWeek();
  await Promise.all([
    leave.cancelAsAdmin(),
    leave.cancelAsAdmin({ end_date: '2027-03-12' }),
  ]);
  assertError(await leave.cancelAsAdmin(), 422, 'leave_already_cancelled');
  assert.equal((await leave.getBalance()).used, 16);
});

test('a recount keeps cancelled dates refunded', async () => {
  const leave = await createApprovedWeek();
  await leave.cancelAsAdmin();
  await leave.addHoliday('2027-03-08');
  assert.equal((await leave.getBalance()).used, 16);
});

test('dates outside the leave are refused', async () => {
  const leave = await createApprovedWeek();
  assertError(
    await leave.askToCancel({ end_date: '2027-03-13' }),
    422,
    'leave_cancellation_outside',
  );
});

test('a date can be asked for again only after a withdrawal', async () => {
  const leave = await createApprovedWeek();
  const { id } = await requireSuccess(leave.askToCancel());
  assertError(await leave.askToCancel(), 422, 'leave_cancellation_pending');
  await leave.employee.post(`/leave-cancellations/${id}/withdraw`);
  assert.equal((await leave.askToCancel()).status, 201);
});

test('rejected leave cannot be cancelled', async () => {
  const leave = await createApprovedWeek();
  await leave.sendDecision(leave.id, 'rejected');
  assertError(await leave.askToCancel(), 422, 'leave_not_approved');
});

test('a cancellation leaves the inbox when its leave is rejected', async () => {
  const leave = await createApprovedWeek();
  await requireSuccess(leave.askToCancel());
  await leave.sendDecision(leave.id, 'rejected');
  assert.equal(await leave.countInboxItems(), 0);
});

test('a cancellation leaves the inbox when an admin cancels its dates', async () => {
  const leave = await createApprovedWeek();
  await requireSuccess(leave.askToCancel());
  await leave.cancelAsAdmin();
  assert.equal(await leave.countInboxItems(), 0);
});

test('dates cancelled in bulk notify once for each request', async () => {
  const leave = await createApprovedWeek();
  const dates = ['2027-03-08', '2027-03-12'].map(date => ({
    employeeId: leave.employee.id,
    requestId: leave.id,
    date,
  }));
  await runWrite(server.context, leave.company.adminActor, write =>
    cancelLeaveDates(write, dates, 'Worked in full'),
  );
  assert.equal((await leave.getBalance()).used, 24);
  assert.deepEqual(await leave.listNotifications(), [
    'leave_request shortened',
    'leave_request approved',
  ]);
});
