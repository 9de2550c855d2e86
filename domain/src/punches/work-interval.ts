import type { WorkShift } from '../schedule/work-date';
import { DAY_MS, HOUR_MS, truncateToMinute } from '../time/calendar';
import type { PunchEvent } from './history';

/** An "in" without an "out" for this long is flagged as a missing punch. */
const OVERDUE_AFTER_MS = 20 * HOUR_MS;

/** A longer duty is flagged this long after its end. */
const OVERDUE_AFTER_DUTY_MS = 4 * HOUR_MS;

/** A regularized "out" can close an interval of this length, rostered or not. */
const MAX_REGULARIZED_MS = 48 * HOUR_MS;

/** Three adjoining 24-hour shifts, with 4 hours on each side. Bounds every read. */
export const MAX_INTERVAL_MS = 80 * HOUR_MS;

/** An "in" and its "out". */
export interface WorkInterval {
  /** The work date on which its minutes count. */
  date: string;
  in: PunchEvent;
  out: PunchEvent | null;
  /** Its own shift and those that adjoin it; empty for work outside any shift. */
  duty: WorkShift[];
  /** One of its punches awaits approval. */
  isPending: boolean;
  /** The instant from which, without an "out", it is a missing punch. */
  overdueAtMs: number;
}

/** The last minute in which an "out" from the app closes the interval. */
export function getDeadlineMs(inMs: number, duty: WorkShift[]): number {
  const minuteMs = truncateToMinute(inMs);
  const deadlineMs = Math.max(
    minuteMs + OVERDUE_AFTER_MS,
    ...duty.map(shift => shift.endMs + OVERDUE_AFTER_DUTY_MS),
  );
  return Math.min(deadlineMs, minuteMs + MAX_INTERVAL_MS);
}

export function isOpenAt(interval: WorkInterval, epochMs: number): boolean {
  return interval.out === null && epochMs < interval.overdueAtMs;
}

export function canClose(interval: WorkInterval, out: PunchEvent): boolean {
  const outDate = out.regularizedDate ?? interval.date;
  // An "out" requested for Monday never ends an interval of Tuesday.
  if (interval.out || outDate < interval.date) {
    return false;
  }
  const outMs = truncateToMinute(out.atMs);
  if (outMs <= getDeadlineMs(interval.in.atMs, interval.duty)) {
    return true;
  }
  // One requested for Tuesday evening must not pay for the whole night since
  // Monday's forgotten "in".
  const maxElapsedMs = outDate > interval.date ? DAY_MS : MAX_REGULARIZED_MS;
  const elapsedMs = outMs - truncateToMinute(interval.in.atMs);
  return out.source !== 'app' && elapsedMs <= maxElapsedMs;
}

/** Splits `interval` where its duty changes shift before `endMs`, one part per date. */
export function splitAtShiftChanges(
  interval: WorkInterval,
  endMs: number,
): WorkInterval[] {
  const [shift, ...laterShifts] = interval.duty;
  const [nextShift] = laterShifts;
  const crossesBoundary =
    shift &&
    nextShift &&
    interval.in.atMs < shift.endMs &&
    shift.endMs < truncateToMinute(endMs);
  if (!crossesBoundary) {
    return [interval];
  }
  const boundary = {
    id: nextShift.date,
    atMs: shift.endMs,
    source: 'boundary',
    regularizedDate: null,
    syncedAtMs: Infinity,
  } as const;
  const remainder: WorkInterval = {
    ...interval,
    date: nextShift.date,
    in: { ...boundary, type: 'in' },
    duty: laterShifts,
  };
  return [
    { ...interval, out: { ...boundary, type: 'out' } },
    ...splitAtShiftChanges(remainder, endMs),
  ];
}

export function listIntervalEvents(interval: WorkInterval): PunchEvent[] {
  return interval.out ? [interval.in, interval.out] : [interval.in];
}
