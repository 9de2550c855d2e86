import type { DateRange } from '@muster/domain/api/fields';
import type { ScheduleSources } from '@muster/domain/schedule/day-plans';
import type { ScheduledLeave } from '@muster/domain/schedule/schemas';
import { getEnclosingRange } from '@muster/domain/time/date-range';
import sql, { type Sql } from 'sql-template-tag';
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

/** A value, or a column of the outer query. */
type Parameter = string | Sql;

type RangeParameters = Record<keyof DateRange, Parameter>;

export const WORK_SITE_COLUMNS = sql`id, name, lat, lng, radius_m, earlier_areas`;

/** An array of the employee's sites, whose cost does not grow with the company's. */
function selectSiteIds(dateFilter: Sql, patternFilter: Sql): Sql {
  return sql`(
    employees.site_id || employees.other_site_ids || ARRAY(
      SELECT unnest(earlier.site_id || earlier.other_site_ids)
      FROM jsonb_to_recordset(employees.earlier_assignments) AS earlier (site_id uuid, other_site_ids uuid[])
      UNION ALL
      SELECT site_id FROM shifts
      WHERE employee_id = employees.id AND ${dateFilter} AND site_id IS NOT NULL
      UNION ALL
      SELECT unnest((SELECT site_ids FROM shift_patterns WHERE id = pattern_id))
      FROM employee_patterns
      WHERE ${patternFilter}
    )
  )`;
}

/** The columns of `ScheduleSources`, for a statement that reads `employees`. */
export function selectScheduleColumns(
  companyId: Parameter,
  { from, to }: RangeParameters,
  dateFilter = sql`date BETWEEN ${from} AND ${to}`,
): Sql {
  const patternFilter = sql`employee_id = employees.id AND starts_on <= ${to} AND ends_on >= ${from}`;
  const siteIds = selectSiteIds(dateFilter, patternFilter);
  const company = sql`
    SELECT timezone, earlier_timezones, attendance_starts_on
    FROM companies
    WHERE id = ${companyId}`;
  const employment = sql`
    SELECT
      joined_on, left_on, earlier_periods,
      employees.site_id, other_site_ids, rostered_only, earlier_assignments`;
  const policies = sql`
    SELECT
      effective_on, attendance_mode, late_grace_min, week_offs,
      ${formatTimeColumn('shift_start')}, ${formatTimeColumn('shift_end')}
    FROM company_policies
    WHERE company_id = ${companyId}
    ORDER BY effective_on`;
  const holidays = sql`
    SELECT id, date, name, site_ids
    FROM holidays
    WHERE company_id = ${companyId} AND ${dateFilter}
      AND (site_ids = '{}' OR site_ids && ${siteIds})`;
  const shifts = sql`
    SELECT
      date, kind, site_id, works_on_holiday,
      ${formatTimeColumn('start_time')}, ${formatTimeColumn('end_time')}
    FROM shifts
    WHERE employee_id = employees.id AND ${dateFilter}`;
  const patterns = sql`
    SELECT
      starts_on,
      ${toJsonObject(sql`SELECT days, works_on_holidays FROM shift_patterns WHERE id = pattern_id`)} AS pattern
    FROM employee_patterns
    WHERE ${patternFilter}
    ORDER BY starts_on DESC`;
  const sites = sql`SELECT ${WORK_SITE_COLUMNS} FROM sites WHERE id = ANY (${siteIds})`;
  return sql`
    ${toJsonObject(company)} AS company,
    ${toJsonObject(employment)} AS employment,
    ${toJsonArray(policies)} AS policies,
    ${toJsonArray(holidays)} AS holidays,
    ${toJsonArray(shifts)} AS shifts,
    ${toJsonArray(patterns)} AS patterns,
    ${toJsonArray(sites)} AS sites`;
}

/** A JSON array of `ScheduledLeave`, for a statement that reads `employees`. */
export function selectScheduledLeave(
  range: DateRange,
  statuses: ScheduledLeave['status'][],
): Sql {
  return toJsonArray(sql`
    SELECT
      id, status, unit, start_date, end_date, half, hours,
      paid IS NOT FALSE AS paid, applied_on, cancelled_dates,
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

async function getSchedules(
  db: Database,
  employeeIds: string[],
  columns: Sql,
): Promise<Map<string, ScheduleSources>> {
  const rows = await queryRows<ScheduleSources & { id: string }>(
    db,
    sql`SELECT id, ${columns} FROM employees WHERE id = ANY (${employeeIds})`,
  );
  return new Map(rows.map(row => [row.id, row]));
}

export function getSchedulesByEmployee(
  db: Database,
  companyId: string,
  employeeIds: string[],
  range: DateRange,
) {
  return getSchedules(db, employeeIds, selectScheduleColumns(companyId, range));
}

export function getSchedulesOnDates(
  db: Database,
  companyId: string,
  employeeIds: string[],
  dates: string[],
) {
  return getSchedules(
    db,
    employeeIds,
    selectScheduleColumns(
      companyId,
      getEnclosingRange(dates.map(date => ({ date }))),
      sql`date = ANY (${dates})`,
    ),
  );
}
