import type { Employee } from '@muster/domain/employees/schemas';
import sql, { raw, type Sql } from 'sql-template-tag';
import { EMPLOYEE_ORDER } from '../../core/db/employee-filters';
import { queryRows, type Database } from '../../core/db/query';

export type EmployeeIdentity = Pick<
  Employee,
  'id' | 'code' | 'email' | 'full_name' | 'active' | 'left_on'
>;

function listEmployeesWhere(db: Database, companyId: string, condition: Sql) {
  return queryRows<EmployeeIdentity>(
    db,
    sql`
      SELECT id, code, email, full_name, active, left_on
      FROM employees
      WHERE company_id = ${companyId} AND (${condition})
      ORDER BY ${raw(EMPLOYEE_ORDER.join())}`,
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
