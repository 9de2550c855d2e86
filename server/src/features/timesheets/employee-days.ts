import type { DateRange } from '@muster/domain/api/fields';
import { computeAttendance } from '@muster/domain/attendance/compute';
import type { DaySummary } from '@muster/domain/attendance/schemas';
import { getAssignmentOn } from '@muster/domain/sites/assignments';
import { isWorkedLeaveDay } from '@muster/domain/timesheets/day-pay';
import type { PayRules } from '@muster/domain/timesheets/pay-rules';
import { listAttendanceRows } from '../attendance/queries';
import { toAttendanceInputs } from '../attendance/service';
import type { LeaveDate } from '../leave/cancelled-dates';
import type { PeriodScope } from './scope';

/**
 * Each employee's days in `range`, and their home site at its end. It is lazy, so
 * that one employee's days are in memory at a time.
 */
export async function* iterateEmployeeDays(
  { db, calendar, nowMs }: PeriodScope,
  employeeIds: string[],
  range: DateRange,
) {
  const rows = await listAttendanceRows(
    db,
    calendar.companyId,
    employeeIds,
    range,
  );
  for (const row of rows) {
    const { site_id } = getAssignmentOn(row.employment, range.to);
    yield {
      employeeId: row.employee_id,
      siteName: row.sites.find(site => site.id === site_id)?.name ?? null,
      days: computeAttendance(toAttendanceInputs(row, range), nowMs).days,
    };
  }
}

/** The leave that the next closing cancels. */
export function listWorkedLeaveDates(
  employeeId: string,
  days: DaySummary[],
  rules: PayRules,
): LeaveDate[] {
  return days
    .filter(day => isWorkedLeaveDay(day, rules))
    .flatMap(({ date, leave }) =>
      leave.map(({ id }) => ({ employeeId, requestId: id, date })),
    );
}
