import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, it } from 'node:test';
import type { ExpenseClaim, NewClaim } from '@muster/domain/expenses/schemas';
import { listTimelineStatuses } from '@muster/domain/expenses/status';
import type { Notification } from '@muster/domain/notifications/schemas';
import { assertError } from './support/assert-error';
import { SAMPLE_PDF } from './support/sample-files';
import { requireSuccess, type TestClient } from './support/test-client';
import { startTestServer } from './support/test-server';
import { openTestSocket } from './support/test-socket';
import { waitUntil } from './support/wait-until';

// Still 9 February in UTC.
const server = await startTestServer({
  startTime: '2027-02-10T01:00:00+05:30',
});
after(() => server.stop());
const company = await server.createCompany();
const employee = await company.addEmployee();
const colleague = await company.addEmployee();
const photoPath = await employee.uploadPhoto('receipt');

function postClaim(fields: Partial<NewClaim> = {}) {
  return employee.post('/expense-claims', {
    date: '2027-02-10',
    category: 'travel',
    amount: '450',
    currency: 'INR',
    description: 'Taxi to the depot',
    receipt_paths: [photoPath],
    status: 'submitted',
    ...fields,
  });
}

function addClaim(fields?: Partial<NewClaim>): Promise<ExpenseClaim> {
  return requireSuccess(postClaim(fields));
}

function patchClaim(id: string, patch: object) {
  return employee.patch(`/expense-claims/${id}`, patch);
}

function decideClaim(id: string, status: string, reviewer_note?: string) {
  return company.admin.patch(`/admin/expense-claims/${id}`, {
    status,
    reviewer_note,
  });
}

async function listIds(client: TestClient, path: string): Promise<string[]> {
  const { items } = await requireSuccess(client.get(path));
  return items.map((claim: ExpenseClaim) => claim.id);
}

describe('amounts', () => {
  for (const [currency, amount, expected] of [
    ['INR', '1250.5', '1250.50'],
    ['INR', '100000', '100000.00'],
    ['JPY', '100000.00', '100000'],
    ['KWD', '0.001', '0.001'],
    ['KWD', '100000', '100000.000'],
  ]) {
    it(`stores ${amount} ${currency} as ${expected}`, async () => {
      assert.equal((await addClaim({ amount, currency })).amount, expected);
    });
  }

  for (const [currency, amount, status, code] of [
    ['INR', '100000.01', 422, 'claim_over_cap'],
    ['JPY', '100001', 422, 'claim_over_cap'],
    ['KWD', '100000.001', 422, 'claim_over_cap'],
    ['INR', '10.005', 422, 'too_many_decimals'],
    ['JPY', '10.5', 422, 'too_many_decimals'],
    ['KWD', '10.0005', 400, 'invalid_request'],
    ['INR', '0.00', 400, 'invalid_request'],
    ['XYZ', '10', 400, 'invalid_request'],
  ] as const) {
    it(`refuses ${amount} ${currency} with ${code}`, async () => {
      assertError(await postClaim({ amount, currency }), status, code);
    });
  }

  it('checks the stored amount against a changed currency', async () => {
    const { id } = await addClaim({ status: 'draft', amount: '10.50' });
    const response = await patchClaim(id, { currency: 'JPY' });
    assertError(response, 422, 'too_many_decimals');
  });
});

describe('submitting', () => {
  it('requires a receipt', async () => {
    const response = await postClaim({ receipt_paths: [] });
    assertError(response, 422, 'receipt_required');
  });

  it('refuses six receipts', async () => {
    const receipt_paths = await Promise.all(
      Array.from({ length: 6 }, () => employee.uploadPhoto('receipt')),
    );
    assertError(await postClaim({ receipt_paths }), 400, 'invalid_request');
  });

  it('keeps each receipt once, in the given order', async () => {
    const pdf = await requireSuccess(
      employee.upload('/media', SAMPLE_PDF, { kind: 'receipt' }),
    );
    const { receipts } = await addClaim({
      receipt_paths: [pdf.path, photoPath, pdf.path],
    });
    const mimeTypes = receipts.map(receipt => receipt.mime);
    assert.deepEqual(mimeTypes, ['application/pdf', 'image/jpeg']);
  });

  it("refuses a colleague's upload", async () => {
    const receipt_paths = [await colleague.uploadPhoto('receipt')];
    assertError(await postClaim({ receipt_paths }), 422, 'unknown_receipt');
  });

  it('refuses an upload of another kind', async () => {
    const receipt_paths = [await employee.uploadPhoto('selfie')];
    assertError(await postClaim({ receipt_paths }), 422, 'unknown_receipt');
  });

  it("refuses a date after today in the company's zone", async () => {
    const response = await postClaim({ date: '2027-02-11' });
    assertError(response, 422, 'claim_in_future');
  });

  it('accepts a date 90 days before joining', async () => {
    assert.equal((await addClaim({ date: '2025-10-03' })).status, 'submitted');
  });

  it('refuses a date 91 days before joining', async () => {
    const response = await postClaim({ date: '2025-10-02' });
    assertError(response, 422, 'claim_before_joining');
  });

  it('refuses a category that the company does not have', async () => {
    const response = await postClaim({ category: 'gifts' });
    assertError(response, 422, 'unknown_expense_category');
  });

  it("stores a category in the company's spelling", async () => {
    assert.equal((await addClaim({ category: ' Travel ' })).category, 'travel');
  });

  it('answers concurrent creates of one id with one claim', async () => {
    const id = randomUUID();
    const claims = await Promise.all([addClaim({ id }), addClaim({ id })]);
    assert.deepEqual(claims[0], claims[1]);
  });
});

describe('a draft', () => {
  it('may lack receipts until it is submitted', async () => {
    const { id } = await addClaim({ status: 'draft', receipt_paths: [] });
    const response = await patchClaim(id, { status: 'submitted' });
    assertError(response, 422, 'receipt_required');
  });

  it('keeps the fields that an edit omits', async () => {
    const draft = await addClaim({ status: 'draft' });
    const edited = await requireSuccess(patchClaim(draft.id, { amount: '99' }));
    assert.deepEqual(edited, { ...draft, amount: '99.00' });
  });

  it('is submitted once by a repeated request', async () => {
    const { id } = await addClaim({ status: 'draft', receipt_paths: [] });
    const patch = { status: 'submitted', receipt_paths: [photoPath] };
    const submitDraft = () => requireSuccess(patchClaim(id, patch));
    const [first, second] = await Promise.all([submitDraft(), submitDraft()]);
    assert.deepEqual(second, { ...first, status: 'submitted' });
  });

  it('can be discarded', async () => {
    const { id } = await addClaim({ status: 'draft' });
    await requireSuccess(employee.delete(`/expense-claims/${id}`));
    assertError(await employee.get(`/expense-claims/${id}`), 404, 'not_found');
  });

  it('is invisible on the admin routes', async () => {
    const { id } = await addClaim({ status: 'draft' });
    const path = '/admin/expense-claims';
    assert.deepEqual(await listIds(company.admin, `${path}?status=draft`), []);
    assertError(await company.admin.get(`${path}/${id}`), 404, 'not_found');
    assertError(await decideClaim(id, 'submitted'), 404, 'not_found');
  });

  it("stays out of the admin's change feed", async () => {
    const { changes } = await openTestSocket(server.url, company.adminKey);
    const draft = await addClaim({ status: 'draft' });
    const submitted = await addClaim();
    await waitUntil(() => changes.some(change => change.id === submitted.id));
    assert.ok(changes.every(change => change.id !== draft.id));
  });
});

describe('a submitted claim', () => {
  it('cannot be edited', async () => {
    const { id } = await addClaim();
    for (const patch of [
      { amount: '1' },
      { amount: '1', status: 'submitted' },
      { status: 'draft' },
    ]) {
      assertError(await patchClaim(id, patch), 409, 'claim_not_draft');
    }
  });

  it('cannot be discarded', async () => {
    const { id } = await addClaim();
    const response = await employee.delete(`/expense-claims/${id}`);
    assertError(response, 409, 'claim_not_draft');
  });

  it('is invisible to a colleague', async () => {
    const path = `/expense-claims/${(await addClaim()).id}`;
    assert.deepEqual(await listIds(colleague, '/expense-claims'), []);
    assertError(await colleague.get(path), 404, 'not_found');
    assertError(await colleague.patch(path, {}), 404, 'not_found');
    assertError(await colleague.delete(path), 404, 'not_found');
  });

  it("is invisible to another company's admin", async () => {
    const path = `/admin/expense-claims/${(await addClaim()).id}`;
    const { admin } = await server.createCompany();
    assertError(await admin.get(path), 404, 'not_found');
  });

  it("is found by its expense date in the admin's list", async () => {
    const { id } = await addClaim({ date: '2027-01-05' });
    const path = '/admin/expense-claims?from=2027-01-05&to=2027-01-05';
    assert.deepEqual(await listIds(company.admin, path), [id]);
  });
});

describe('decisions', () => {
  async function addReimbursedClaim(): Promise<ExpenseClaim> {
    const { id } = await addClaim();
    await requireSuccess(decideClaim(id, 'approved', 'Paid with February'));
    return requireSuccess(decideClaim(id, 'reimbursed'));
  }

  it('records a timestamp for each status', async () => {
    const claim = await addReimbursedClaim();
    assert.ok(claim.submitted_at && claim.approved_at && claim.reimbursed_at);
  });

  it('keeps the earlier note when a decision has none', async () => {
    const claim = await addReimbursedClaim();
    assert.equal(claim.reviewer_note, 'Paid with February');
  });

  it('notifies the employee of each decision', async () => {
    const { id } = await addReimbursedClaim();
    const { body } = await employee.get('/notifications');
    const events = (body.items as Notification[])
      .filter(item => item.record_id === id)
      .map(item => item.event);
    assert.deepEqual(events.sort(), ['approved', 'reimbursed']);
  });

  it('keeps a revoked approval in the timeline', async () => {
    const { id } = await addClaim();
    await requireSuccess(decideClaim(id, 'approved'));
    const claim = await requireSuccess(decideClaim(id, 'rejected'));
    const expected = ['submitted', 'approved', 'rejected'];
    assert.deepEqual(listTimelineStatuses(claim), expected);
  });

  it('refuses to reimburse before approval', async () => {
    const { id } = await addClaim();
    assertError(await decideClaim(id, 'reimbursed'), 409, 'invalid_transition');
  });

  it('refuses to reject after reimbursement', async () => {
    const { id } = await addReimbursedClaim();
    assertError(await decideClaim(id, 'rejected'), 409, 'invalid_transition');
  });
});

describe('an edit that states the values it was made from', () => {
  const previous = { amount: '450', receipt_paths: [photoPath] };

  it('is refused when the draft has changed since', async () => {
    const { id } = await addClaim({ status: 'draft' });
    await requireSuccess(patchClaim(id, { amount: '900' }));

    const response = await patchClaim(id, { status: 'submitted', previous });

    assertError(response, 409, 'stale_draft');
  });

  it('can be repeated after a lost reply', async () => {
    const { id } = await addClaim({ status: 'draft' });
    await requireSuccess(patchClaim(id, { amount: '900', previous }));

    const { body } = await patchClaim(id, { amount: '900', previous });

    assert.equal(body.amount, '900.00');
  });

  it('is not taken for a repeat when other values were submitted', async () => {
    const { id } = await addClaim({ status: 'draft' });
    await requireSuccess(
      patchClaim(id, { amount: '900', status: 'submitted' }),
    );

    const response = await patchClaim(id, { status: 'submitted', previous });

    assertError(response, 409, 'claim_not_draft');
  });
});
