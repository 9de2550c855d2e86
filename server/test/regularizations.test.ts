import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import type { PunchType } from '@muster/domain/punches/schemas';
import { buildProposal, toInstant } from '../../domain/test/support/attendance';
import { assertError } from './support/assert-error';
import { buildPunchRecord, fetchDay, sendPunchBatch } from './support/punches';
import { requireSuccess } from './support/test-client';
import type { TestEmployee } from './support/test-company';
import { startTestServer } from './support/test-server';

const MONDAY = '2027-02-08';

const server = await startTestServer({ startTime: toInstant('02-10 12:00') });
const company = await server.createCompany();
after(() => server.stop());

function buildRequest(type: PunchType, time: string) {
  return { ...buildProposal(type, time), reason: 'The camera failed' };
}

function sendRequest(employee: TestEmployee, type: PunchType, time: string) {
  return employee.post('/regularizations', buildRequest(type, time));
}

function sendPunch(employee: TestEmployee, type: PunchType, time: string) {
  return sendPunchBatch(employee, server.clock.now(), [
    buildPunchRecord(type, time),
  ]);
}

function decideRequest(id: string, status: string, reviewer_note?: string) {
  return company.admin.patch(`/admin/regularizations/${id}`, {
    status,
    reviewer_note,
  });
}

async function addEmployeeWithPendingIn() {
  const employee = await company.addEmployee();
  const request = await requireSuccess(
    sendRequest(employee, 'in', '02-08 09:40'),
  );
  return { employee, request };
}

describe('requesting a regularization', () => {
  it('lets the "out" follow a pending "in"', async () => {
    const { employee } = await addEmployeeWithPendingIn();
    assert.deepEqual(await sendPunch(employee, 'out', '02-08 17:00'), [
      'accepted',
    ]);
  });

  it('answers a retry with the first record', async () => {
    const { employee, request } = await addEmployeeWithPendingIn();
    const retry = await employee.post('/regularizations', {
      ...request,
      reason: 'Edited',
    });
    assert.deepEqual(retry.body, request);
  });

  it("refuses a colleague's id", async () => {
    const { request } = await addEmployeeWithPendingIn();
    const colleague = await company.addEmployee();
    assertError(
      await colleague.post('/regularizations', request),
      409,
      'conflict',
    );
  });

  it('refuses a time in the future', async () => {
    assertError(
      await sendRequest(await company.addEmployee(), 'in', '02-11 09:00'),
      422,
      'regularization_in_future',
    );
  });

  it('accepts one of two concurrent requests for the same punch', async () => {
    const employee = await company.addEmployee();
    const responses = await Promise.all([
      sendRequest(employee, 'in', '02-08 09:00'),
      sendRequest(employee, 'in', '02-08 09:05'),
    ]);
    assert.deepEqual(
      responses.map(response => response.status).sort(),
      [201, 422],
    );
  });

  it('hides it from a colleague', async () => {
    const { request } = await addEmployeeWithPendingIn();
    const colleague = await company.addEmployee();
    assertError(
      await colleague.get(`/regularizations/${request.id}`),
      404,
      'not_found',
    );
    assert.deepEqual((await colleague.get('/regularizations')).body.items, []);
  });
});

describe('requesting both punches of a day', () => {
  async function sendPair(
    employee: TestEmployee,
    inTime: string,
    outTime: string,
  ) {
    const inRequest = buildRequest('in', inTime);
    const outRequest = buildRequest('out', outTime);
    const body = { regularizations: [inRequest, outRequest] };
    const response = await employee.post('/regularizations/batch', body);
    return { inId: inRequest.id, outId: outRequest.id, body, response };
  }

  it('answers a retry with the same two records', async () => {
    const employee = await company.addEmployee();
    const { body, response } = await sendPair(
      employee,
      '02-08 09:00',
      '02-08 17:00',
    );
    assert.deepEqual(
      await requireSuccess(employee.post('/regularizations/batch', body)),
      response.body,
    );
  });

  it('stores neither when one is refused', async () => {
    const employee = await company.addEmployee();
    const { response } = await sendPair(employee, '02-10 09:00', '02-10 17:00');
    assertError(response, 422, 'regularization_in_future');
    assert.deepEqual((await employee.get('/regularizations')).body.items, []);
  });
});

describe('deciding a regularization', () => {
  it('counts the day only once it is approved', async () => {
    const { employee, request } = await addEmployeeWithPendingIn();
    await sendPunch(employee, 'out', '02-08 17:00');
    assert.equal((await fetchDay(employee, MONDAY)).worked_minutes, 0);
    await decideRequest(request.id, 'approved');
    const day = await fetchDay(employee, MONDAY);
    assert.deepEqual(
      [day.worked_minutes, day.late_minutes, day.punches[0]?.source],
      [440, 30, 'regularized'],
    );
  });

  it('adds one punch for two concurrent approvals', async () => {
    const { employee, request } = await addEmployeeWithPendingIn();
    await Promise.all([
      decideRequest(request.id, 'approved'),
      decideRequest(request.id, 'approved'),
    ]);
    const punches = await company.admin.get(
      `/admin/punches?employee_id=${employee.id}`,
    );
    assert.equal(punches.body.items.length, 1);
  });

  it('refuses an approval that no longer fits', async () => {
    const { employee, request } = await addEmployeeWithPendingIn();
    await sendPunch(employee, 'in', '02-08 09:00');
    assertError(
      await decideRequest(request.id, 'approved'),
      422,
      'regularization_order',
    );
  });

  it("shows the employee the reviewer's note", async () => {
    const { employee, request } = await addEmployeeWithPendingIn();
    await decideRequest(request.id, 'rejected', 'Not on site');
    const { items } = await requireSuccess(
      employee.get('/regularizations?status=rejected'),
    );
    assert.equal(items[0].reviewer_note, 'Not on site');
  });

  it('notifies the employee', async () => {
    const { employee, request } = await addEmployeeWithPendingIn();
    await decideRequest(request.id, 'approved');
    const { items } = await requireSuccess(employee.get('/notifications'));
    assert.deepEqual(
      [items[0].record_id, items[0].event],
      [request.id, 'approved'],
    );
  });

  it('is closed to another company', async () => {
    const { request } = await addEmployeeWithPendingIn();
    const { admin } = await server.createCompany();
    assertError(
      await admin.patch(`/admin/regularizations/${request.id}`, {
        status: 'approved',
      }),
      404,
      'not_found',
    );
    assert.deepEqual(
      (await admin.get('/admin/regularizations')).body.items,
      [],
    );
  });
});
