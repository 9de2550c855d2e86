import {
  getPeriodAsOf,
  type Employment,
} from '@muster/domain/employees/employment';
import type { Employee } from '@muster/domain/employees/schemas';
import type { TimesheetListQuery } from '@muster/domain/timesheets/admin-endpoints';
import sql, { type Sql } from 'sql-template-tag';
import { EMPLOYEE_ORDER, EXPORT_ORDER } from '../../core/db/employee-filters';
import { filterByValue } from '../../core/db/filters';
import { queryPage } from '../../core/db/pagination';
import { queryRows, type Database } from '../../core/db/query';
import { filterEmployedInRange } from '../attendance/queries';
import { selectChangedRanges } from './changed-date-queries';
import { getComputedRange, type PeriodScope } from './scope';

type EmployeeRow = Pick<
  Employee,
  'id' | 'code' | 'full_name' | 'email' | 'joined_on' | 'left_on'
>;

export type TimesheetEmployee = EmployeeRow & { site_name: string | null };

/** Those who may have a timesheet. An earlier leaver can have one of adjustments alone. */
function filterCandidates(scope: PeriodScope): Sql {
  const { calendar, period, adjustable, zoneHistory } = scope;
  const isInCompany = sql`company_id = ${calendar.companyId}`;
  if (period.status === 'closed') {
    return sql`${isInCompany} AND EXISTS (
      SELECT FROM timesheets WHERE employee_id = employees.id AND month = ${period.month}
    )`;
  }
  const range = getComputedRange(scope);
  const hasChanges = adjustable
    ? sql`EXISTS (${selectChangedRanges(adjustable.all)})`
    : sql`FALSE`;
  return sql`${isInCompany} AND (${filterEmployedInRange(range, zoneHistory)} OR ${hasChanges})`;
}

export function listCandidatePage(
  scope: PeriodScope,
  query: TimesheetListQuery,
) {
  return queryPage<{ id: string }>(scope.db, query, {
    select: sql`id`,
    from: sql`employees`,
    where: [filterCandidates(scope), filterByValue('id', query.employee_id)],
    orderBy: EMPLOYEE_ORDER,
    direction: 'ASC',
  });
}

/** In the order of the exports, which for a closed period is that of its closing. */
export function listCandidates(scope: PeriodScope) {
  const { db, calendar, period } = scope;
  return queryRows<{ id: string }>(
    db,
    period.status === 'closed'
      ? sql`
          SELECT employee_id AS id FROM timesheets
          WHERE company_id = ${calendar.companyId} AND month = ${period.month}
          ORDER BY position`
      : sql`SELECT id FROM employees WHERE ${filterCandidates(scope)} ORDER BY ${EXPORT_ORDER}`,
  );
}

/** Each has the employment dates that applied on `date`, whatever came later. */
export async function listEmployeeRows(
  db: Database,
  ids: string[],
  date: string,
): Promise<EmployeeRow[]> {
  const rows = await queryRows<EmployeeRow & Employment>(
    db,
    sql`
      SELECT id, code, full_name, email, joined_on, left_on, earlier_periods
      FROM employees
      WHERE id = ANY (${ids})`,
  );
  return rows.map(({ earlier_periods, ...row }) => ({
    ...row,
    ...getPeriodAsOf({ ...row, earlier_periods }, date),
  }));
}
