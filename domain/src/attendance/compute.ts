import { sumBy } from '../collections/sum-by';
import type { Punch } from '../punches/schemas';
import { containsDate } from '../time/date-range';
import { createEmptyDayRecords, groupRecordsByDate } from './day-records';
import { summarizeDay } from './day-summary';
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
  const recordsByDate = groupRecordsByDate(inputs);
  const days = inputs.plans
    .filter(plan => containsDate(inputs, plan.date))
    .map(plan => {
      const records = recordsByDate.get(plan.date) ?? createEmptyDayRecords();
      return summarizeDay(plan, records, inputs, nowMs);
    });
  return { days, totals: computeTotals(days) };
}

/** Adds the phone's own punches; where ids match, the server's copy is kept. */
export function mergeLocalPunches(
  inputs: AttendanceInputs,
  localPunches: Punch[],
): AttendanceInputs {
  const storedIds = new Set(inputs.punches.map(punch => punch.id));
  const additions = localPunches.filter(punch => !storedIds.has(punch.id));
  return { ...inputs, punches: [...inputs.punches, ...additions] };
}
