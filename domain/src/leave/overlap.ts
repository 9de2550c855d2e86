import type { Interval } from '../schedule/interval';
import {
  coversDate,
  getLeaveInterval,
  type LeavePeriod,
} from '../schedule/leave-interval';
import type { DayPlan } from '../schedule/schemas';

/** Intervals that only touch do not overlap. */
export function doIntervalsOverlap(
  first: Interval | null,
  second: Interval | null,
): boolean {
  if (!first || !second) {
    return false;
  }
  return first.startMs < second.endMs && second.startMs < first.endMs;
}

/** `plans` covers the dates of `leave`. */
export function doesLeaveOverlap(
  leave: LeavePeriod,
  other: LeavePeriod,
  plans: DayPlan[],
): boolean {
  // Full-day leave also occupies the days off inside its period. Otherwise a
  // change of roster could charge one date to two requests.
  if (leave.unit === 'full' || other.unit === 'full') {
    return plans.some(
      ({ date }) => coversDate(leave, date) && coversDate(other, date),
    );
  }
  return plans.some(plan => {
    // Two halves, or two sets of hours, overlap or not whatever the shift will be.
    const shift =
      plan.kind === 'unpublished' && leave.unit === other.unit
        ? { ...plan, start_time: '00:00', end_time: '00:00' }
        : plan;
    return doIntervalsOverlap(
      getLeaveInterval(leave, shift, plan.timezone),
      getLeaveInterval(other, shift, plan.timezone),
    );
  });
}
