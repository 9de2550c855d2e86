import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import type { LeaveRequest } from '@muster/domain/leave/schemas';
import { assertError } from './support/assert-error';
import { buildPunchRecord, sendPunchBatch } from './support/punches';
import type { TestResponse } from './support/test-client';
import { createLeaveFixture } from './support/test-leave';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
after(server.stop);

function listStatuses(responses: TestResponse[]): number[] {
  return responses.map(response => response.status).sort();
}

function listStartDates(response: TestResponse): string[] {
  return response.body.items.map((item: LeaveRequest) => item.start_date);
}

describe('applying', () => {
  test('two full days are refused when 8 hours remain', async () => {
    const leave = await createLeaveFixture(server, 8);
    const response = await leave.sendRequest('2027-04-05', {
      end_date: '2027-04-06',
    });
    assertError(response, 422, 'leave_balance_exceeded');
  });

  test('a pending request reserves its hours', async () => {
    const leave = await createLeaveFixture(server);
    await leave.addPendingRequest('2027-04-05');
    assert.deepEqual(await leave.getBalance(), {
      used: 0,
      pending: 8,
      remaining: 56,
    });
  });

  test("the server ignores the client's hours for full days", async () => {
    const leave = await createLeaveFixture(server);
    await leave.addHoliday('2027-01-26');
    const request = await leave.addPendingRequest('2027-01-25', {
      end_date: '2027-01-27',
      hours: 1,
    });
    assert.equal(request.hours, 16);
  });

  test('both halves of a date are accepted, and a third request is refused', async () => {
    const leave = await createLeaveFixture(server);
    const sickId = await leave.addType('Sick', 56);
    const date = '2027-03-08';
    const casual = await leave.addPendingRequest(date, {
      unit: 'half',
      half: 'first',
    });
    const sick = await leave.addPendingRequest(date, {
      leave_type_id: sickId,
      unit: 'half',
      half: 'second',
    });
    const third = await leave.sendRequest(date, {
      unit: 'hourly',
      start_time: '12:00',
      hours: 1,
    });
    assert.deepEqual([casual.hours, sick.hours], [4, 4]);
    assertError(third, 422, 'leave_overlap');
  });

  test('each date is charged to the balance of its own year', async () => {
    const leave = await createLeaveFixture(server);
    await leave.putBalance(leave.casualId, 64, 2028);
    await leave.addHoliday('2028-01-03');
    await leave.addApprovedRequest('2027-12-30', { end_date: '2028-01-04' });
    assert.equal((await leave.getBalance(2027)).used, 16);
    assert.equal((await leave.getBalance(2028)).used, 8);
  });

  test('of two concurrent requests for the last 8 hours, exactly one is accepted', async () => {
    const leave = await createLeaveFixture(server, 8);
    const responses = await Promise.all([
      leave.sendRequest('2027-04-05'),
      leave.sendRequest('2027-04-06'),
    ]);
    assert.deepEqual(listStatuses(responses), [201, 422]);
  });

  test('leave after the last day of employment is refused', async () => {
    const leave = await createLeaveFixture(server);
    await leave.admin.patch(`/admin/employees/${leave.employee.id}`, {
      left_on: '2027-02-12',
    });
    const response = await leave.sendRequest('2027-02-15', {
      end_date: '2027-02-19',
    });
    assertError(response, 422, 'leave_outside_employment');
  });

  test('a full day is refused for a date worked in full', async () => {
    const leave = await createLeaveFixture(server);
    await sendPunchBatch(leave.employee, server.clock.now(), [
      buildPunchRecord('in', '02-05 09:00'),
      buildPunchRecord('out', '02-05 15:00'),
    ]);
    assertError(await leave.sendRequest('2027-02-05'), 422, 'leave_day_worked');
  });

  test('leave that an admin enters is approved, and the employee is told', async () => {
    const leave = await createLeaveFixture(server);
    const { body } = await leave.admin.post('/admin/leave-requests', {
      ...leave.buildRequest('2027-02-08'),
      employee_id: leave.employee.id,
    });
    assert.deepEqual(
      [body.status, body.is_entered_by_admin],
      ['approved', true],
    );
    assert.deepEqual(await leave.listNotifications(), [
      'leave_request approved',
    ]);
  });

  test('one id sent twice at once stores one request', async () => {
    const leave = await createLeaveFixture(server, 8);
    const id = randomUUID();
    const [first, second] = await Promise.all([
      leave.addPendingRequest('2027-04-05', { id }),
      leave.addPendingRequest('2027-04-05', { id }),
    ]);
    assert.deepEqual(second, first);
    assert.deepEqual(await leave.listRequests(), [first]);
  });
});

describe('deciding and withdrawing', () => {
  test('approval moves the hours from pending to used', async () => {
    const leave = await createLeaveFixture(server);
    await leave.addApprovedRequest('2027-04-05');
    assert.deepEqual(await leave.getBalance(), {
      used: 8,
      pending: 0,
      remaining: 56,
    });
  });

  test('a repeated approval notifies the employee once', async () => {
    const leave = await createLeaveFixture(server);
    const { id } = await leave.addApprovedRequest('2027-04-05');
    await leave.sendDecision(id, 'approved');
    const { items } = (await leave.employee.get('/notifications')).body;
    assert.equal(items.length, 1);
    assert.deepEqual([items[0].record_id, items[0].event], [id, 'approved']);
  });

  test('rejecting an approved request refunds it', async () => {
    const leave = await createLeaveFixture(server);
    const { id } = await leave.addApprovedRequest('2027-04-05');
    await leave.sendDecision(id, 'rejected');
    assert.equal((await leave.getBalance()).remaining, 64);
  });

  test('a request rejected by mistake is recounted and approved', async () => {
    const leave = await createLeaveFixture(server);
    const { id } = await leave.addPendingRequest('2027-04-05', {
      end_date: '2027-04-06',
    });
    await leave.sendDecision(id, 'rejected');
    await leave.addHoliday('2027-04-06');
    const { body } = await leave.sendDecision(id, 'approved');
    assert.deepEqual([body.status, body.hours], ['approved', 8]);
  });

  test('a rejected request stays so once its hours are spent', async () => {
    const leave = await createLeaveFixture(server, 8);
    const { id } = await leave.addPendingRequest('2027-04-05');
    await leave.sendDecision(id, 'rejected');
    await leave.addPendingRequest('2027-04-06');
    assertError(
      await leave.sendDecision(id, 'approved'),
      422,
      'leave_balance_exceeded',
    );
  });

  test('an approved request cannot be withdrawn', async () => {
    const leave = await createLeaveFixture(server);
    const { id } = await leave.addApprovedRequest('2027-04-05');
    assertError(await leave.sendWithdrawal(id), 409, 'invalid_transition');
  });

  test('withdrawal frees the date and the hours', async () => {
    const leave = await createLeaveFixture(server, 8);
    const { id } = await leave.addPendingRequest('2027-04-05');
    await leave.sendWithdrawal(id);
    assert.equal((await leave.sendRequest('2027-04-05')).status, 201);
  });

  test('of a concurrent withdrawal and approval, one wins and the balance agrees', async () => {
    const leave = await createLeaveFixture(server);
    const { id } = await leave.addPendingRequest('2027-04-05');
    const [withdrawal, approval] = await Promise.all([
      leave.sendWithdrawal(id),
      leave.sendDecision(id, 'approved'),
    ]);
    const used = approval.status === 200 ? 8 : 0;
    assert.deepEqual(listStatuses([withdrawal, approval]), [200, 409]);
    assert.deepEqual(await leave.getBalance(), {
      used,
      pending: 0,
      remaining: 64 - used,
    });
  });
});

describe('access', async () => {
  const leave = await createLeaveFixture(server);
  const otherLeave = await createLeaveFixture(server);
  const colleague = await leave.company.addEmployee();
  const { id } = await leave.addPendingRequest('2027-04-05');

  test("a colleague's request cannot be read", async () => {
    assertError(await colleague.get(`/leave-requests/${id}`), 404, 'not_found');
  });

  test("a colleague's request is not listed", async () => {
    const path = `/leave-requests?employee_id=${leave.employee.id}`;
    assert.deepEqual((await colleague.get(path)).body.items, []);
  });

  test("a colleague's request cannot be withdrawn", async () => {
    const response = await colleague.post(`/leave-requests/${id}/withdraw`);
    assertError(response, 404, 'not_found');
  });

  test("a create with someone else's id returns none of that record", async () => {
    assertError(
      await otherLeave.sendRequest('2027-04-05', { id }),
      409,
      'conflict',
    );
  });

  test("another company's admin cannot decide a request", async () => {
    assertError(
      await otherLeave.sendDecision(id, 'approved'),
      404,
      'not_found',
    );
  });

  test("another company's leave type cannot be requested", async () => {
    const response = await otherLeave.sendRequest('2027-04-05', {
      leave_type_id: leave.casualId,
    });
    assertError(response, 404, 'not_found');
  });

  test('an employee who is not approved cannot apply', async () => {
    const joiner = await leave.company.addEmployee({
      onboarding_status: 'draft',
    });
    const response = await joiner.post(
      '/leave-requests',
      leave.buildRequest('2027-04-05'),
    );
    assertError(response, 403, 'not_approved');
  });
});

describe('listing', async () => {
  const leave = await createLeaveFixture(server);
  await leave.addApprovedRequest('2027-04-05', { end_date: '2027-04-07' });
  await leave.addPendingRequest('2027-05-03');
  await leave.addPendingRequest('2027-03-01');

  test('pages run from the latest start date', async () => {
    const first = await leave.employee.get('/leave-requests?limit=2');
    const second = await leave.employee.get(
      `/leave-requests?cursor=${first.body.next_cursor}`,
    );
    assert.deepEqual([first, second].map(listStartDates), [
      ['2027-05-03', '2027-04-05'],
      ['2027-03-01'],
    ]);
  });

  test('the admin filters by status', async () => {
    const page = await leave.admin.get('/admin/leave-requests?status=approved');
    assert.deepEqual(listStartDates(page), ['2027-04-05']);
  });

  test('a date filter matches any date of a request', async () => {
    const page = await leave.admin.get(
      '/admin/leave-requests?from=2027-04-06&to=2027-04-06',
    );
    assert.deepEqual(listStartDates(page), ['2027-04-05']);
  });
});
