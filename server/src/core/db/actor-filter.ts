import type { StatusListQuery } from '@muster/domain/api/pagination';
import sql, { type Sql } from 'sql-template-tag';
import type { Actor } from '../auth/actors';
import { filterByValue } from './filters';

/** Admits an employee's own rows, or all rows of an admin's company. */
export function filterByActor(actor: Actor): Sql {
  return actor.kind === 'employee'
    ? sql`employee_id = ${actor.employeeId}`
    : sql`company_id = ${actor.companyId}`;
}

/** `filterByActor`, narrowed to the employee and the status that a list asks for. */
export function filterByListQuery(actor: Actor, query: StatusListQuery): Sql {
  return sql`
    ${filterByActor(actor)}
    AND ${filterByValue('employee_id', query.employee_id)}
    AND ${filterByValue('status', query.status)}`;
}
