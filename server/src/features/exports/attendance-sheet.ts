import type { DateRange } from '@muster/domain/api/fields';
import { sumBy } from '@muster/domain/collections/sum-by';
import { getMonth, listDates } from '@muster/domain/time/calendar';
import type { AdminActor } from '../../core/auth/actors';
import { loadMusterRollRows } from '../timesheets/load-timesheets';
import { listLeaveTypeNames } from '../timesheets/period-queries';
import type { MusterRollRow } from '../timesheets/queries';
import { loadPeriodScope } from '../timesheets/scope';
import {
  EMPLOYEE_COLUMNS,
  createSheet,
  defineColumn,
  type Column,
  type Sheet,
  type SheetSource,
} from './sheet';
import {
  defineFigureColumn,
  iterateExportedTimesheets,
  type ExportedTimesheet,
} from './timesheet-sheet';

type ExportedRoll = ExportedTimesheet<MusterRollRow>;

function listColumns(
  range: DateRange,
  leaveTypeNames: string[],
): Column<ExportedRoll>[] {
  const defineTotal = (
    heading: string,
    getValue: (row: ExportedRoll) => number,
  ) => defineColumn(heading, 'number', getValue);
  return [
    ...EMPLOYEE_COLUMNS,
    defineColumn('Site', 'text', row => row.site_name, 18),
    defineColumn('Joined', 'date', row => row.joined_on),
    defineColumn('Left', 'date', row => row.left_on),
    ...listDates(range.from, range.to).map((date, index) =>
      defineColumn<ExportedRoll>(
        date,
        'text',
        row => row.roll.marks[index] ?? null,
      ),
    ),
    defineTotal('Present days', row => row.roll.presentDays),
    defineTotal('Missing punch days', row => row.roll.missingPunchDays),
    defineTotal('Absent days', row => row.roll.absentDays),
    defineTotal('Leave days', row => row.roll.leaveDays),
    defineTotal('Week-offs', row => row.roll.totals.week_off_days),
    defineTotal('Holidays', row => row.roll.totals.holiday_days),
    defineFigureColumn('days_off_worked'),
    ...leaveTypeNames.map(name =>
      defineTotal(`Leave hours: ${name}`, row =>
        sumBy(row.roll.leaveCharges, charge =>
          charge.typeName === name ? charge.hours : 0,
        ),
      ),
    ),
    defineTotal('Worked hours', row =>
      Number((row.totals.worked_minutes / 60).toFixed(2)),
    ),
    defineFigureColumn('worked_minutes'),
    defineTotal('Late days', row => row.roll.totals.late_days),
    defineTotal('Late minutes', row => row.roll.totals.late_minutes),
    defineTotal('Early days', row => row.roll.totals.early_days),
    defineTotal('Early minutes', row => row.roll.totals.early_minutes),
    defineTotal('Flagged punches', row => row.roll.flaggedPunchCount),
    defineTotal(
      'Pending regularizations',
      row => row.roll.pendingRegularizationCount,
    ),
    defineFigureColumn('paid_days'),
    defineFigureColumn('unpaid_days'),
    defineTotal('Unpaid leave days', row =>
      sumBy(row.days, day => day.unpaid_leave_days),
    ),
    defineFigureColumn('overtime_minutes'),
  ];
}

/** The muster roll: a row for each employee, and a column for each date of the pay period. */
export async function createAttendanceSheet(
  { db, clock }: SheetSource,
  actor: AdminActor,
  monthRange: DateRange,
): Promise<Sheet> {
  const month = getMonth(monthRange.to);
  const scope = await loadPeriodScope(db, actor, month, clock.now());
  const leaveTypeNames = await listLeaveTypeNames(db, actor.companyId, month);
  return createSheet(
    listColumns(scope.period, leaveTypeNames),
    iterateExportedTimesheets(scope, loadMusterRollRows),
  );
}
