import { HOUR_MS, addDays, truncateToMinute } from '../time/calendar';
import { toEpochMs } from '../time/zone';
import type { Interval } from './interval';
import type { DayPlan, ScheduledLeave } from './schemas';
import { getShiftInterval, type ShiftTimes } from './shift-interval';

/** When a stored or drafted leave request applies. */
export interface LeavePeriod extends Pick<
  ScheduledLeave,
  'unit' | 'start_date' | 'end_date'
> {
  half?: ScheduledLeave['half'];
  start_time?: string | null;
  hours?: number | null;
  status?: string;
  applied_on?: string;
  cancelled_dates?: string[];
}

export function coversDate(leave: LeavePeriod, date: string): boolean {
  return (
    leave.start_date <= date &&
    date <= leave.end_date &&
    !leave.cancelled_dates?.includes(date)
  );
}

/** An unpublished date that had passed when `leave` was requested was a week-off. */
function needsLeave(
  { date, kind, is_employed }: DayPlan,
  { applied_on = date }: LeavePeriod,
): boolean {
  return (
    is_employed &&
    (kind === 'work' || (kind === 'unpublished' && date >= applied_on))
  );
}

/** The requests that apply to `plan`. Leave skips week-offs and holidays. */
export function listLeaveOn<Leave extends LeavePeriod>(
  requests: Leave[],
  plan: DayPlan,
): Leave[] {
  return requests.filter(
    leave => needsLeave(plan, leave) && coversDate(leave, plan.date),
  );
}

/**
 * The time that `leave` takes from the shift of `plan`; null on a day off or a
 * date outside the request. An hourly interval is not clipped to the shift, so
 * that the caller can check whether it lies inside.
 */
export function getLeaveInterval(
  leave: LeavePeriod,
  plan: ShiftTimes,
  timeZone: string,
): Interval | null {
  const shift = getShiftInterval(plan, timeZone);
  if (!shift || !coversDate(leave, plan.date)) {
    return null;
  }
  if (leave.unit === 'full') {
    return shift;
  }
  if (leave.unit === 'half') {
    const midpointMs = truncateToMinute((shift.startMs + shift.endMs) / 2);
    return leave.half === 'second'
      ? { startMs: midpointMs, endMs: shift.endMs }
      : { startMs: shift.startMs, endMs: midpointMs };
  }
  if (!leave.start_time || !leave.hours) {
    return null;
  }
  // In a night shift, a start_time after midnight falls on the next date.
  const nextDateMs = toEpochMs(
    addDays(plan.date, 1),
    leave.start_time,
    timeZone,
  );
  const startMs =
    nextDateMs < shift.endMs
      ? nextDateMs
      : toEpochMs(plan.date, leave.start_time, timeZone);
  return { startMs, endMs: startMs + leave.hours * HOUR_MS };
}
