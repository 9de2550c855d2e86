import type { ImportKind } from '@muster/domain/imports/schemas';
import sql from 'sql-template-tag';
import { toJsonArray } from '../../core/db/json';
import { executeStatement, queryRow, queryRows } from '../../core/db/query';
import type { Database } from '../../core/db/query';
import type { EmployeeRow } from '../employees/queries';
import type { CompanyData } from './import-context';

export function getCompanyData(
  db: Database,
  companyId: string,
  kind: ImportKind,
) {
  const ofCompany = sql`WHERE company_id = companies.id`;
  return queryRow<CompanyData>(
    db,
    sql`
      SELECT
        currency,
        ${toJsonArray(sql`SELECT id, code, email, full_name, site_id, active, joined_on, left_on, earlier_periods FROM employees ${ofCompany}`)} AS employees,
        ${toJsonArray(sql`SELECT id, name FROM sites ${ofCompany} ORDER BY name`)} AS sites,
        ${toJsonArray(sql`SELECT id, name, limited AND accrual = 'none' AS needs_entitlement FROM leave_types ${ofCompany} ORDER BY name`)} AS "leaveTypes",
        ${toJsonArray(sql`SELECT date, name, site_ids FROM holidays ${ofCompany}`)} AS holidays,
        ARRAY(
          SELECT concat_ws(',', employee_id, year, leave_type_id) FROM leave_balances
          ${ofCompany} AND entitled_hours IS NOT NULL AND ${kind} = 'leave-balances'
        ) AS "entitlementKeys",
        ARRAY(
          SELECT ARRAY[heading, answer] FROM import_answers ${ofCompany} AND kind = ${kind}
        ) AS "rememberedAnswers"
      FROM companies
      WHERE id = ${companyId}`,
  );
}

export function upsertAnswer(
  db: Database,
  companyId: string,
  { kind, heading, answer }: Record<'kind' | 'heading' | 'answer', string>,
) {
  return executeStatement(
    db,
    sql`
      INSERT INTO import_answers VALUES (${companyId}, ${kind}, ${heading}, ${answer})
      ON CONFLICT (company_id, kind, heading) DO UPDATE SET answer = excluded.answer`,
  );
}

export function lockEmployeeRows(
  db: Database,
  companyId: string,
  ids: string[],
) {
  return queryRows<EmployeeRow>(
    db,
    sql`
      SELECT *
      FROM employees
      WHERE company_id = ${companyId} AND id = ANY (${ids})
      ORDER BY id
      FOR NO KEY UPDATE`,
  );
}

/** Searches every company: an address names one active employee in the installation. */
export function listActiveEmailOwners(db: Database, emails: string[]) {
  return queryRows<{ id: string; email: string }>(
    db,
    sql`SELECT id, email FROM employees WHERE active AND email = ANY (${emails})`,
  );
}
