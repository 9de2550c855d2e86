import {
  findLaterShift,
  getNextWorkDate,
  pairPunches,
} from '../punches/pairing';
import { isOpenAt, type WorkInterval } from '../punches/work-interval';
import { findPlan } from '../schedule/work-date';
import { HOUR_MS } from '../time/calendar';
import { listIntervalsAt } from './day-records';
import { getExpectedWork } from './expected-work';
import type { AttendanceInputs } from './schemas';

const PROMPT_AFTER_DUTY_MS = 2 * HOUR_MS;
const PROMPT_WITHOUT_SHIFT_MS = 12 * HOUR_MS;

export interface LateOutPrompt {
  /** The day to regularize. */
  date: string;
  inAtMs: number;
  /** See `getDutyEndMs`. */
  dutyEndMs: number | null;
  /** An "in" now would start a later shift, and leave `date` a missing punch. */
  canStartShift: boolean;
  /** False when the duty has only just ended, and a later shift is near. */
  isLikelyForgotten: boolean;
}

/** The date of the open interval, or else the date that an "in" now would get. */
export function getCurrentWorkDate(
  inputs: AttendanceInputs,
  nowMs: number,
): string {
  const pairing = pairPunches(inputs);
  const [latest] = listIntervalsAt(pairing, nowMs).slice(-1);
  return latest && isOpenAt(latest, nowMs)
    ? latest.date
    : getNextWorkDate(pairing, nowMs);
}

/**
 * The end of the duty of `interval`, moved by approved leave. Null when it has
 * no duty or began after that end, where an "out" would precede its "in".
 */
export function getDutyEndMs(
  interval: WorkInterval,
  inputs: AttendanceInputs,
): number | null {
  const expected = interval.duty
    .flatMap(shift => findPlan(inputs, shift.date) ?? [])
    .flatMap(plan => getExpectedWork(plan, inputs) ?? [])
    .pop();
  return expected && interval.in.atMs < expected.endMs ? expected.endMs : null;
}

/** Set when tapping Out should first ask "Forgot to punch out?". */
export function getLateOutPrompt(
  inputs: AttendanceInputs,
  nowMs: number,
): LateOutPrompt | null {
  const { calendar, intervals } = pairPunches(inputs);
  const open = intervals[intervals.length - 1];
  if (!open || !isOpenAt(open, nowMs)) {
    return null;
  }
  const inAtMs = open.in.atMs;
  const dutyEndMs = getDutyEndMs(open, inputs);
  const laterShift = findLaterShift(calendar, open, nowMs);
  const canStartShift =
    laterShift !== undefined &&
    open.duty.every(shift => shift !== laterShift && shift.endMs <= nowMs);
  const dueAtMs =
    dutyEndMs === null
      ? inAtMs + PROMPT_WITHOUT_SHIFT_MS
      : dutyEndMs + PROMPT_AFTER_DUTY_MS;
  const isLikelyForgotten = nowMs >= dueAtMs;
  return canStartShift || isLikelyForgotten
    ? { date: open.date, inAtMs, dutyEndMs, canStartShift, isLikelyForgotten }
    : null;
}
