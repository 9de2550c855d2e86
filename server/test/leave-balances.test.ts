import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import type { LeaveBalanceInput } from '@muster/domain/leave/balance-schemas';
import { saveLeaveBalances } from '../src/features/leave/balance-service';
import { runWrite } from '../src/core/writes/run-write';
import { assertError } from './support/assert-error';
import { createLeaveFixture, type LeaveFixture } from './support/test-leave';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
after(server.stop);

/** Each row is of the fixture's 2027 Casual balance, unless it says otherwise. */
function saveRows(leave: LeaveFixture, rows: Partial<LeaveBalanceInput>[]) {
  const inputs = rows.map(row => ({
    employee_id: leave.employee.id,
    leave_type_id: leave.casualId,
    year: 2027,
    ...row,
  }));
  return runWrite(server.context, leave.company.adminActor, write =>
    saveLeaveBalances(write, inputs),
  );
}

describe('leave types', () => {
  test('a name is unique in a company, whatever its case', async () => {
    const { admin } = await createLeaveFixture(server);
    const response = await admin.post('/admin/leave-types', {
      name: ' casual ',
    });
    assertError(response, 409, 'leave_type_name_taken');
  });

  test('a rename keeps allow_hourly', async () => {
    const { admin, casualId } = await createLeaveFixture(server);
    await admin.patch(`/admin/leave-types/${casualId}`, { name: 'Personal' });
    const [type] = (await admin.get('/admin/leave-types')).body.items;
    assert.deepEqual([type.name, type.allow_hourly], ['Personal', true]);
  });
});

describe('balances', () => {
  test('the year defaults to the current one', async () => {
    const { employee } = await createLeaveFixture(server);
    const [balance] = (await employee.get('/leave-balances')).body.items;
    assert.deepEqual([balance.year, balance.entitled_hours], [2027, 64]);
  });

  test('a year without a stored balance has 0 hours', async () => {
    const leave = await createLeaveFixture(server);
    assert.equal((await leave.getBalance(2028)).remaining, 0);
  });

  test("another company's employee cannot be given a balance", async () => {
    const leave = await createLeaveFixture(server);
    const { employee } = await createLeaveFixture(server);
    await assert.rejects(saveRows(leave, [{ employee_id: employee.id }]), {
      status: 404,
    });
  });

  test('setting the hours used before Muster keeps an approval', async () => {
    const leave = await createLeaveFixture(server);
    await leave.addApprovedRequest('2027-04-05');
    await saveRows(leave, [{ entitled_hours: 64, prior_used_hours: 12 }]);
    assert.deepEqual(await leave.getBalance(), {
      used: 20,
      pending: 0,
      remaining: 44,
    });
  });

  test('an omitted amount keeps its stored value', async () => {
    const leave = await createLeaveFixture(server);
    await saveRows(leave, [{ prior_used_hours: 12.1 }]);
    assert.equal((await leave.getBalance()).remaining, 51.9);
    const balance = await leave.putBalance(leave.casualId, 80);
    assert.equal(balance.prior_used_hours, 12.1);
  });

  test('an unchanged row is neither returned nor audited', async () => {
    const leave = await createLeaveFixture(server);
    const auditBefore = await leave.admin.get('/admin/audit');
    assert.deepEqual(await saveRows(leave, [{ entitled_hours: 64 }]), []);
    assert.deepEqual(
      (await leave.admin.get('/admin/audit')).body,
      auditBefore.body,
    );
  });

  test('rows with the same key apply in order', async () => {
    const leave = await createLeaveFixture(server);
    await saveRows(leave, [
      { entitled_hours: 8, prior_used_hours: 4 },
      { entitled_hours: 16 },
    ]);
    assert.equal((await leave.getBalance()).remaining, 12);
  });

  test('a batch tells created rows from changed ones', async () => {
    const leave = await createLeaveFixture(server);
    const saved = await saveRows(leave, [
      { entitled_hours: 8 },
      { year: 2028 },
    ]);
    assert.deepEqual(
      Object.fromEntries(saved.map(row => [row.year, row.is_new])),
      { 2027: false, 2028: true },
    );
  });
});

describe('policies', () => {
  const MONTHLY = { accrual: 'monthly', hours_per_year: 100 } as const;

  test('hours_per_year without an accrual is refused', async () => {
    const { admin } = await server.createCompany();
    const response = await admin.post('/admin/leave-types', {
      name: 'Sick',
      hours_per_year: 56,
    });
    assert.deepEqual(Object.keys(response.body.error.fields), ['accrual']);
  });

  test('a balance accrues without an admin', async () => {
    const leave = await createLeaveFixture(server, MONTHLY);
    assert.equal((await leave.getBalance()).remaining, 16.67);
  });

  test('the admin lists a balance that was never set', async () => {
    const { admin } = await createLeaveFixture(server, MONTHLY);
    const [balance] = (await admin.get('/admin/leave-balances')).body.items;
    assert.deepEqual([balance.year, balance.remaining_hours], [2027, 16.67]);
  });

  test('a request spends only what has accrued by its dates', async () => {
    const leave = await createLeaveFixture(server, MONTHLY);
    const february = await leave.sendRequest('2027-02-22', {
      end_date: '2027-02-24',
    });
    const march = await leave.sendRequest('2027-03-01', {
      end_date: '2027-03-03',
    });
    assert.deepEqual([february.status, march.status], [422, 201]);
  });

  test('a new policy leaves past credits as they were', async () => {
    const leave = await createLeaveFixture(server, MONTHLY);
    await leave.admin.patch(`/admin/leave-types/${leave.casualId}`, {
      hours_per_year: 240,
    });
    const [balance] = (await leave.employee.get('/leave-balances')).body.items;
    assert.deepEqual(
      [balance.remaining_hours, balance.next_credit],
      [16.67, { date: '2027-03-01', hours: 20 }],
    );
  });

  test('a null entitlement returns the year to its policy', async () => {
    const leave = await createLeaveFixture(server, MONTHLY);
    const set = await leave.putBalance(leave.casualId, 5);
    const unset = await leave.putBalance(leave.casualId, null);
    assert.deepEqual([set.remaining_hours, unset.remaining_hours], [5, 16.67]);
  });

  test('hours used before Muster keep the accrual', async () => {
    const leave = await createLeaveFixture(server, MONTHLY);
    await saveRows(leave, [{ prior_used_hours: 8 }]);
    assert.equal((await leave.getBalance()).remaining, 8.67);
  });

  test('a late decision for December corrects the carry-forward', async () => {
    const leave = await createLeaveFixture(server, {
      carry_forward_max_hours: 48,
    });
    await leave.putBalance(leave.casualId, 60, 2026);
    assert.equal((await leave.getBalance()).remaining, 48);
    await leave.addApprovedRequest('2026-12-21', { end_date: '2026-12-23' });
    assert.equal((await leave.getBalance()).remaining, 36);
  });

  test('an unlimited, unpaid type needs no balance', async () => {
    const leave = await createLeaveFixture(server, {
      limited: false,
      paid: false,
    });
    const { hours, paid } = await leave.addPendingRequest('2027-04-05');
    assert.deepEqual({ hours, paid }, { hours: 8, paid: false });
  });

  test('a type that turns unpaid in April still pays new requests for March', async () => {
    const leave = await createLeaveFixture(server);
    await leave.admin.patch(`/admin/leave-types/${leave.casualId}`, {
      paid: false,
      effective_on: '2027-04-01',
    });
    const march = await leave.addPendingRequest('2027-03-31');
    const april = await leave.addPendingRequest('2027-04-01');
    assert.deepEqual([march.paid, april.paid], [true, false]);
  });

  test('a type that turns unpaid changes only leave to come, and says so', async () => {
    const leave = await createLeaveFixture(server);
    await leave.addApprovedRequest('2027-02-01');
    await leave.addPendingRequest('2027-04-05');
    await leave.admin.patch(`/admin/leave-types/${leave.casualId}`, {
      paid: false,
    });
    assert.deepEqual(
      (await leave.listRequests()).map(request => request.paid),
      [false, true],
    );
    assert.deepEqual(await leave.listNotifications(), [
      'leave_request revised',
      'leave_request approved',
    ]);
  });
});

function sendAdjustment(leave: LeaveFixture, hours: number, id?: string) {
  return leave.admin.post('/admin/leave-adjustments', {
    id,
    employee_id: leave.employee.id,
    leave_type_id: leave.casualId,
    date: '2027-02-07',
    hours,
    reason: 'Worked on Sunday',
  });
}

describe('adjustments', () => {
  test('add hours, and tell the employee', async () => {
    const leave = await createLeaveFixture(server);
    await sendAdjustment(leave, 8);
    assert.equal((await leave.getBalance()).remaining, 72);
    assert.deepEqual(await leave.listNotifications(), ['leave_type revised']);
  });

  test('count once when repeated with their id', async () => {
    const leave = await createLeaveFixture(server);
    const { body } = await sendAdjustment(leave, -8);
    await sendAdjustment(leave, -8, body.id);
    assert.equal((await leave.getBalance()).remaining, 56);
  });

  test('cannot take hours that leave has spent', async () => {
    const leave = await createLeaveFixture(server, 8);
    await leave.addPendingRequest('2027-04-05');
    assertError(await sendAdjustment(leave, -1), 422, 'leave_balance_exceeded');
  });

  test('are refused for an unlimited type', async () => {
    const leave = await createLeaveFixture(server, { limited: false });
    assertError(await sendAdjustment(leave, 8), 422, 'leave_type_unlimited');
  });
});

describe('an account with credits and charges', async () => {
  const leave = await createLeaveFixture(server, {
    accrual: 'monthly',
    hours_per_year: 144,
  });
  await sendAdjustment(leave, 4);
  await leave.addApprovedRequest('2027-02-26', { end_date: '2027-03-01' });
  await leave.addPendingRequest('2027-04-05');

  test('has a statement in pages', async () => {
    const path = `/leave-entries?leave_type_id=${leave.casualId}&limit=3`;
    const first = (await leave.employee.get(path)).body;
    const second = (
      await leave.employee.get(`${path}&cursor=${first.next_cursor}`)
    ).body;
    assert.deepEqual(
      [...first.items, ...second.items].map(({ date, kind, hours }) => [
        date,
        kind,
        hours,
      ]),
      [
        ['2027-01-01', 'accrual', 12],
        ['2027-02-01', 'accrual', 12],
        ['2027-02-07', 'adjustment', 4],
        ['2027-02-26', 'leave', -16],
        ['2027-04-05', 'pending_leave', -8],
      ],
    );
  });

  test("is exported with the month's own figures", async () => {
    const { body } = await leave.admin.get(
      '/admin/exports/leave-balances?month=2027-02',
    );
    assert.match(String(body), /,Casual,yes,2027,28,16,8,4,8,20\s*$/);
  });
});
