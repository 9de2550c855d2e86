import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import type { NewShift } from '@muster/domain/schedule/schemas';
import { runTransaction } from '../src/core/db/transaction';
import { saveHolidays } from '../src/features/schedule/holiday-service';
import { runWrite } from '../src/core/writes/run-write';
import { requireSuccess } from './support/test-client';
import { createLeaveFixture, type LeaveFixture } from './support/test-leave';
import { startTestServer } from './support/test-server';
import { waitUntil } from './support/wait-until';

const server = await startTestServer();
after(server.stop);

const MONDAY = '2027-04-05';
const TUESDAY = '2027-04-06';
const TWO_HOURS = { unit: 'hourly', start_time: '10:00', hours: 2 } as const;

function putShift(
  { admin, employee }: LeaveFixture,
  shift: Omit<NewShift, 'employee_id'>,
) {
  const shifts = [{ employee_id: employee.id, ...shift }];
  return requireSuccess(admin.put('/admin/shifts', { shifts }));
}

function waitForBlockedConnections(expectedCount: number) {
  return waitUntil(async () => {
    const { rowCount } = await server.context.db.query(`
      SELECT FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock'`);
    return rowCount === expectedCount;
  });
}

test('a new holiday lowers the used hours of an approved request', async () => {
  const leave = await createLeaveFixture(server);
  await leave.addApprovedRequest(MONDAY, { end_date: TUESDAY });
  assert.equal((await leave.getBalance()).used, 16);
  await leave.addHoliday(TUESDAY);
  assert.equal((await leave.getBalance()).used, 8);
});

test('removing a holiday charges its date, even below zero', async () => {
  const leave = await createLeaveFixture(server, 8);
  const holiday = await leave.addHoliday(TUESDAY);
  await leave.addApprovedRequest(MONDAY, { end_date: TUESDAY });
  await leave.admin.delete(`/admin/holidays/${holiday.id}`);
  assert.equal((await leave.getBalance()).remaining, -8);
});

test('the employee is told when a recount changes the hours', async () => {
  const leave = await createLeaveFixture(server);
  await leave.addPendingRequest(MONDAY, { end_date: TUESDAY });
  await leave.addHoliday(TUESDAY);
  assert.deepEqual(await leave.listNotifications(), [
    'leave_request recounted',
  ]);
});

test('a rostered week-off recounts a pending request', async () => {
  const leave = await createLeaveFixture(server);
  await leave.addPendingRequest(MONDAY, { end_date: TUESDAY });
  await putShift(leave, { date: MONDAY, kind: 'week_off' });
  const [request] = await leave.listRequests();
  assert.equal(request?.hours, 8);
});

test('a change of the usual week recounts future dates only', async () => {
  const leave = await createLeaveFixture(server);
  await leave.addPendingRequest('2027-02-05', { end_date: '2027-02-13' });
  assert.equal((await leave.getBalance()).pending, 48);
  server.clock.setTime('2027-02-09T09:00:00+05:30');
  await leave.admin.patch('/admin/company', { week_offs: ['sun'] });
  assert.equal((await leave.getBalance()).pending, 56);
});

test('hourly leave regains its hours when a holiday is removed', async () => {
  const leave = await createLeaveFixture(server);
  await leave.addApprovedRequest(MONDAY, TWO_HOURS);
  const holiday = await leave.addHoliday(MONDAY);
  assert.equal((await leave.getBalance()).used, 0);
  await leave.admin.delete(`/admin/holidays/${holiday.id}`);
  assert.equal((await leave.getBalance()).used, 2);
});

test('hourly leave is refunded when the shift moves away from it', async () => {
  const leave = await createLeaveFixture(server);
  await leave.addApprovedRequest(MONDAY, TWO_HOURS);
  await putShift(leave, {
    date: MONDAY,
    kind: 'work',
    start_time: '14:00',
    end_time: '22:00',
  });
  assert.equal((await leave.getBalance()).used, 0);
});

/** Books 09:00–13:00, then `half` and one other hour of a late shift, which returns to 09:00–17:00. */
async function createCollidingLeave(half: 'first' | 'second') {
  const leave = await createLeaveFixture(server);
  const shift = { date: MONDAY, kind: 'work' } as const;
  await leave.addApprovedRequest(MONDAY, {
    unit: 'hourly',
    start_time: '09:00',
    hours: 4,
  });
  await putShift(leave, { ...shift, start_time: '14:00', end_time: '18:00' });
  const halfDay = await leave.addApprovedRequest(MONDAY, {
    unit: 'half',
    half,
  });
  await leave.addApprovedRequest(MONDAY, {
    unit: 'hourly',
    start_time: half === 'first' ? '16:00' : '14:00',
    hours: 1,
  });
  await putShift(leave, { ...shift, start_time: '09:00', end_time: '17:00' });
  return { ...leave, halfDay };
}

test('a change of roster never charges a date more than 8 hours', async () => {
  const leave = await createCollidingLeave('second');
  assert.equal((await leave.getBalance()).used, 8);
});

test('hourly leave costs nothing while a half day covers it', async () => {
  const leave = await createCollidingLeave('first');
  assert.equal((await leave.getBalance()).used, 5);
});

test('covered hourly leave is charged again when the half day is rejected', async () => {
  const leave = await createCollidingLeave('first');
  await requireSuccess(leave.sendDecision(leave.halfDay.id, 'rejected'));
  assert.equal((await leave.getBalance()).used, 5);
});

test('covered hourly leave is charged again when the half day is cancelled', async () => {
  const leave = await createCollidingLeave('first');
  await requireSuccess(
    leave.admin.post(
      `/admin/leave-requests/${leave.halfDay.id}/cancellations`,
      {
        start_date: MONDAY,
        end_date: MONDAY,
        reason: 'Not needed',
      },
    ),
  );
  assert.equal((await leave.getBalance()).used, 5);
});

test('leave after a new last day of employment counts 0 hours', async () => {
  const leave = await createLeaveFixture(server);
  await leave.addApprovedRequest('2027-02-15', { end_date: '2027-02-19' });
  const path = `/admin/employees/${leave.employee.id}`;
  await leave.admin.patch(path, { left_on: '2027-02-12' });
  assert.equal((await leave.getBalance()).used, 0);
  await leave.admin.patch(path, { left_on: null });
  assert.equal((await leave.getBalance()).used, 40);
});

test('a withdrawn request keeps its count', async () => {
  const leave = await createLeaveFixture(server);
  const { id } = await leave.addPendingRequest(MONDAY);
  await leave.sendWithdrawal(id);
  await leave.addHoliday(MONDAY);
  const [request] = await leave.listRequests();
  assert.equal(request?.hours, 8);
});

test('only a request whose count changes is recorded as recounted', async () => {
  const leave = await createLeaveFixture(server);
  await leave.addPendingRequest(MONDAY);
  const { id } = await leave.addPendingRequest(TUESDAY);
  await leave.admin.patch('/admin/company', { week_offs: ['tue'] });
  const { rows } = await server.context.db.query(
    `SELECT record_id FROM audit_entries WHERE action = 'recount' AND company_id = $1`,
    [leave.company.id],
  );
  assert.deepEqual(rows, [{ record_id: id }]);
});

test('a request sent while a holiday is being stored skips that holiday', async () => {
  const leave = await createLeaveFixture(server);
  const requests = await runWrite(
    server.context,
    leave.company.adminActor,
    async write => {
      await saveHolidays(write, [{ date: TUESDAY, name: 'Test Holiday' }]);
      const request = leave.addPendingRequest(MONDAY, { end_date: TUESDAY });
      await waitForBlockedConnections(1);
      return [request];
    },
  );
  await Promise.all(requests);
  assert.equal((await leave.getBalance()).pending, 8);
});

test('a holiday added while a request is being stored recounts that request', async () => {
  const leave = await createLeaveFixture(server);
  const requests = await runTransaction(server.context.db, async db => {
    // The table lock suspends the request between its count and its commit.
    await db.query('LOCK TABLE leave_charges IN SHARE MODE');
    const request = leave.addPendingRequest(MONDAY, { end_date: TUESDAY });
    await waitForBlockedConnections(1);
    const holidayRequest = leave.addHoliday(TUESDAY);
    await waitForBlockedConnections(2);
    return [request, holidayRequest];
  });
  await Promise.all(requests);
  assert.equal((await leave.getBalance()).pending, 8);
});
