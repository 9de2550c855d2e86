import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { DEMO_COMPANY_NAME } from '../../dev/demo/company';
import {
  ensureDemoCompany,
  issuePanelKey,
} from '../../dev/demo/ensure-company';
import { DEMO_LOGINS } from '../../dev/demo/logins';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const { context } = server;
beforeEach(() => context.db.query('TRUNCATE companies CASCADE'));
after(server.stop);

async function listCompanyIds(): Promise<string[]> {
  const { rows } = await context.db.query('SELECT id FROM companies');
  return rows.map(row => row.id);
}

test('a complete demo company is kept', async () => {
  const { id } = await server.createCompany({ name: DEMO_COMPANY_NAME });
  await issuePanelKey(context, id);

  await ensureDemoCompany(context, { shouldReset: false });

  assert.deepEqual(await listCompanyIds(), [id]);
});

test('a demo company whose seeding was interrupted is replaced', async () => {
  const incomplete = await server.createCompany({ name: DEMO_COMPANY_NAME });
  await incomplete.addEmployee({ email: DEMO_LOGINS.office.email });

  const id = await ensureDemoCompany(context, { shouldReset: false });

  assert.notEqual(id, incomplete.id);
  assert.deepEqual(await listCompanyIds(), [id]);
});

test('a reset is refused when the database holds another company', async () => {
  await server.createCompany({ name: DEMO_COMPANY_NAME });
  await server.createCompany();

  await assert.rejects(
    ensureDemoCompany(context, { shouldReset: true }),
    /holds other companies/,
  );

  assert.equal((await listCompanyIds()).length, 2);
});
