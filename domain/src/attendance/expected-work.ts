import { sumBy } from '../collections/sum-by';
import {
  countMinutesBetween,
  subtractIntervals,
  type Interval,
} from '../schedule/interval';
import { getLeaveInterval, listLeaveOn } from '../schedule/leave-interval';
import type { DayPlan } from '../schedule/schemas';
import { getShiftInterval } from '../schedule/shift-interval';
import type { AttendanceInputs } from './schemas';

export interface ExpectedWork extends Interval {
  /** Excludes leave in the middle of the shift. */
  minutes: number;
}

/**
 * The shift of `plan`, with each end moved by the approved leave at that end.
 * Null on a day off and when leave covers the whole shift.
 */
export function getExpectedWork(
  plan: DayPlan,
  inputs: Pick<AttendanceInputs, 'approved_leave'>,
): ExpectedWork | null {
  const shift = getShiftInterval(plan, plan.timezone);
  if (!shift) {
    return null;
  }
  const leaveIntervals = listLeaveOn(inputs.approved_leave, plan).flatMap(
    leave => getLeaveInterval(leave, plan, plan.timezone) ?? [],
  );
  const parts = subtractIntervals(shift, leaveIntervals);
  const first = parts[0];
  const last = parts[parts.length - 1];
  if (!first || !last) {
    return null;
  }
  return {
    startMs: first.startMs,
    endMs: last.endMs,
    minutes: sumBy(parts, part =>
      countMinutesBetween(part.startMs, part.endMs),
    ),
  };
}
