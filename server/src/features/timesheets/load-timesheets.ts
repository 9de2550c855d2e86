import { buildMusterRollEntry } from '@muster/domain/exports/muster-roll';
import { computeTimesheet } from '@muster/domain/timesheets/compute';
import { requireRecord } from '../../core/errors';
import { splitIntoBatches } from '../../core/split-into-batches';
import { iterateInTimeSlices } from '../../core/time-slices';
import { loadLateChanges } from './adjustments';
import { listWorkedLeaveDates, loadEmployeeDays } from './employee-days';
import { listCandidates, listEmployeeRows } from './employee-queries';
import {
  listClosedTimesheets,
  listPendingLeave,
  type TimesheetRow,
} from './queries';
import type { PeriodScope } from './scope';

/** Small, because computing a batch blocks the event loop that also serves punches. */
const EMPLOYEES_PER_BATCH = 4;

/** Leaves out an employee with no employment, punch or adjustment in the period. */
export async function computeTimesheetRows(
  scope: PeriodScope,
  employeeIds: string[],
) {
  const { db, period, nowMs } = scope;
  const { rules } = scope.calendar;
  const employees = await listEmployeeRows(db, employeeIds, period.to);
  const employeeDays = await loadEmployeeDays(scope, employeeIds, period);
  const allPendingLeave = await listPendingLeave(db, employeeIds, period);
  const allLateChanges = await loadLateChanges(scope, employeeIds);

  const rows: TimesheetRow[] = [];
  for await (const employee of iterateInTimeSlices(employees)) {
    const { id } = employee;
    const { days, siteName } = requireRecord(
      employeeDays.find(({ employeeId }) => employeeId === id),
      'employee',
    );
    const lateChanges = allLateChanges.filter(
      ({ employeeId }) => employeeId === id,
    );
    const adjustments = lateChanges.flatMap(change => change.adjustments);
    if (
      adjustments.length === 0 &&
      !days.some(day => day.is_employed || day.punches.length > 0)
    ) {
      continue;
    }
    const pendingLeave = allPendingLeave.filter(
      request => request.employee_id === id,
    );
    const timesheet = computeTimesheet({ days, rules, pendingLeave }, nowMs);
    rows.push({
      ...timesheet,
      employee_id: id,
      employee: { ...employee, site_name: siteName },
      adjustments,
      exceptions: [...lateChanges, timesheet].flatMap(part => part.exceptions),
      roll: buildMusterRollEntry(days, rules),
    });
  }
  const workedLeaveDates = [
    ...allLateChanges.flatMap(change => change.workedLeaveDates),
    ...employeeDays.flatMap(({ employeeId, days }) =>
      listWorkedLeaveDates(employeeId, days, rules),
    ),
  ];
  return { rows, workedLeaveDates };
}

/** A closed period's stored rows, or an open period's as of now. */
export async function loadTimesheetRows(
  scope: PeriodScope,
  employeeIds: string[],
): Promise<TimesheetRow[]> {
  if (scope.period.status === 'closed') {
    return listClosedTimesheets(scope.db, scope.period.month, employeeIds);
  }
  return (await computeTimesheetRows(scope, employeeIds)).rows;
}

export function batchEmployeeIds(employees: { id: string }[]) {
  const ids = employees.map(employee => employee.id);
  return splitIntoBatches(ids, EMPLOYEES_PER_BATCH);
}

export async function* iterateTimesheetRows(scope: PeriodScope) {
  for (const employeeIds of batchEmployeeIds(await listCandidates(scope))) {
    yield await loadTimesheetRows(scope, employeeIds);
  }
}
