import type { DaySummary } from '../attendance/schemas';
import { sumBy } from '../collections/sum-by';
import { FULL_DAY_HOURS, getDailyHours, isChargedOn } from '../leave/count';
import { countMinutesBetween } from '../schedule/interval';
import type { DayPlan } from '../schedule/schemas';
import { getShiftInterval } from '../schedule/shift-interval';
import { sumFigures, type Figures } from './figures';
import type { PayRules } from './pay-rules';

function getShiftMinutes(plan: DayPlan): number {
  const shift = getShiftInterval(plan, plan.timezone);
  return shift ? countMinutesBetween(shift.startMs, shift.endMs) : 0;
}

/** A date without a shift is measured against a usual day. */
export function getDutyMinutes(plan: DayPlan): number {
  return getShiftMinutes(plan) || FULL_DAY_HOURS * 60;
}

function reachesShare(
  minutes: number,
  wholeMinutes: number,
  percentage: number,
): boolean {
  return minutes * 100 >= wholeMinutes * percentage;
}

/** Whether the work alone earns the whole of a work day, without any leave. */
export function isWorkedInFull(
  day: DaySummary,
  rules: Pick<PayRules, 'full_day_pct'>,
): boolean {
  return (
    (day.plan.kind === 'work' || day.plan.kind === 'unpublished') &&
    reachesShare(
      day.worked_minutes,
      getDutyMinutes(day.plan),
      rules.full_day_pct,
    )
  );
}

/** Such a day counts as worked, and closing its period cancels the leave. */
export function isWorkedLeaveDay(day: DaySummary, rules: PayRules): boolean {
  return (
    day.leave.some(leave => leave.unit === 'full') && isWorkedInFull(day, rules)
  );
}

/** The leave that counts on `day`, with the hours of that date alone. */
export function listCountedLeave(day: DaySummary, rules: PayRules) {
  const requests = isWorkedLeaveDay(day, rules) ? [] : day.leave;
  return requests
    .filter(leave => isChargedOn(leave, day.plan))
    .map(leave => ({ ...leave, hours: getDailyHours(leave) }));
}

/** The shares of `day` that are leave; together at most 1. */
export function getLeaveDays(day: DaySummary, rules: PayRules) {
  const requests = listCountedLeave(day, rules);
  const sumDays = (isPaid: boolean) =>
    sumBy(requests, leave => (leave.paid === isPaid ? leave.hours : 0)) /
    FULL_DAY_HOURS;
  const paid = Math.min(1, sumDays(true));
  return { paid, unpaid: Math.min(1 - paid, sumDays(false)) };
}

function getEarnedShare(
  workedMinutes: number,
  expectedMinutes: number,
  rules: PayRules,
): number {
  if (reachesShare(workedMinutes, expectedMinutes, rules.full_day_pct)) {
    return 1;
  }
  return reachesShare(workedMinutes, expectedMinutes, rules.half_day_pct)
    ? 0.5
    : 0;
}

/** What `day` is worth once it is over. */
export function computeDayPay(day: DaySummary, rules: PayRules): Figures {
  const { plan, worked_minutes } = day;
  if (!plan.is_attendance_required) {
    return { ...sumFigures([]), worked_minutes };
  }

  const expectedMinutes = isWorkedLeaveDay(day, rules)
    ? getShiftMinutes(plan)
    : day.expected_minutes;
  const leave = getLeaveDays(day, rules);
  const earnedShare = getEarnedShare(worked_minutes, expectedMinutes, rules);
  const paidDays = leave.paid + (1 - leave.paid - leave.unpaid) * earnedShare;

  const isDayOff = plan.kind !== 'work' || plan.holiday_name !== null;
  const surplusMinutes = worked_minutes - expectedMinutes;
  const hasOvertime = !isDayOff && surplusMinutes >= rules.overtime_after_min;
  return {
    paid_days: paidDays,
    unpaid_days: 1 - paidDays,
    worked_minutes,
    overtime_minutes: hasOvertime ? surplusMinutes : 0,
    days_off_worked: isDayOff && worked_minutes > 0 ? 1 : 0,
    day_off_minutes: isDayOff ? worked_minutes : 0,
  };
}
