import sql, { type Sql } from 'sql-template-tag';
import type { Actor } from '../auth/actors';

/** Admits an employee's own rows, or all rows of an admin's company. */
export function filterByActor(actor: Actor): Sql {
  return actor.kind === 'employee'
    ? sql`employee_id = ${actor.employeeId}`
    : sql`company_id = ${actor.companyId}`;
}
