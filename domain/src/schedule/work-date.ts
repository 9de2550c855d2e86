import { HOUR_MS, truncateToMinute } from '../time/calendar';
import { toLocalDate } from '../time/zone';
import { containsInstant, type Interval } from './interval';
import type { DayPlan } from './schemas';
import { getArrivalWindow, getShiftInterval } from './shift-interval';

/** An "in" this soon after an "out", or after a shift's end, continues its date. */
export const MAX_BREAK_MS = 4 * HOUR_MS;

/** No break continues a date for longer than this after the date's first "in". */
const MAX_WORK_DATE_MS = 20 * HOUR_MS;

/** In the last hour of a shift, an "in" can be an arrival for the next one. */
const HANDOVER_MS = HOUR_MS;

export interface WorkShift extends Interval {
  date: string;
}

export interface Schedule {
  /** In date order. */
  plans: DayPlan[];
  /** The zone of the dates that `plans` lacks. */
  timezone: string;
}

/** A schedule with its shifts resolved to instants. */
export interface WorkCalendar extends Schedule {
  shifts: WorkShift[];
}

/** The work date that the latest interval belongs to. */
export interface LatestWork {
  date: string;
  firstInMs: number;
  /** Null when the latest interval has no "out". */
  lastOutMs: number | null;
}

export function buildWorkCalendar({ plans, timezone }: Schedule): WorkCalendar {
  const shifts: WorkShift[] = [];
  for (const plan of plans) {
    const interval = getShiftInterval(plan, plan.timezone);
    if (interval) {
      const { startMs, endMs } = interval;
      shifts.push({ date: plan.date, startMs, endMs });
    }
  }
  return { plans, timezone, shifts };
}

export function findPlan(
  { plans }: Pick<Schedule, 'plans'>,
  date: string,
): DayPlan | undefined {
  return plans.find(plan => plan.date === date);
}

export function getPlanTimeZone(schedule: Schedule, date: string): string {
  return (findPlan(schedule, date) ?? schedule).timezone;
}

/** The date of `epochMs` in the zone that the company kept at that time. */
export function getCalendarDate(schedule: Schedule, epochMs: number): string {
  const nearDate = toLocalDate(epochMs, schedule.timezone);
  return toLocalDate(epochMs, getPlanTimeZone(schedule, nearDate));
}

/** The shift whose arrival window holds `epochMs`; the nearest start wins. */
export function findShiftAt(
  shifts: WorkShift[],
  epochMs: number,
): WorkShift | undefined {
  const minuteMs = truncateToMinute(epochMs);
  const getDistanceMs = (shift: WorkShift) =>
    Math.abs(shift.startMs - minuteMs);
  return shifts
    .filter(shift => containsInstant(getArrivalWindow(shift), minuteMs))
    .sort(
      (a, b) => getDistanceMs(a) - getDistanceMs(b) || a.startMs - b.startMs,
    )[0];
}

function findRecentlyEndedShift(
  shifts: WorkShift[],
  minuteMs: number,
): WorkShift | undefined {
  return shifts
    .filter(({ endMs }) => endMs < minuteMs && minuteMs <= endMs + MAX_BREAK_MS)
    .pop();
}

function isShiftRunning(
  shifts: WorkShift[],
  date: string,
  minuteMs: number,
): boolean {
  const shift = shifts.find(candidate => candidate.date === date);
  return shift !== undefined && minuteMs < shift.endMs - HANDOVER_MS;
}

function isAfterBreak(
  { firstInMs, lastOutMs }: LatestWork,
  minuteMs: number,
): boolean {
  return (
    lastOutMs !== null &&
    minuteMs <= lastOutMs + MAX_BREAK_MS &&
    minuteMs <= firstInMs + MAX_WORK_DATE_MS
  );
}

/** The date to which an "in" at `epochMs` belongs. The first match applies. */
export function getWorkDate(
  calendar: WorkCalendar,
  epochMs: number,
  latestWork?: LatestWork,
): string {
  const { shifts } = calendar;
  const minuteMs = truncateToMinute(epochMs);
  if (latestWork && isShiftRunning(shifts, latestWork.date, minuteMs)) {
    return latestWork.date;
  }
  const shift = findShiftAt(shifts, minuteMs);
  if (shift) {
    return shift.date;
  }
  if (latestWork && isAfterBreak(latestWork, minuteMs)) {
    return latestWork.date;
  }
  return (
    findRecentlyEndedShift(shifts, minuteMs)?.date ??
    getCalendarDate(calendar, minuteMs)
  );
}

/**
 * The shift of `date` and those that follow it without a gap. Empty when `date`
 * has no shift, or `inMs` precedes its arrival window.
 */
export function listDutyShifts(
  shifts: WorkShift[],
  date: string,
  inMs: number,
): WorkShift[] {
  const duty: WorkShift[] = [];
  for (const shift of shifts) {
    const previous = duty.at(-1);
    const isInDuty = previous
      ? shift.startMs <= previous.endMs && previous.endMs < shift.endMs
      : shift.date === date && getArrivalWindow(shift).startMs <= inMs;
    if (isInDuty) {
      duty.push(shift);
    }
  }
  return duty;
}
