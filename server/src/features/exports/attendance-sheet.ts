import type { DateRange } from '@muster/domain/api/fields';
import { computeAttendance } from '@muster/domain/attendance/compute';
import type { AttendanceTotals } from '@muster/domain/attendance/schemas';
import {
  buildMusterRollEntry,
  type MusterRollEntry,
} from '@muster/domain/exports/muster-roll';
import { listDates } from '@muster/domain/time/calendar';
import { listAttendanceRows } from '../attendance/queries';
import { toAttendanceInputs } from '../attendance/service';
import type { AdminActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { collectPages } from '../../core/db/iterate-pages';
import { requireRecord } from '../../core/errors';
import { listLeaveTypes } from '../leave/type-queries';
import { listRollEmployees, type RollEmployee } from './queries';
import {
  EMPLOYEE_COLUMNS,
  createSheet,
  defineColumn,
  type Column,
  type Sheet,
} from './sheet';

/** Small, because computing a batch blocks the event loop that also serves punches. */
const EMPLOYEES_PER_BATCH = 20;

type RollRow = RollEmployee & MusterRollEntry & { totals: AttendanceTotals };

function listColumns(
  range: DateRange,
  leaveTypeNames: string[],
): Column<RollRow>[] {
  const defineTotal = (heading: string, getValue: (row: RollRow) => number) =>
    defineColumn(heading, 'number', getValue);
  return [
    ...EMPLOYEE_COLUMNS,
    defineColumn('Site', 'text', row => row.site_name, 18),
    defineColumn('Joined', 'date', row => row.joined_on),
    defineColumn('Left', 'date', row => row.left_on),
    ...listDates(range.from, range.to).map((date, index) =>
      defineColumn<RollRow>(date, 'text', row => row.marks[index] ?? null),
    ),
    defineTotal('Present days', row => row.presentDays),
    defineTotal('Missing punch days', row => row.missingPunchDays),
    defineTotal('Absent days', row => row.absentDays),
    defineTotal('Leave days', row => row.leaveDays),
    defineTotal('Week-offs', row => row.totals.week_off_days),
    defineTotal('Holidays', row => row.totals.holiday_days),
    defineTotal('Days off worked', row => row.workedDaysOff),
    ...leaveTypeNames.map(name =>
      defineTotal(
        `Leave hours: ${name}`,
        row => row.leaveHoursByType.get(name) ?? 0,
      ),
    ),
    defineTotal('Worked hours', row =>
      Number((row.totals.worked_minutes / 60).toFixed(2)),
    ),
    defineTotal('Worked minutes', row => row.totals.worked_minutes),
    defineTotal('Late days', row => row.totals.late_days),
    defineTotal('Late minutes', row => row.totals.late_minutes),
    defineTotal('Early days', row => row.totals.early_days),
    defineTotal('Early minutes', row => row.totals.early_minutes),
    defineTotal('Flagged punches', row => row.flaggedPunchCount),
    defineTotal(
      'Pending regularizations',
      row => row.pendingRegularizationCount,
    ),
  ];
}

async function* computeRows(
  { db, clock }: Context,
  actor: AdminActor,
  employees: RollEmployee[],
  range: DateRange,
): AsyncGenerator<RollRow[]> {
  const nowMs = clock.now();
  for (let index = 0; index < employees.length; index += EMPLOYEES_PER_BATCH) {
    const batch = employees.slice(index, index + EMPLOYEES_PER_BATCH);
    const employeeIds = batch.map(employee => employee.id);
    const sources = await listAttendanceRows(
      db,
      actor.companyId,
      employeeIds,
      range,
    );
    yield batch.map(employee => {
      const source = sources.find(row => row.employee_id === employee.id);
      const inputs = toAttendanceInputs(
        requireRecord(source, 'employee'),
        range,
      );
      const { days, totals } = computeAttendance(inputs, nowMs);
      return {
        ...employee,
        ...buildMusterRollEntry(days),
        totals,
      };
    });
  }
}

/** The muster roll: a row for each employee, and a column for each date. */
export async function createAttendanceSheet(
  context: Context,
  actor: AdminActor,
  range: DateRange,
): Promise<Sheet> {
  const employees = await listRollEmployees(context.db, actor, range);
  const leaveTypes = await collectPages(page =>
    listLeaveTypes(context.db, actor.companyId, page),
  );
  const columns = listColumns(
    range,
    leaveTypes.map(leaveType => leaveType.name),
  );
  return createSheet(columns, computeRows(context, actor, employees, range));
}
