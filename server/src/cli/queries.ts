import type { Company } from '@muster/domain/company/schemas';
import type { Employee } from '@muster/domain/employees/schemas';
import sql, { raw, type Sql } from 'sql-template-tag';
import { queryRows, type Database } from '../core/db/query';

export type EmployeeIdentity = Pick<
  Employee,
  'id' | 'code' | 'email' | 'full_name' | 'active'
>;

export const INVITE_ACTION = 'invite';

export function listCompanies(db: Database) {
  return queryRows<Pick<Company, 'id' | 'name' | 'timezone' | 'currency'>>(
    db,
    sql`SELECT id, name, timezone, currency FROM companies ORDER BY name, id`,
  );
}

function listEmployeesWhere(db: Database, companyId: string, condition: Sql) {
  return queryRows<EmployeeIdentity>(
    db,
    sql`
      SELECT id, code, email, full_name, active
      FROM employees
      WHERE company_id = ${companyId} AND (${condition})
      ORDER BY email, id`,
  );
}

export function listEmployeesByIds(
  db: Database,
  companyId: string,
  ids: string[],
) {
  return listEmployeesWhere(db, companyId, sql`id = ANY (${ids})`);
}

/** `reference` is a code, an e-mail address or an id, in any letter case. */
export function listEmployeesByReference(
  db: Database,
  companyId: string,
  reference: string,
) {
  return listEmployeesWhere(
    db,
    companyId,
    sql`lower(${reference}) IN (lower(code), email, id::text)`,
  );
}

/** Active employees who are not signed in, and have no invitation in the audit log. */
export function listUninvitedEmployees(db: Database, companyId: string) {
  return listEmployeesWhere(
    db,
    companyId,
    sql`
      active
      AND NOT EXISTS (SELECT FROM sessions WHERE employee_id = employees.id)
      AND NOT EXISTS (
        SELECT FROM audit_entries WHERE employee_id = employees.id AND action = ${INVITE_ACTION}
      )`,
  );
}

/** `table` is SQL text, so it is always a literal. `hexPrefix` has no hyphens. */
export function listRecordsByIdPrefix(
  db: Database,
  companyId: string,
  table: string,
  hexPrefix: string,
) {
  const employeeColumn = table === 'employees' ? 'id' : 'employee_id';
  // A range, unlike LIKE, can use the primary key's index.
  return queryRows<{ id: string; employee_id: string }>(
    db,
    sql`
      SELECT id, ${raw(employeeColumn)} AS employee_id
      FROM ${raw(table)}
      WHERE company_id = ${companyId}
        AND id BETWEEN ${hexPrefix.padEnd(32, '0')} AND ${hexPrefix.padEnd(32, 'f')}`,
  );
}
