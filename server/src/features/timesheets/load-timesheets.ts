import type { DaySummary } from '@muster/domain/attendance/schemas';
import { buildMusterRollEntry } from '@muster/domain/exports/muster-roll';
import { computeTimesheet } from '@muster/domain/timesheets/compute';
import { requireRecord } from '../../core/errors';
import { loadLateChangeLookup, type LateChange } from './adjustments';
import { iterateEmployeeDays } from './employee-days';
import { listEmployeeRows } from './employee-queries';
import {
  listClosedTimesheets,
  listPendingLeave,
  type MusterRollRow,
  type TimesheetRow,
} from './queries';
import { getComputedRange, type PeriodScope } from './scope';

/** A row of an open period, and what it was computed from. */
interface ComputedTimesheet {
  row: TimesheetRow;
  days: DaySummary[];
  lateChanges: LateChange[];
  /** With no employment, punch or adjustment in the period, the row is neither shown nor stored. */
  isEmpty: boolean;
}

/** One for each of `employeeIds`, in their order. */
export async function* computeTimesheets(
  scope: PeriodScope,
  employeeIds: string[],
): AsyncGenerator<ComputedTimesheet> {
  const { db, period, nowMs } = scope;
  const { rules } = scope.calendar;
  const employees = await listEmployeeRows(db, employeeIds, period.to);
  const allPendingLeave = await listPendingLeave(db, employeeIds, period);
  const listLateChanges = await loadLateChangeLookup(scope, employeeIds);
  const employeeDays = iterateEmployeeDays(
    scope,
    employeeIds,
    getComputedRange(scope),
  );

  for await (const { employeeId, siteName, days: allDays } of employeeDays) {
    const days = allDays.filter(day => day.date >= period.from);
    const lateChanges = listLateChanges(employeeId, allDays);
    const adjustments = lateChanges.flatMap(change => change.adjustments);
    const isEmpty =
      adjustments.length === 0 &&
      !days.some(day => day.is_employed || day.punches.length > 0);
    const employee = requireRecord(
      employees.find(({ id }) => id === employeeId),
      'employee',
    );
    const pendingLeave = allPendingLeave.filter(
      request => request.employee_id === employeeId,
    );
    const timesheet = computeTimesheet({ days, rules, pendingLeave }, nowMs);
    const row = {
      ...timesheet,
      employee_id: employeeId,
      employee: { ...employee, site_name: siteName },
      adjustments,
      exceptions: [...lateChanges, timesheet].flatMap(part => part.exceptions),
    };
    yield { row, days, lateChanges, isEmpty };
  }
}

export function toMusterRollRow(
  { row, days }: ComputedTimesheet,
  { calendar }: PeriodScope,
): MusterRollRow {
  return { ...row, roll: buildMusterRollEntry(days, calendar.rules) };
}

/** A closed period's stored rows, or an open period's as of now. */
async function loadRows<Row>(
  scope: PeriodScope,
  employeeIds: string[],
  toRow: (timesheet: ComputedTimesheet, scope: PeriodScope) => Row,
): Promise<Row[] | MusterRollRow[]> {
  if (scope.period.status === 'closed') {
    return listClosedTimesheets(scope.db, scope.period.month, employeeIds);
  }
  const rows = [];
  for await (const timesheet of computeTimesheets(scope, employeeIds)) {
    if (!timesheet.isEmpty) {
      rows.push(toRow(timesheet, scope));
    }
  }
  return rows;
}

export function loadTimesheetRows(
  scope: PeriodScope,
  employeeIds: string[],
): Promise<TimesheetRow[]> {
  return loadRows(scope, employeeIds, timesheet => timesheet.row);
}

export function loadMusterRollRows(
  scope: PeriodScope,
  employeeIds: string[],
): Promise<MusterRollRow[]> {
  return loadRows(scope, employeeIds, toMusterRollRow);
}
