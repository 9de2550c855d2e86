import type { DayStatus, DaySummary } from '../attendance/schemas';
import { sumBy } from '../collections/sum-by';
import { getLeaveDays } from './day-pay';
import type { PayRules } from './pay-rules';

/** Part-day leave moves its share of a day from the first three to `leaveDays`. */
export interface DayCounts {
  presentDays: number;
  missingPunchDays: number;
  absentDays: number;
  leaveDays: number;
}

/** From 0 to 1. Leave that covers a short shift is still the whole day. */
function getLeaveShare(day: DaySummary, rules: PayRules): number {
  const { paid, unpaid } = getLeaveDays(day, rules);
  return day.is_employed && day.status === 'on_leave' ? 1 : paid + unpaid;
}

/** The counts that the app's month and the muster roll both show. */
export function countDays(days: DaySummary[], rules: PayRules): DayCounts {
  const sumDays = (...statuses: DayStatus[]) =>
    sumBy(days, day =>
      statuses.includes(day.status) ? 1 - getLeaveShare(day, rules) : 0,
    );
  return {
    presentDays: sumDays('present', 'working'),
    missingPunchDays: sumDays('missing_punch'),
    absentDays: sumDays('absent'),
    leaveDays: sumBy(days, day => getLeaveShare(day, rules)),
  };
}
