import { toLocalDate } from '../time/zone';
import { listLeaveOn, type LeavePeriod } from './leave-interval';
import type { DayPlan } from './schemas';

/** A date that passed without a roster was a week-off, unless leave was taken for it. */
export function settlePlan(
  plan: DayPlan,
  leave: LeavePeriod[],
  nowMs: number,
): DayPlan {
  const isWeekOff =
    plan.kind === 'unpublished' &&
    plan.date < toLocalDate(nowMs, plan.timezone) &&
    listLeaveOn(leave, plan).length === 0;
  return isWeekOff ? { ...plan, kind: 'week_off' } : plan;
}
