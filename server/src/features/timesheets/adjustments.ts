import type { DateRange } from '@muster/domain/api/fields';
import { getEnclosingRange } from '@muster/domain/time/date-range';
import {
  computeAdjustments,
  computeTimesheet,
} from '@muster/domain/timesheets/compute';
import type { TimesheetException } from '@muster/domain/timesheets/schemas';
import { listChangedRanges } from './changed-date-queries';
import { listWorkedLeaveDates, loadEmployeeDays } from './employee-days';
import type { ClosedPeriod } from './period-queries';
import { listStoredEntries } from './queries';
import type { PeriodScope } from './scope';

type EmployeeRange = DateRange & { employee_id: string };

function clipRanges(
  ranges: EmployeeRange[],
  { from, to }: DateRange,
): EmployeeRange[] {
  return ranges
    .filter(range => range.from <= to && range.to >= from)
    .map(range => ({
      ...range,
      from: range.from > from ? range.from : from,
      to: range.to < to ? range.to : to,
    }));
}

async function recomputeRanges(
  scope: PeriodScope,
  { month, rules }: ClosedPeriod,
  ranges: EmployeeRange[],
) {
  const employeeIds = [...new Set(ranges.map(range => range.employee_id))];
  const enclosingRange = getEnclosingRange(
    ranges.flatMap(({ from, to }) => [{ date: from }, { date: to }]),
  );
  const employeeDays = await loadEmployeeDays(
    scope,
    employeeIds,
    enclosingRange,
  );
  const storedRows = await listStoredEntries(scope.db, month, employeeIds);

  return employeeDays.map(({ employeeId, days }) => {
    const fresh = computeTimesheet(
      { days, rules, pendingLeave: [] },
      scope.nowMs,
    );
    const storedEntries = storedRows
      .filter(row => row.employee_id === employeeId)
      .flatMap(row => row.entries);
    const adjustments = computeAdjustments(month, fresh.days, storedEntries);
    // Such an adjustment would be paid, and then undone by the decision.
    const isProvisional = ({ date, kind }: TimesheetException) =>
      kind === 'pending_regularization' &&
      adjustments.some(adjustment => adjustment.date === date);
    return {
      employeeId,
      adjustments,
      exceptions: fresh.exceptions.filter(isProvisional),
      workedLeaveDates: listWorkedLeaveDates(employeeId, days, rules),
    };
  });
}

/** What has changed since the latest closing: an item for each closed period and employee. */
export async function loadLateChanges(
  scope: PeriodScope,
  employeeIds: string[],
) {
  const { adjustable } = scope;
  if (!adjustable) {
    return [];
  }

  const changedRanges = [
    ...(await listChangedRanges(scope.db, employeeIds, adjustable.all)),
    ...employeeIds.map(employee_id => ({ employee_id, ...adjustable.recent })),
  ];
  const lateChanges = [];
  for (const closedPeriod of scope.calendar.closedPeriods) {
    const ranges = clipRanges(changedRanges, closedPeriod);
    if (ranges.length > 0) {
      lateChanges.push(...(await recomputeRanges(scope, closedPeriod, ranges)));
    }
  }
  return lateChanges;
}
