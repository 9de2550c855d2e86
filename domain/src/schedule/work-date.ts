import { HOUR_MS, truncateToMinute } from '../time/calendar';
import { toLocalDate } from '../time/zone';
import { containsInstant, type Interval } from './interval';
import {
  getArrivalWindow,
  getShiftInterval,
  type ShiftTimes,
} from './shift-interval';

const POST_SHIFT_WINDOW_MS = 4 * HOUR_MS;

export interface WorkShift extends Interval {
  date: string;
}

/** The work shifts among `plans` as instants, in the order of `plans`. */
export function listWorkShifts(
  plans: ShiftTimes[],
  timeZone: string,
): WorkShift[] {
  return plans.flatMap(plan => {
    const interval = getShiftInterval(plan, timeZone);
    return interval ? [{ date: plan.date, ...interval }] : [];
  });
}

/** The shift whose arrival window holds `epochMs`; the nearest start wins. */
export function findShiftAt(
  shifts: WorkShift[],
  epochMs: number,
): WorkShift | undefined {
  const getDistanceMs = (shift: WorkShift) => Math.abs(shift.startMs - epochMs);
  return shifts
    .filter(shift => containsInstant(getArrivalWindow(shift), epochMs))
    .sort(
      (a, b) => getDistanceMs(a) - getDistanceMs(b) || a.startMs - b.startMs,
    )[0];
}

function findRecentlyEndedShift(
  shifts: WorkShift[],
  epochMs: number,
): WorkShift | undefined {
  return shifts
    .filter(
      ({ endMs }) => endMs < epochMs && epochMs <= endMs + POST_SHIFT_WINDOW_MS,
    )
    .pop();
}

/** The date to which an "in" at `epochMs` belongs. */
export function getWorkDate(
  shifts: WorkShift[],
  epochMs: number,
  timeZone: string,
): string {
  const minuteMs = truncateToMinute(epochMs);
  const shift =
    findShiftAt(shifts, minuteMs) ?? findRecentlyEndedShift(shifts, minuteMs);
  return shift?.date ?? toLocalDate(minuteMs, timeZone);
}
