import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import type { Advance } from '@muster/domain/advances/schemas';
import pg from 'pg';
import { createTemporaryDatabase, dropDatabase } from '../../dev/database';
import { readPdfPages } from './support/payslips';
import {
  getFixturePaths,
  type FixtureManifest,
} from './support/stored-installation';
import { requireSuccess } from './support/test-client';
import { startTestServer } from './support/test-server';

// The stored installation has no paid-out advance. This instant is 1 February in Kolkata.
const PAY_OUT_ADVANCE = `
  UPDATE public.advances
  SET status = 'disbursed', disbursed_at = '2027-01-31T20:00:00Z'
  WHERE status = 'approved'`;

const paths = getFixturePaths('1.0.0');
const manifest: FixtureManifest = JSON.parse(
  await readFile(paths.manifest, 'utf8'),
);
const databaseUrl = await createTemporaryDatabase();
const client = new pg.Client(databaseUrl);
await client.connect();
await client.query(await readFile(paths.database, 'utf8'));
await client.query(PAY_OUT_ADVANCE);
await client.end();

const server = await startTestServer({
  startTime: manifest.storedAt,
  environment: { DATABASE_URL: databaseUrl, SECRET_KEY: manifest.secretKey },
});
const admin = server.createClient(manifest.adminKey);
after(async () => {
  await server.stop();
  await dropDatabase(databaseUrl);
});

async function getFirstItem(path: string) {
  return (await requireSuccess(admin.get(path))).items[0];
}

test('a payslip of 1.0.0 keeps the account that applied at the upgrade', async () => {
  const { id, bankAccount } = manifest.employee;
  await requireSuccess(
    admin.patch(`/admin/employees/${id}`, { bank_account: '001234560000' }),
  );

  const { pdf_path } = await getFirstItem(`/admin/payslips?employee_id=${id}`);
  const [lines] = await readPdfPages(
    await requireSuccess(admin.get(`/admin${pdf_path}`)),
  );
  assert.ok(lines?.includes(`••••${bankAccount.slice(-4)}`));
});

test('a claim that 1.0.0 approved is approved in full', async () => {
  const claim = await getFirstItem('/admin/expense-claims?status=approved');
  assert.equal(claim.approved_amount, '1250.50');
});

test('an advance that 1.0.0 paid out gets dated instalments', async () => {
  const { schedule }: Advance = await getFirstItem(
    '/admin/advances?status=disbursed',
  );
  assert.deepEqual(
    schedule.map(instalment => instalment.month),
    ['2027-03', '2027-04', '2027-05'],
  );
});
