import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { assertError } from './support/assert-error';
import { submitTestAdvance, submitTestClaim } from './support/money-requests';
import { requireSuccess } from './support/test-client';
import type { TestEmployee } from './support/test-company';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
after(() => server.stop());
const company = await server.createCompany();
const { admin } = company;
const leaveType = await requireSuccess(
  admin.post('/admin/leave-types', { name: 'Casual', allow_hourly: false }),
);

async function submitLeave(employee: TestEmployee) {
  await requireSuccess(
    admin.put('/admin/leave-balances', {
      employee_id: employee.id,
      leave_type_id: leaveType.id,
      year: 2027,
      entitled_hours: 80,
    }),
  );
  return requireSuccess(
    employee.post('/leave-requests', {
      leave_type_id: leaveType.id,
      unit: 'full',
      start_date: '2027-03-08',
      end_date: '2027-03-08',
      reason: 'Family',
    }),
  );
}

const SUBMITTERS = {
  advances: (employee: TestEmployee) => submitTestAdvance(company, employee),
  'expense-claims': (employee: TestEmployee) => submitTestClaim(employee),
  'leave-requests': submitLeave,
};

for (const [collection, submitRequest] of Object.entries(SUBMITTERS)) {
  describe(`a decision on ${collection}`, () => {
    async function createRequestUrl() {
      const { id } = await submitRequest(await company.addEmployee());
      return `/admin/${collection}/${id}`;
    }

    async function rejectAfterApproval(reviewer_note?: string) {
      const url = await createRequestUrl();
      await admin.patch(url, { status: 'approved', reviewer_note: 'Agreed' });
      const { body } = await admin.patch(url, {
        status: 'rejected',
        reviewer_note,
      });
      return [body.reviewer_note, body.earlier_notes];
    }

    it('keeps the note that it replaces', async () => {
      assert.deepEqual(await rejectAfterApproval('A mistake'), [
        'A mistake',
        ['Agreed'],
      ]);
    });

    it("does not give an approval's note as the reason for a rejection", async () => {
      assert.deepEqual(await rejectAfterApproval(), [null, ['Agreed']]);
    });

    it('is made once when two admins race', async () => {
      const url = await createRequestUrl();
      const responses = await Promise.all(
        [1, 2].map(() => admin.patch(url, { status: 'approved' })),
      );
      assert.deepEqual(
        responses.map(({ status }) => status).sort(),
        [200, 409],
      );
    });

    it('is refused with an unknown field, and changes nothing', async () => {
      const url = await createRequestUrl();
      const before = await admin.get(url);
      const response = await admin.patch(url, {
        status: 'approved',
        amount: '1500.00',
      });
      assertError(response, 400, 'invalid_request');
      assert.deepEqual((await admin.get(url)).body, before.body);
    });
  });
}

describe('the inbox', () => {
  it('pages through every waiting request once, across kinds', async () => {
    const employee = await company.addEmployee();
    const leave = await submitLeave(employee);
    const claims = [
      await submitTestClaim(employee),
      await submitTestClaim(employee),
    ];
    const ids: string[] = [];
    let cursorQuery = '';
    do {
      const { body } = await admin.get(
        `/admin/inbox?employee_id=${employee.id}&limit=1${cursorQuery}`,
      );
      ids.push(...body.items.map((item: { id: string }) => item.id));
      cursorQuery = body.next_cursor ? `&cursor=${body.next_cursor}` : '';
    } while (cursorQuery);
    assert.deepEqual(ids.sort(), [leave, ...claims].map(({ id }) => id).sort());
  });

  it('drops a request that needs no further answer', async () => {
    const employee = await company.addEmployee();
    const { id } = await submitLeave(employee);
    await admin.patch(`/admin/leave-requests/${id}`, { status: 'approved' });
    const { body } = await admin.get(`/admin/inbox?employee_id=${employee.id}`);
    assert.deepEqual(body.items, []);
  });
});
