import { computeTotals } from '../attendance/compute';
import type {
  AttendanceTotals,
  DayStatus,
  DaySummary,
} from '../attendance/schemas';
import { sumBy } from '../collections/sum-by';
import { countDays, type DayCounts } from '../timesheets/day-counts';
import { listCountedLeave } from '../timesheets/day-pay';
import type { PayRules } from '../timesheets/pay-rules';

const STATUS_MARKS: Record<DayStatus, string> = {
  present: 'P',
  working: 'P',
  missing_punch: 'MP',
  absent: 'A',
  on_leave: '',
  week_off: '',
  holiday: '',
  none: '',
};

/** What the muster roll shows beside a timesheet's figures. */
export interface MusterRollEntry extends DayCounts {
  /** One for each day. */
  marks: string[];
  totals: AttendanceTotals;
  /** One for each date of each request. */
  leaveCharges: { typeName: string; hours: number }[];
  flaggedPunchCount: number;
  pendingRegularizationCount: number;
}

/** `L` is paid and `UL` unpaid. Hours follow, unless one of them is the whole day. */
function listLeaveMarks(day: DaySummary, rules: PayRules): string[] {
  const requests = listCountedLeave(day, rules);
  const parts = [true, false]
    .map(isPaid => ({
      mark: isPaid ? 'L' : 'UL',
      hours: sumBy(requests, leave =>
        leave.paid === isPaid ? leave.hours : 0,
      ),
    }))
    .filter(part => part.hours > 0);
  const isWholeDay = day.status === 'on_leave' && parts.length === 1;
  return parts.map(({ mark, hours }) => (isWholeDay ? mark : mark + hours));
}

function getDayOffMark({ plan }: DaySummary): string {
  if (plan.kind === 'week_off') {
    return 'WO';
  }
  return plan.kind === 'holiday' || plan.holiday_name !== null ? 'H' : '';
}

function getDayMark(day: DaySummary, rules: PayRules): string {
  if (!day.is_employed && day.stretches.length === 0) {
    return '';
  }
  return [
    STATUS_MARKS[day.status],
    ...listLeaveMarks(day, rules),
    getDayOffMark(day),
  ]
    .filter(Boolean)
    .join('+');
}

export function buildMusterRollEntry(
  days: DaySummary[],
  rules: PayRules,
): MusterRollEntry {
  const punches = days.flatMap(day => day.punches);
  return {
    ...countDays(days, rules),
    marks: days.map(day => getDayMark(day, rules)),
    totals: computeTotals(days),
    leaveCharges: days
      .flatMap(day => listCountedLeave(day, rules))
      .map(leave => ({ typeName: leave.leave_type_name, hours: leave.hours })),
    flaggedPunchCount: punches.filter(punch => punch.flags.length > 0).length,
    pendingRegularizationCount: sumBy(
      days,
      day => day.pending_regularizations.length,
    ),
  };
}
