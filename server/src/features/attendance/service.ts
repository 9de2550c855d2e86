import { dateRangeSchema, type DateRange } from '@muster/domain/api/fields';
import type { Page } from '@muster/domain/api/pagination';
import type {
  AttendanceListQuery,
  EmployeeAttendance,
} from '@muster/domain/attendance/admin-endpoints';
import { computeAttendance } from '@muster/domain/attendance/compute';
import { getRangeBounds } from '@muster/domain/attendance/input-bounds';
import type {
  Attendance,
  AttendanceInputs,
} from '@muster/domain/attendance/schemas';
import { buildDayPlans } from '@muster/domain/schedule/day-plans';
import {
  countDaysBetween,
  getMonth,
  getMonthRange,
} from '@muster/domain/time/calendar';
import type { AdminActor, EmployeeActor } from '../../core/auth/actors';
import { type Context, getToday } from '../../core/context';
import type { Database } from '../../core/db/query';
import { parseInput } from '../../core/parse-input';
import { splitIntoBatches } from '../../core/split-into-batches';
import type { EmployeeScope } from '../plans/queries';
import {
  getAttendanceRow,
  listAttendanceEmployees,
  listAttendanceRows,
  type AttendanceRow,
} from './queries';

/** Bounds a page's memory, and the time for which it blocks the event loop. */
const MAX_DAYS_PER_PAGE = 5000;

/** Enough to make planning a statement negligible. Computing them blocks the event loop. */
const EMPLOYEES_PER_BATCH = 40;

export function batchEmployeeIds(employees: { id: string }[]) {
  const ids = employees.map(employee => employee.id);
  return splitIntoBatches(ids, EMPLOYEES_PER_BATCH);
}

export function toAttendanceInputs(
  row: AttendanceRow,
  range: DateRange,
): AttendanceInputs {
  return {
    from: range.from,
    to: range.to,
    timezone: row.timezone,
    joined_on: row.joined_on,
    left_on: row.left_on,
    plans: buildDayPlans(row, getRangeBounds(range)),
    sites: row.sites,
    punches: row.punches,
    voided_punches: row.voided_punches,
    discarded_punches: row.discarded_punches,
    pending_regularizations: row.pending_regularizations,
    approved_leave: row.approved_leave,
  };
}

/** Takes one round trip, whose cost does not grow with the employee's history. */
export async function loadAttendanceInputs(
  db: Database,
  employee: EmployeeScope,
  range: DateRange,
): Promise<AttendanceInputs> {
  return toAttendanceInputs(await getAttendanceRow(db, employee, range), range);
}

export async function getAttendance(
  { db, clock }: Context,
  actor: EmployeeActor,
  range: DateRange,
): Promise<Attendance & { inputs: AttendanceInputs }> {
  const inputs = await loadAttendanceInputs(db, actor, range);
  // The days repeat the punches. Adjacent, more of them fall within gzip's 32 KB window.
  const { punches, ...otherInputs } = inputs;
  return {
    inputs: { ...otherInputs, punches },
    ...computeAttendance(inputs, clock.now()),
  };
}

async function computeAttendancePage(
  { db, clock }: Context,
  actor: AdminActor,
  query: AttendanceListQuery & DateRange,
): Promise<Page<EmployeeAttendance>> {
  const dayCount = countDaysBetween(query.from, query.to) + 1;
  const limit = Math.min(query.limit, Math.floor(MAX_DAYS_PER_PAGE / dayCount));
  const employees = await listAttendanceEmployees(db, actor, {
    ...query,
    limit,
  });
  const employeeIds = employees.items.map(employee => employee.id);
  const rows = await listAttendanceRows(
    db,
    actor.companyId,
    employeeIds,
    query,
  );
  const nowMs = clock.now();
  const items = rows.map(row => ({
    employee_id: row.employee_id,
    code: row.code,
    full_name: row.full_name,
    ...computeAttendance(toAttendanceInputs(row, query), nowMs),
  }));
  return { items, next_cursor: employees.next_cursor };
}

function resolveRange(query: AttendanceListQuery, today: string): DateRange {
  const { to = today, from = getMonthRange(getMonth(to)).from } = query;
  return parseInput(dateRangeSchema, { from, to });
}

/** A page can hold fewer than `query.limit` employees; follow `next_cursor`. */
export async function listAttendance(
  context: Context,
  actor: AdminActor,
  query: AttendanceListQuery,
): Promise<Page<EmployeeAttendance>> {
  const today = getToday(context, actor);
  const page = await computeAttendancePage(context, actor, {
    ...query,
    ...resolveRange(query, today),
  });
  const hasStatus = ({ days }: Attendance) =>
    days.some(day => day.status === query.status);
  return query.status ? { ...page, items: page.items.filter(hasStatus) } : page;
}
