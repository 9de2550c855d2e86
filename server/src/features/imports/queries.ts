import type { CompanyData } from './kinds/definition';
import sql from 'sql-template-tag';
import { toJsonArray } from '../../core/db/json';
import { queryRow, queryRows, type Database } from '../../core/db/query';
import type { EmployeeRow } from '../employees/queries';

export function getCompanyData(db: Database, companyId: string) {
  const ofCompany = sql`WHERE company_id = companies.id`;
  return queryRow<CompanyData>(
    db,
    sql`
      SELECT
        currency,
        ${toJsonArray(sql`SELECT id, code, email, site_id, active, joined_on, left_on, earlier_periods FROM employees ${ofCompany}`)} AS employees,
        ${toJsonArray(sql`SELECT id, name FROM sites ${ofCompany} ORDER BY name`)} AS sites,
        ${toJsonArray(sql`SELECT id, name FROM leave_types ${ofCompany} ORDER BY name`)} AS "leaveTypes",
        ${toJsonArray(sql`SELECT date, name, site_ids FROM holidays ${ofCompany}`)} AS holidays
      FROM companies
      WHERE id = ${companyId}`,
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
