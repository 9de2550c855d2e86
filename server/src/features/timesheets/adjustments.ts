import type { DateRange } from '@muster/domain/api/fields';
import { getEnclosingRange } from '@muster/domain/time/date-range';
import {
  computeAdjustments,
  computeTimesheet,
} from '@muster/domain/timesheets/compute';
import type { Adjustment } from '@muster/domain/timesheets/schemas';
import { listChangedRanges } from './changed-date-queries';
import { loadEmployeeDays } from './employee-days';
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
    return {
      employeeId,
      adjustments: computeAdjustments(month, fresh.days, storedEntries),
    };
  });
}

/** What has changed in the closed periods since the latest closing, by employee id. */
export async function loadAdjustments(
  scope: PeriodScope,
  employeeIds: string[],
): Promise<Map<string, Adjustment[]>> {
  const adjustmentsByEmployee = new Map<string, Adjustment[]>(
    employeeIds.map(id => [id, []]),
  );
  const { adjustable } = scope;
  if (!adjustable) {
    return adjustmentsByEmployee;
  }

  const changedRanges = [
    ...(await listChangedRanges(scope.db, employeeIds, adjustable.all)),
    ...employeeIds.map(employee_id => ({ employee_id, ...adjustable.recent })),
  ];
  for (const closedPeriod of scope.calendar.closedPeriods) {
    const ranges = clipRanges(changedRanges, closedPeriod);
    const results =
      ranges.length > 0
        ? await recomputeRanges(scope, closedPeriod, ranges)
        : [];
    for (const { employeeId, adjustments } of results) {
      adjustmentsByEmployee.get(employeeId)?.push(...adjustments);
    }
  }
  return adjustmentsByEmployee;
}
