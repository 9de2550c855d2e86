import type { DateRange } from '@muster/domain/api/fields';
import type { DaySummary } from '@muster/domain/attendance/schemas';
import { addDays } from '@muster/domain/time/calendar';
import {
  containsDate,
  getEnclosingRange,
} from '@muster/domain/time/date-range';
import {
  computeAdjustments,
  computeTimesheet,
} from '@muster/domain/timesheets/compute';
import type {
  Adjustment,
  TimesheetException,
} from '@muster/domain/timesheets/schemas';
import type { LeaveDate } from '../leave/cancelled-dates';
import { listChangedRanges } from './changed-date-queries';
import { iterateEmployeeDays, listWorkedLeaveDates } from './employee-days';
import type { ClosedPeriod } from './period-queries';
import { listStoredEntries } from './queries';
import type { PeriodScope } from './scope';

type EmployeeRange = DateRange & { employee_id: string };

export interface LateChange {
  employeeId: string;
  adjustments: Adjustment[];
  exceptions: TimesheetException[];
  workedLeaveDates: LeaveDate[];
}

/** Compares those of `days` that lie in one closed period with what is stored for them. */
type Comparison = (employeeId: string, days: DaySummary[]) => LateChange;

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

async function loadComparison(
  { db, nowMs }: PeriodScope,
  closedPeriod: ClosedPeriod,
  employeeIds: string[],
): Promise<Comparison> {
  const { month, rules } = closedPeriod;
  const storedRows = await listStoredEntries(db, month, employeeIds);

  return (employeeId, allDays) => {
    const days = allDays.filter(day => containsDate(closedPeriod, day.date));
    const fresh = computeTimesheet({ days, rules, pendingLeave: [] }, nowMs);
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
  };
}

async function recomputeRanges(
  scope: PeriodScope,
  closedPeriod: ClosedPeriod,
  ranges: EmployeeRange[],
): Promise<LateChange[]> {
  const employeeIds = [...new Set(ranges.map(range => range.employee_id))];
  const enclosingRange = getEnclosingRange(
    ranges.flatMap(({ from, to }) => [{ date: from }, { date: to }]),
  );
  const compareDays = await loadComparison(scope, closedPeriod, employeeIds);
  const employeeDays = iterateEmployeeDays(scope, employeeIds, enclosingRange);
  const lateChanges = [];
  for await (const { employeeId, days } of employeeDays) {
    lateChanges.push(compareDays(employeeId, days));
  }
  return lateChanges;
}

/** Recomputes the dates of `range` that `changed_dates` can have reached. */
async function recomputeChangedDates(
  scope: PeriodScope,
  employeeIds: string[],
  range: DateRange,
): Promise<LateChange[]> {
  const changedRanges = await listChangedRanges(scope.db, employeeIds, range);
  const lateChanges = [];
  for (const closedPeriod of scope.calendar.closedPeriods) {
    const ranges = clipRanges(changedRanges, closedPeriod);
    if (ranges.length > 0) {
      lateChanges.push(...(await recomputeRanges(scope, closedPeriod, ranges)));
    }
  }
  return lateChanges;
}

/**
 * Returns a function that lists what has changed for an employee since the latest
 * closing, oldest first. Its `days` must cover `scope.adjustable.recent`.
 */
export async function loadLateChangeLookup(
  scope: PeriodScope,
  employeeIds: string[],
): Promise<(employeeId: string, days: DaySummary[]) => LateChange[]> {
  if (!scope.adjustable) {
    return () => [];
  }

  const { all, recent } = scope.adjustable;
  const earlierChanges = await recomputeChangedDates(scope, employeeIds, {
    from: all.from,
    to: addDays(recent.from, -1),
  });
  const recentComparisons: Comparison[] = [];
  for (const closedPeriod of scope.calendar.closedPeriods) {
    if (closedPeriod.to >= recent.from) {
      recentComparisons.push(
        await loadComparison(scope, closedPeriod, employeeIds),
      );
    }
  }
  return (employeeId, days) => [
    ...earlierChanges.filter(change => change.employeeId === employeeId),
    ...recentComparisons.map(compareDays => compareDays(employeeId, days)),
  ];
}
