import { HOUR_MS, addDays } from '../time/calendar';
import { toEpochMs } from '../time/zone';
import type { Interval } from './interval';
import type { DayPlan } from './schemas';

const ARRIVAL_LEAD_MS = 4 * HOUR_MS;

export type ShiftTimes = Pick<DayPlan, 'date' | 'start_time' | 'end_time'>;

/**
 * The shift's start and end as instants, or null on a day off. A shift whose
 * end is not after its start ends on the next date.
 */
export function getShiftInterval(
  { date, start_time, end_time }: ShiftTimes,
  timeZone: string,
): Interval | null {
  if (start_time === null || end_time === null) {
    return null;
  }
  const endDate = end_time > start_time ? date : addDays(date, 1);
  const startMs = toEpochMs(date, start_time, timeZone);
  // A start_time that daylight saving skips can move past end_time.
  const endMs = Math.max(startMs, toEpochMs(endDate, end_time, timeZone));
  return { startMs, endMs };
}

/** When an arrival is for `shift`: from 4 hours before its start to its end. */
export function getArrivalWindow(shift: Interval): Interval {
  return { startMs: shift.startMs - ARRIVAL_LEAD_MS, endMs: shift.endMs };
}
