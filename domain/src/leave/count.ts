import { sumBy } from '../collections/sum-by';
import { getLeaveInterval, type LeavePeriod } from '../schedule/leave-interval';
import type { DayPlan } from '../schedule/schemas';
import { getShiftInterval } from '../schedule/shift-interval';
import { getYear } from '../time/calendar';
import { doIntervalsOverlap } from './overlap';
import type { LeaveCharge } from './schemas';

export const FULL_DAY_HOURS = 8;
export const HALF_DAY_HOURS = 4;

export interface LeaveCount {
  hours: number;
  /** One for each calendar year of the period, even when it is 0 hours. */
  charges: LeaveCharge[];
  weekOffCount: number;
  holidayCount: number;
}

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

/** A request spans at most 366 days, and so at most two calendar years. */
export function listLeaveYears(leave: LeavePeriod): number[] {
  return [...new Set([leave.start_date, leave.end_date].map(getYear))];
}

function isChargedOn(
  leave: LeavePeriod,
  plan: DayPlan,
  timeZone: string,
): boolean {
  if (leave.unit !== 'hourly') {
    return plan.kind === 'work';
  }
  // A change of roster can move the shift away from the requested hours.
  return doIntervalsOverlap(
    getLeaveInterval(leave, plan, timeZone),
    getShiftInterval(plan, timeZone),
  );
}

/** `plans` holds exactly the dates from `start_date` to `end_date`. */
export function countLeave(
  leave: LeavePeriod,
  plans: DayPlan[],
  timeZone: string,
): LeaveCount {
  const chargedPlans = plans.filter(plan => isChargedOn(leave, plan, timeZone));
  const charges = listLeaveYears(leave).map(year => {
    const yearPlans = chargedPlans.filter(plan => getYear(plan.date) === year);
    return { year, hours: yearPlans.length * getDailyHours(leave) };
  });
  return {
    hours: sumBy(charges, charge => charge.hours),
    charges,
    weekOffCount: plans.filter(plan => plan.kind === 'week_off').length,
    holidayCount: plans.filter(plan => plan.kind === 'holiday').length,
  };
}
