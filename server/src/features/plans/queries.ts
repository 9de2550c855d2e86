import type { DateRange } from '@muster/domain/api/fields';
import type { ScheduleSources } from '@muster/domain/schedule/day-plans';
import type { ScheduledLeave } from '@muster/domain/schedule/schemas';
import sql, { type Sql } from 'sql-template-tag';
import { filterByDates } from '../../core/db/filters';
import {
  formatTimeColumn,
  toJsonArray,
  toJsonObject,
} from '../../core/db/json';
import { queryRow, queryRows, type Database } from '../../core/db/query';

export interface EmployeeScope {
  companyId: string;
  employeeId: string;
}

/** The columns of `ScheduleSources`, for a statement that reads `employees`. */
export function selectScheduleColumns(
  companyId: string | Sql,
  range: Record<keyof DateRange, string | Sql>,
): Sql {
  const company = sql`
    SELECT timezone, earlier_timezones, attendance_starts_on
    FROM companies
    WHERE id = ${companyId}`;
  const employment = sql`SELECT joined_on, left_on, earlier_periods`;
  const policies = sql`
    SELECT
      effective_on, attendance_mode, late_grace_min, week_offs,
      ${formatTimeColumn('shift_start')}, ${formatTimeColumn('shift_end')}
    FROM company_policies
    WHERE company_id = ${companyId}
    ORDER BY effective_on`;
  const holidays = sql`
    SELECT date, name
    FROM holidays
    WHERE company_id = ${companyId} AND ${filterByDates('date', range)}`;
  const shifts = sql`
    SELECT
      date, kind, works_on_holiday,
      ${formatTimeColumn('start_time')}, ${formatTimeColumn('end_time')}
    FROM shifts
    WHERE employee_id = employees.id AND ${filterByDates('date', range)}`;
  return sql`
    ${toJsonObject(company)} AS company,
    ${toJsonObject(employment)} AS employment,
    ${toJsonArray(policies)} AS policies,
    ${toJsonArray(holidays)} AS holidays,
    ${toJsonArray(shifts)} AS shifts`;
}

/** A JSON array of `ScheduledLeave`, for a statement that reads `employees`. */
export function selectScheduledLeave(
  range: DateRange,
  statuses: ScheduledLeave['status'][],
): Sql {
  return toJsonArray(sql`
    SELECT
      id, status, unit, start_date, end_date, half, hours,
      ${formatTimeColumn('start_time')},
      (SELECT name FROM leave_types WHERE id = leave_type_id) AS leave_type_name
    FROM leave_requests
    WHERE employee_id = employees.id
      AND status = ANY (${statuses})
      AND end_date >= ${range.from}
      AND start_date <= ${range.to}
    ORDER BY start_date, half, start_time`);
}

export function getRosterSources(
  db: Database,
  { companyId, employeeId }: EmployeeScope,
  range: DateRange,
) {
  return queryRow<ScheduleSources & { leave: ScheduledLeave[] }>(
    db,
    sql`
      SELECT
        ${selectScheduleColumns(companyId, range)},
        ${selectScheduledLeave(range, ['pending', 'approved'])} AS leave
      FROM employees
      WHERE company_id = ${companyId} AND id = ${employeeId}`,
    'get_roster_sources',
  );
}

export async function getSchedulesByEmployee(
  db: Database,
  companyId: string,
  employeeIds: string[],
  range: DateRange,
): Promise<Map<string, ScheduleSources>> {
  const rows = await queryRows<ScheduleSources & { id: string }>(
    db,
    sql`
      SELECT id, ${selectScheduleColumns(companyId, range)}
      FROM employees
      WHERE id = ANY (${employeeIds})`,
  );
  return new Map(rows.map(row => [row.id, row]));
}
