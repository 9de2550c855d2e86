import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { sumBy } from '@muster/domain/collections/sum-by';
import type { LeaveBalanceInput } from '@muster/domain/leave/balance-schemas';
import { addDays } from '@muster/domain/time/calendar';
import fc from 'fast-check';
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
    const { admin, casualId, company } = await createLeaveFixture(server);
    await admin.patch(`/admin/leave-types/${casualId}`, { name: 'Personal' });
    assert.deepEqual((await admin.get('/admin/leave-types')).body.items, [
      {
        id: casualId,
        company_id: company.id,
        name: 'Personal',
        allow_hourly: true,
      },
    ]);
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

const operationArbitrary = fc.record({
  action: fc.constantFrom(
    'full',
    'half',
    'hourly',
    'approved',
    'rejected',
    'withdrawn',
  ),
  index: fc.nat(11),
  length: fc.integer({ min: 1, max: 4 }),
});

type Operation =
  typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** `index` selects a date around the new year, or one of the stored requests. */
async function runOperation(
  leave: LeaveFixture,
  { action, index, length }: Operation,
) {
  const date = addDays('2027-12-27', index);
  switch (action) {
    case 'full':
      return leave.sendRequest(date, { end_date: addDays(date, length - 1) });
    case 'half':
      return leave.sendRequest(date, { unit: action, half: 'second' });
    case 'hourly':
      return leave.sendRequest(date, {
        unit: action,
        start_time: '10:00',
        hours: length,
      });
  }
  const requests = await leave.listRequests();
  const request = requests[index % requests.length];
  if (request) {
    return action === 'withdrawn'
      ? leave.sendWithdrawal(request.id)
      : leave.sendDecision(request.id, action);
  }
}

async function assertNotOverdrawn(
  leave: LeaveFixture,
  year: number,
  entitledHours: number,
) {
  const charges = (await leave.listRequests())
    .filter(({ status }) => status === 'pending' || status === 'approved')
    .flatMap(request => request.charges)
    .filter(charge => charge.year === year);
  const { remaining } = await leave.getBalance(year);
  assert.equal(
    remaining,
    entitledHours - sumBy(charges, charge => charge.hours),
  );
  assert.ok(remaining >= 0, `${year} is overdrawn: ${remaining} hours remain`);
}

test('no mix of concurrent requests and decisions overdraws a balance', async () => {
  const batchArbitrary = fc.array(operationArbitrary, {
    minLength: 3,
    maxLength: 6,
  });
  const property = fc.asyncProperty(
    fc.integer({ min: 4, max: 24 }),
    fc.array(batchArbitrary, { minLength: 4, maxLength: 4 }),
    async (entitledHours, batches) => {
      const leave = await createLeaveFixture(server, entitledHours);
      await leave.putBalance(leave.casualId, entitledHours, 2028);
      for (const batch of batches) {
        await Promise.all(
          batch.map(operation => runOperation(leave, operation)),
        );
        await assertNotOverdrawn(leave, 2027, entitledHours);
        await assertNotOverdrawn(leave, 2028, entitledHours);
      }
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 15 });
});
