import type { DaySummary } from '../attendance/schemas';
import { isWorkedInFull } from '../timesheets/day-pay';
import type { PayRules } from '../timesheets/pay-rules';

/** The dates that full-day leave cannot cover, because they were worked in full. */
export function listWorkedDates(
  days: DaySummary[],
  rules: Pick<PayRules, 'full_day_pct'>,
): string[] {
  return days.filter(day => isWorkedInFull(day, rules)).map(day => day.date);
}
