import { sumBy } from '../collections/sum-by';
import type { Punch } from '../punches/schemas';
import { containsDate } from '../time/date-range';
import { createDayRecordsLookup } from './day-records';
import { summarizeDay } from './day-summary';
import { getRangeBounds } from './input-bounds';
import type {
  Attendance,
  AttendanceInputs,
  AttendanceTotals,
  DayStatus,
  DaySummary,
} from './schemas';

function countDays(days: DaySummary[], status: DayStatus): number {
  return days.filter(day => day.status === status).length;
}

export function computeTotals(days: DaySummary[]): AttendanceTotals {
  const employedDays = days.filter(day => day.is_employed);
  return {
    worked_minutes: sumBy(days, day => day.worked_minutes),
    late_minutes: sumBy(days, day => day.late_minutes),
    early_minutes: sumBy(days, day => day.early_minutes),
    late_days: days.filter(day => day.late_minutes > 0).length,
    early_days: days.filter(day => day.early_minutes > 0).length,
    present_days: countDays(days, 'present') + countDays(days, 'working'),
    missing_punch_days: countDays(days, 'missing_punch'),
    absent_days: countDays(days, 'absent'),
    leave_days: countDays(employedDays, 'on_leave'),
    week_off_days: countDays(employedDays, 'week_off'),
    holiday_days: countDays(employedDays, 'holiday'),
  };
}

/** The days from `inputs.from` to `inputs.to` and their totals, as of `nowMs`. */
export function computeAttendance(
  inputs: AttendanceInputs,
  nowMs: number,
): Attendance {
  const getDayRecords = createDayRecordsLookup(inputs, nowMs);
  const days = inputs.plans
    .filter(plan => containsDate(inputs, plan.date))
    .map(plan => summarizeDay(plan, getDayRecords(plan.date), inputs, nowMs));
  return { days, totals: computeTotals(days) };
}

/**
 * Adds the phone's own punches. The server's copy of one wins, even if voided,
 * and one older than the server's read could have been voided unseen.
 */
export function mergeLocalPunches(
  inputs: AttendanceInputs,
  localPunches: Punch[],
): AttendanceInputs {
  const storedIds = new Set(
    [...inputs.punches, ...inputs.voided_punches].map(punch => punch.id),
  );
  const { startMs } = getRangeBounds(inputs);
  const additions = localPunches.filter(
    punch => !storedIds.has(punch.id) && Date.parse(punch.taken_at) >= startMs,
  );
  return { ...inputs, punches: [...inputs.punches, ...additions] };
}
