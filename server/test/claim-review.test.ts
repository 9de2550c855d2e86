import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import type { ClaimForReview } from '@muster/domain/expenses/schemas';
import Papa from 'papaparse';
import { assertError } from './support/assert-error';
import { submitTestAdvance, submitTestClaim } from './support/money-requests';
import { SAMPLE_PDF } from './support/sample-files';
import { createTestCli } from './support/test-cli';
import { requireSuccess } from './support/test-client';
import type { TestCompany, TestEmployee } from './support/test-company';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
after(server.stop);

let company: TestCompany;
let employee: TestEmployee;
/** Claims 1,250.50. Every test claim has a copy of the same photo. */
let claimId: string;

beforeEach(async () => {
  company = await server.createCompany();
  employee = await company.addEmployee({ code: 'E1' });
  claimId = (await submitTestClaim(employee)).id;
});

function decideClaim(status: string, approved_amount?: string, id = claimId) {
  return company.admin.patch(`/admin/expense-claims/${id}`, {
    status,
    approved_amount,
  });
}

describe('the approved amount', () => {
  it('is the whole claim by default', async () => {
    assert.equal(
      (await decideClaim('approved')).body.approved_amount,
      '1250.50',
    );
  });

  it('can be a part, which the employee sees beside the claim', async () => {
    await decideClaim('approved', '1000');
    const { body } = await employee.get(`/expense-claims/${claimId}`);
    assert.deepEqual(
      [body.approved_amount, body.amount],
      ['1000.00', '1250.50'],
    );
  });

  it('stays when the claim is reimbursed', async () => {
    await decideClaim('approved', '1000');
    assert.equal(
      (await decideClaim('reimbursed')).body.approved_amount,
      '1000.00',
    );
  });

  it('is cleared by a rejection', async () => {
    await decideClaim('approved', '1000');
    assert.equal((await decideClaim('rejected')).body.approved_amount, null);
  });

  it('can be corrected without moving the approval', async () => {
    const { approved_at } = (await decideClaim('approved', '100')).body;
    const { body } = await decideClaim('approved', '1000');
    assert.deepEqual(
      [body.approved_amount, body.approved_at],
      ['1000.00', approved_at],
    );
  });

  it('cannot be corrected after the reimbursement', async () => {
    await decideClaim('approved');
    await decideClaim('reimbursed');
    assertError(
      await decideClaim('approved', '1000'),
      409,
      'invalid_transition',
    );
  });

  for (const [status, amount, expectedCode] of [
    ['approved', '1250.51', 'approved_over_claimed'],
    ['approved', '10.005', 'too_many_decimals'],
    ['rejected', '10', 'amount_needs_approval'],
  ] as const) {
    it(`is refused as ${expectedCode}`, async () => {
      assertError(await decideClaim(status, amount), 422, expectedCode);
    });
  }

  it("is the export's Amount, which payroll pays", async () => {
    await decideClaim('approved', '1000');
    const csv = await requireSuccess(
      company.admin.get('/admin/exports/expense-claims?month=2027-02'),
    );
    const [row] = Papa.parse<Record<string, string>>(String(csv), {
      header: true,
    }).data;
    assert.deepEqual([row?.Amount, row?.Claimed], ['1000.00', '1250.50']);
  });

  it('is set by approve --amount', async () => {
    const cli = await createTestCli(server, company);
    const [claim] = await cli.readJson('approve', claimId, '--amount', '1000');
    assert.equal(claim.approved_amount, '1000.00');
  });

  it('stops approve --amount from approving an advance in full', async () => {
    const cli = await createTestCli(server, company);
    const { id } = await submitTestAdvance(company, employee);
    assert.match(
      await cli.readError('approve', id, '--amount', '1000'),
      /No claim has/,
    );
  });
});

describe('a receipt that was already claimed', () => {
  async function listDuplicateClaimIds({ id }: { id: string }) {
    const claim: ClaimForReview = await requireSuccess(
      company.admin.get(`/admin/expense-claims/${id}`),
    );
    return claim.duplicate_receipts.map(duplicate => duplicate.claim_id);
  }

  it('is found when it is uploaded again', async () => {
    assert.deepEqual(
      await listDuplicateClaimIds(await submitTestClaim(employee)),
      [claimId],
    );
  });

  it("is found in a colleague's claim", async () => {
    const claim = await submitTestClaim(await company.addEmployee());
    assert.deepEqual(await listDuplicateClaimIds(claim), [claimId]);
  });

  it('is found by its path if it has no digest', async () => {
    const { receipt_paths } = (await employee.get(`/expense-claims/${claimId}`))
      .body;
    await server.context.db.query('UPDATE media SET digest = NULL');
    const claim = await submitTestClaim(employee, { receipt_paths });
    assert.deepEqual(await listDuplicateClaimIds(claim), [claimId]);
  });

  it('is not revealed to the colleague', async () => {
    const colleague = await company.addEmployee();
    const { id } = await submitTestClaim(colleague);
    const { body } = await colleague.get(`/expense-claims/${id}`);
    assert.ok(!JSON.stringify(body).includes(claimId));
  });

  it("does not match another company's claim", async () => {
    company = await server.createCompany();
    assert.deepEqual(
      await listDuplicateClaimIds(
        await submitTestClaim(await company.addEmployee()),
      ),
      [],
    );
  });

  it('does not match a different file', async () => {
    const { path } = await requireSuccess(
      employee.upload('/media', SAMPLE_PDF, { kind: 'receipt' }),
    );
    assert.deepEqual(
      await listDuplicateClaimIds(
        await submitTestClaim(employee, { receipt_paths: [path] }),
      ),
      [],
    );
  });

  it('does not match a rejected claim', async () => {
    await decideClaim('rejected');
    assert.deepEqual(
      await listDuplicateClaimIds(await submitTestClaim(employee)),
      [],
    );
  });

  it('marks the first claim only once the second is approved', async () => {
    const { id: secondId } = await submitTestClaim(employee);
    assert.deepEqual(await listDuplicateClaimIds({ id: claimId }), []);
    await decideClaim('approved', undefined, secondId);
    assert.deepEqual(await listDuplicateClaimIds({ id: claimId }), [secondId]);
  });

  it('is marked in the inbox', async () => {
    await submitTestClaim(employee);
    const cli = await createTestCli(server, company);
    assert.match(await cli.readText('inbox'), /receipt already claimed/);
  });

  it('is named by show, with its claimant', async () => {
    const { id } = await submitTestClaim(await company.addEmployee());
    const cli = await createTestCli(server, company);
    assert.match(
      await cli.readText('show', id),
      new RegExp(`Same receipt in +${claimId.slice(0, 8)} of .*E1`),
    );
  });
});
