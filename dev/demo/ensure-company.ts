import { issueAdminKey } from '../../server/src/features/admin-keys/service';
import { getCompany } from '../../server/src/features/company/queries';
import { buildOperatorActor } from '../../server/src/features/company/service';
import type { Context } from '../../server/src/core/context';
import { SettingsError } from '../../server/src/core/settings';
import { runWrite } from '../../server/src/core/writes/run-write';
import { DEMO_COMPANY_NAME, seedDemoCompany } from './company';

/** Issued only after seeding, so a company without this key is incomplete. */
const PANEL_KEY_NAME = 'preview panel';

async function findDemoCompany({ db }: Context) {
  const { rows } = await db.query<{ id: string; is_complete: boolean }>(
    `SELECT id, EXISTS (
       SELECT FROM admin_keys WHERE company_id = companies.id AND name = $2
     ) AS is_complete
     FROM companies WHERE name = $1`,
    [DEMO_COMPANY_NAME, PANEL_KEY_NAME],
  );
  return rows[0];
}

async function deleteDemoCompany({ db }: Context, id: string): Promise<void> {
  const otherCompanies = await db.query(
    'SELECT FROM companies WHERE id <> $1',
    [id],
  );
  if (otherCompanies.rowCount) {
    throw new SettingsError(
      'Rebuilding the demo company empties the database, and this one holds other companies. Set DATABASE_URL to a new database.',
    );
  }
  await db.query('TRUNCATE companies CASCADE');
}

/** Returns the company's id, seeding it if it is missing or incomplete. */
export async function ensureDemoCompany(
  context: Context,
  { shouldReset }: { shouldReset: boolean },
): Promise<string> {
  const existing = await findDemoCompany(context);
  if (existing?.is_complete && !shouldReset) {
    return existing.id;
  }
  if (existing) {
    await deleteDemoCompany(context, existing.id);
  }
  const { id } = await seedDemoCompany(context);
  return id;
}

/** Only a key's hash is stored, so every start issues a new one. */
export async function issuePanelKey(
  context: Context,
  companyId: string,
): Promise<string> {
  const company = await getCompany(context.db, companyId);
  const actor = buildOperatorActor(context, 'demo', company);
  const key = await runWrite(context, actor, write =>
    issueAdminKey(write, PANEL_KEY_NAME),
  );
  return key.admin_key;
}
