import { getPunchState } from '../punches/punch-state';
import { getWorkDate, listWorkShifts } from '../schedule/work-date';
import { HOUR_MS } from '../time/calendar';
import { getExpectedWork } from './expected-work';
import type { AttendanceInputs } from './schemas';

const LATE_OUT_THRESHOLD_MS = 2 * HOUR_MS;

export interface LateOutPrompt {
  /** The day to regularize. */
  date: string;
  /** The shift's end, moved by approved leave. */
  shiftEndMs: number;
}

/** The date of the open stretch, or else the date that an "in" now would get. */
export function getCurrentWorkDate(
  inputs: AttendanceInputs,
  nowMs: number,
): string {
  const shifts = listWorkShifts(inputs.plans, inputs.timezone);
  const { openSinceMs } = getPunchState(inputs, nowMs);
  return getWorkDate(shifts, openSinceMs ?? nowMs, inputs.timezone);
}

/**
 * Set from 2 hours after the end of the shift that is still punched in, when
 * tapping Out first offers a regularization. A stretch that began after the
 * shift's end has no prompt, since an "out" at that end would precede it.
 */
export function getLateOutPrompt(
  inputs: AttendanceInputs,
  nowMs: number,
): LateOutPrompt | null {
  const { openSinceMs } = getPunchState(inputs, nowMs);
  const date = getCurrentWorkDate(inputs, nowMs);
  const plan = inputs.plans.find(candidate => candidate.date === date);
  const expected = plan && getExpectedWork(plan, inputs);
  if (openSinceMs === null || !expected) {
    return null;
  }
  const isDue =
    openSinceMs < expected.endMs &&
    nowMs >= expected.endMs + LATE_OUT_THRESHOLD_MS;
  return isDue ? { date, shiftEndMs: expected.endMs } : null;
}
