import { sumBy } from '../collections/sum-by';
import { subtractIntervals } from '../schedule/interval';
import {
  getLeaveInterval,
  listLeaveOn,
  type LeavePeriod,
} from '../schedule/leave-interval';
import type { DayPlan } from '../schedule/schemas';
import { getShiftInterval } from '../schedule/shift-interval';
import { getYear } from '../time/calendar';
import { toLocalDate } from '../time/zone';
import { sumHours } from './hours';
import { doIntervalsOverlap } from './overlap';
import type { LeaveRequest } from './schemas';

export const FULL_DAY_HOURS = 8;
export const HALF_DAY_HOURS = 4;

/** The fields of a request that depend on the schedule. */
export type LeaveCount = Pick<
  LeaveRequest,
  'hours' | 'charges' | 'counted_dates' | 'start_time_date'
>;

/** What `leave` costs on a work day, whatever the length of the shift. */
export function getDailyHours(leave: LeavePeriod): number {
  switch (leave.unit) {
    case 'full':
      return FULL_DAY_HOURS;
    case 'half':
      return HALF_DAY_HOURS;
    case 'hourly':
      return leave.hours ?? 0;
  }
}

/** `chargedLeave` already costs hours on that date. */
export function isChargedOn(
  leave: LeavePeriod,
  plan: DayPlan,
  chargedLeave: LeavePeriod[] = [],
): boolean {
  if (
    listLeaveOn([leave], plan).length === 0 ||
    sumBy([...chargedLeave, leave], getDailyHours) > FULL_DAY_HOURS
  ) {
    return false;
  }
  const shift =
    leave.unit === 'hourly' && getShiftInterval(plan, plan.timezone);
  if (!shift) {
    return true;
  }
  // A change of roster can move the shift away from the requested hours, or a half day over them.
  const interval = getLeaveInterval(leave, plan, plan.timezone);
  const chargedIntervals = chargedLeave.flatMap(
    other => getLeaveInterval(other, plan, plan.timezone) ?? [],
  );
  return subtractIntervals(shift, chargedIntervals).some(part =>
    doIntervalsOverlap(interval, part),
  );
}

/** Approved before pending, half days before hours, then the longer, then the earlier. */
function comparePrecedence(left: LeavePeriod, right: LeavePeriod): number {
  const getStart = (leave: LeavePeriod) => leave.half ?? leave.start_time ?? '';
  return (
    Number(left.status === 'pending') - Number(right.status === 'pending') ||
    Number(left.unit === 'hourly') - Number(right.unit === 'hourly') ||
    getDailyHours(right) - getDailyHours(left) ||
    (getStart(left) < getStart(right)
      ? -1
      : Number(getStart(left) > getStart(right)))
  );
}

/** Those of one employee's `requests` that cost hours on `plan`: together at most a day. */
export function listChargedLeave(
  requests: LeavePeriod[],
  plan: DayPlan,
): LeavePeriod[] {
  const chargedLeave: LeavePeriod[] = [];
  for (const leave of listLeaveOn(requests, plan).sort(comparePrecedence)) {
    if (isChargedOn(leave, plan, chargedLeave)) {
      chargedLeave.push(leave);
    }
  }
  return chargedLeave;
}

/** One charge for each calendar year of `leave`, even when it is 0 hours. */
export function chargeDates(
  leave: LeavePeriod,
  countedDates: string[],
): Pick<LeaveCount, 'hours' | 'charges'> {
  const dates = countedDates.filter(
    date => !leave.cancelled_dates?.includes(date),
  );
  // A request spans at most 366 days, and so at most two calendar years.
  const years = new Set([leave.start_date, leave.end_date].map(getYear));
  const charges = [...years].map(year => {
    const dateCount = dates.filter(date => getYear(date) === year).length;
    return { year, hours: dateCount * getDailyHours(leave) };
  });
  return { hours: sumHours(charges), charges };
}

function getStartTimeDate(leave: LeavePeriod, plan: DayPlan): string {
  const interval = getLeaveInterval(leave, plan, plan.timezone);
  return interval ? toLocalDate(interval.startMs, plan.timezone) : plan.date;
}

/** `plans` holds exactly the dates from `start_date` to `end_date`. */
export function countLeave(
  leave: LeavePeriod,
  plans: DayPlan[],
  otherLeave: LeavePeriod[] = [],
): LeaveCount {
  const wholeLeave = { ...leave, cancelled_dates: [] };
  const countedDates = plans
    .filter(plan =>
      listChargedLeave([wholeLeave, ...otherLeave], plan).includes(wholeLeave),
    )
    .map(plan => plan.date);
  const [firstPlan] = plans;
  return {
    ...chargeDates(leave, countedDates),
    counted_dates: countedDates,
    start_time_date:
      leave.unit === 'hourly' && firstPlan
        ? getStartTimeDate(wholeLeave, firstPlan)
        : null,
  };
}
