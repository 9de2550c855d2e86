import type { DateRange } from '@muster/domain/api/fields';
import type {
  AttendanceListQuery,
  EmployeeAttendance,
} from '@muster/domain/attendance/admin-endpoints';
import { getRangeBounds } from '@muster/domain/attendance/input-bounds';
import type { AttendanceInputs } from '@muster/domain/attendance/schemas';
import type { ZoneHistory } from '@muster/domain/company/zone-history';
import type { ScheduleSources } from '@muster/domain/schedule/day-plans';
import sql, { type Sql } from 'sql-template-tag';
import type { AdminActor } from '../../core/auth/actors';
import {
  EMPLOYEE_ORDER,
  filterByEmployment,
} from '../../core/db/employee-filters';
import { filterByLocalDates } from '../../core/db/filters';
import { queryPage } from '../../core/db/pagination';
import { queryRow, queryRows, type Database } from '../../core/db/query';
import {
  NESTED_PUNCH_COLUMNS,
  selectHistoryColumns,
  selectVoidedPunches,
  toSqlBounds,
} from './history-queries';
import { selectScheduledLeave, type EmployeeScope } from '../plans/queries';

export interface AttendanceRow
  extends
    ScheduleSources,
    Omit<AttendanceInputs, 'from' | 'to' | 'plans'>,
    Pick<EmployeeAttendance, 'employee_id' | 'code' | 'full_name'> {}

function selectAttendanceRows(companyId: string, range: DateRange): Sql {
  const bounds = toSqlBounds(getRangeBounds(range));
  return sql`
    SELECT
      employees.id AS employee_id, code, full_name, joined_on, left_on, timezone,
      ${selectHistoryColumns(bounds, NESTED_PUNCH_COLUMNS)},
      ${selectVoidedPunches(bounds)} AS voided_punches,
      ${selectScheduledLeave(bounds, ['approved'])} AS approved_leave
    FROM employees
    JOIN companies ON companies.id = employees.company_id
    WHERE employees.company_id = ${companyId}`;
}

export function selectAttendanceRow(
  { companyId, employeeId }: EmployeeScope,
  range: DateRange,
): Sql {
  return sql`${selectAttendanceRows(companyId, range)} AND employees.id = ${employeeId}`;
}

export function getAttendanceRow(
  db: Database,
  employee: EmployeeScope,
  range: DateRange,
) {
  return queryRow<AttendanceRow>(
    db,
    selectAttendanceRow(employee, range),
    'get_attendance_row',
  );
}

/** In the order of `employeeIds`. */
export function listAttendanceRows(
  db: Database,
  companyId: string,
  employeeIds: string[],
  range: DateRange,
) {
  return queryRows<AttendanceRow>(
    db,
    sql`
      ${selectAttendanceRows(companyId, range)} AND employees.id = ANY (${employeeIds})
      ORDER BY array_position(${employeeIds}, employees.id)`,
  );
}

/** Filters `employees` to those who were employed or punched in `range`, leavers included. */
export function filterEmployedInRange(
  range: DateRange,
  zoneHistory: ZoneHistory,
): Sql {
  return sql`
    ${filterByEmployment(range)}
    OR EXISTS (
      SELECT FROM punches
      WHERE employee_id = employees.id AND ${filterByLocalDates('taken_at', range, zoneHistory)}
    )`;
}

export function listAttendanceEmployees(
  db: Database,
  actor: AdminActor,
  query: AttendanceListQuery & DateRange,
) {
  const isInRange = filterEmployedInRange(query, actor.zoneHistory);
  return queryPage<{ id: string }>(db, query, {
    select: sql`id`,
    from: sql`employees`,
    where: [
      sql`company_id = ${actor.companyId}`,
      query.employee_id ? sql`id = ${query.employee_id}` : isInRange,
    ],
    orderBy: EMPLOYEE_ORDER,
    direction: 'ASC',
  });
}
