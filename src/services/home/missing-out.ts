import { getExpectedWork } from '@muster/domain/attendance/expected-work';
import type { AttendanceInputs } from '@muster/domain/attendance/schemas';
import { isStretchOpen, pairPunches } from '@muster/domain/punches/pairing';
import { getWorkDate, listWorkShifts } from '@muster/domain/schedule/work-date';

interface MissingOut {
  /** The day to regularize. */
  date: string;
  inAtMs: number;
  /** Null on a day off, and when the "in" came after the shift's end. */
  shiftEndMs: number | null;
}

/** The latest flagged "in". It stays flagged when the employee punches in again. */
export function findMissingOut(
  inputs: AttendanceInputs,
  nowMs: number,
): MissingOut | null {
  const stretch = pairPunches(inputs)
    .stretches.filter(
      candidate => !candidate.out && !isStretchOpen(candidate, nowMs),
    )
    .pop();
  if (!stretch) {
    return null;
  }

  const inAtMs = stretch.in.atMs;
  const shifts = listWorkShifts(inputs.plans, inputs.timezone);
  const date = getWorkDate(shifts, inAtMs, inputs.timezone);
  const plan = inputs.plans.find(candidate => candidate.date === date);
  const expected = plan && getExpectedWork(plan, inputs);
  const shiftEndMs =
    expected && expected.endMs > inAtMs ? expected.endMs : null;
  return { date, inAtMs, shiftEndMs };
}
