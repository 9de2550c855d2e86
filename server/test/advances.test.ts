import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, it } from 'node:test';
import type { Advance, AdvanceStatus } from '@muster/domain/advances/schemas';
import { listAdvanceSteps } from '@muster/domain/advances/status';
import type { Notification } from '@muster/domain/notifications/schemas';
import { assertError } from './support/assert-error';
import { publishTestPayslip } from './support/payslips';
import { requireSuccess, type TestClient } from './support/test-client';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const company = await server.createCompany();
after(() => server.stop());

const requestAdvance = (employee: TestClient, fields: object = {}) =>
  employee.post('/advances', {
    amount: '10000',
    reason: 'School fees',
    months: 3,
    ...fields,
  });
const decideAdvance = (
  id: string,
  status: AdvanceStatus,
  reviewer_note?: string,
) => company.admin.patch(`/admin/advances/${id}`, { status, reviewer_note });

/** The employee's latest net pay is 44,000. */
async function addPaidEmployee(currency?: string) {
  const employee = await company.addEmployee();
  await publishTestPayslip(company, employee, { currency });
  return employee;
}

async function addAdvance(statuses: readonly AdvanceStatus[] = []) {
  const employee = await addPaidEmployee();
  let advance: Advance = await requireSuccess(requestAdvance(employee));
  for (const status of statuses) {
    advance = await requireSuccess(decideAdvance(advance.id, status));
  }
  return { employee, advance };
}

describe('requesting an advance', () => {
  for (const [currency, expected] of [
    ['INR', ['3333.33', '3333.33', '3333.34']],
    ['JPY', ['3333', '3333', '3334']],
    ['KWD', ['3333.333', '3333.333', '3333.334']],
  ] as const) {
    it(`splits it into instalments in the payslip's ${currency}`, async () => {
      const { body } = await requestAdvance(await addPaidEmployee(currency));
      assert.deepEqual([body.currency, body.instalments], [currency, expected]);
    });
  }

  it('caps the amount at the latest month, not the last one published', async () => {
    const employee = await addPaidEmployee();
    await publishTestPayslip(company, employee, {
      month: '2026-12',
      earnings: { Basic: '90000' },
    });

    assertError(
      await requestAdvance(employee, { amount: '44000.01' }),
      422,
      'advance_over_cap',
    );
    assert.equal(
      (await requestAdvance(employee, { amount: '44000' })).status,
      201,
    );
  });

  it('refuses an employee without a payslip', async () => {
    assertError(
      await requestAdvance(await company.addEmployee()),
      422,
      'advance_needs_payslip',
    );
  });

  it('refuses a fraction of a yen', async () => {
    assertError(
      await requestAdvance(await addPaidEmployee('JPY'), { amount: '100.5' }),
      422,
      'too_many_decimals',
    );
  });

  for (const fields of [
    { amount: '0' },
    { months: 0 },
    { months: 13 },
    { reason: ' ' },
  ]) {
    it(`refuses ${JSON.stringify(fields)}`, async () => {
      assertError(
        await requestAdvance(await addPaidEmployee(), fields),
        400,
        'invalid_request',
      );
    });
  }

  it('refuses a second advance while one is pending', async () => {
    const { employee } = await addAdvance();
    assertError(await requestAdvance(employee), 409, 'advance_already_pending');
  });

  it('accepts another advance once the first is decided', async () => {
    const { employee } = await addAdvance(['rejected']);
    assert.equal((await requestAdvance(employee)).status, 201);
  });

  it('leaves one pending when two are sent at once', async () => {
    const employee = await addPaidEmployee();
    const responses = await Promise.all([
      requestAdvance(employee),
      requestAdvance(employee),
    ]);

    assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409]);
    assert.equal((await employee.get('/advances')).body.items.length, 1);
  });

  it('answers one record when the same id is sent twice at once', async () => {
    const employee = await addPaidEmployee();
    const id = randomUUID();
    const sendRequest = () => requireSuccess(requestAdvance(employee, { id }));
    const [first, second] = await Promise.all([sendRequest(), sendRequest()]);

    assert.equal(first.id, id);
    assert.deepEqual(second, first);
  });

  it("reveals nothing of a colleague's advance through its id", async () => {
    const { id } = (await addAdvance()).advance;
    const colleague = await addPaidEmployee();

    assertError(await requestAdvance(colleague, { id }), 409, 'conflict');
    assertError(await colleague.get(`/advances/${id}`), 404, 'not_found');
  });
});

describe('deciding an advance', () => {
  for (const statuses of [
    ['approved', 'disbursed', 'repaid'],
    ['approved', 'rejected'],
    ['rejected'],
  ] as const) {
    it(`keeps a timestamp for each of ${statuses.join(', ')}`, async () => {
      const { advance } = await addAdvance(statuses);
      assert.deepEqual(
        listAdvanceSteps(advance).map(step => step.reachedAt && step.status),
        ['pending', ...statuses],
      );
    });
  }

  for (const [history, status] of [
    [[], 'disbursed'],
    [['approved'], 'pending'],
    [['rejected'], 'approved'],
    [['approved', 'disbursed'], 'rejected'],
  ] as const) {
    it(`refuses to move from ${history.at(-1) ?? 'pending'} to ${status}`, async () => {
      const { advance } = await addAdvance(history);
      assertError(
        await decideAdvance(advance.id, status),
        409,
        'invalid_transition',
      );
    });
  }

  it('notifies the employee of each move', async () => {
    const { employee, advance } = await addAdvance(['approved', 'disbursed']);
    const items: Notification[] = (await employee.get('/notifications')).body
      .items;
    const events = items
      .filter(item => item.record_id === advance.id)
      .map(item => item.event);
    assert.deepEqual(events.sort(), ['approved', 'disbursed']);
  });

  it("keeps the reviewer's note through a move that has none", async () => {
    const { id } = (await addAdvance()).advance;
    await decideAdvance(id, 'approved', 'Paid on Friday');
    const { body } = await decideAdvance(id, 'disbursed');
    assert.equal(body.reviewer_note, 'Paid on Friday');
  });

  it("refuses another company's admin", async () => {
    const { id } = (await addAdvance()).advance;
    const { admin } = await server.createCompany();
    assertError(
      await admin.patch(`/admin/advances/${id}`, { status: 'approved' }),
      404,
      'not_found',
    );
  });

  it('filters the admin list by employee and status', async () => {
    const { employee, advance } = await addAdvance(['approved']);
    await requireSuccess(requestAdvance(employee));
    const { body } = await company.admin.get(
      `/admin/advances?employee_id=${employee.id}&status=approved`,
    );
    assert.deepEqual(body.items, [advance]);
  });
});
