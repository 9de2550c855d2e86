import { getLateOutPrompt } from '@muster/domain/attendance/current-shift';
import {
  groupRecordsByDate,
  type DayRecords,
} from '@muster/domain/attendance/day-records';
import { getExpectedWork } from '@muster/domain/attendance/expected-work';
import type { AttendanceInputs } from '@muster/domain/attendance/schemas';
import { isStretchOpen } from '@muster/domain/punches/pairing';
import type { PunchType } from '@muster/domain/punches/schemas';

interface MissingPunch {
  type: PunchType;
  /** The day to regularize. */
  date: string;
  /** The time of the punch that the missing one would pair with. */
  unpairedAtMs: number;
  /** The shift's start or end, if a punch at that time would fit. */
  suggestedAtMs: number | null;
  /** True before the 20-hour flag, when the employee may be working overtime. */
  isStillPunchedIn: boolean;
}

function findMissingPunchOn(
  date: string,
  { stretches, extraPunches }: DayRecords,
  inputs: AttendanceInputs,
  nowMs: number,
): MissingPunch | null {
  const plan = inputs.plans.find(candidate => candidate.date === date);
  const shift = plan && getExpectedWork(plan, inputs);

  const unclosed = stretches.find(stretch => stretch.out === null);
  if (unclosed) {
    const isStillPunchedIn = isStretchOpen(unclosed, nowMs);
    if (isStillPunchedIn && !getLateOutPrompt(inputs, nowMs)) {
      return null;
    }
    const inAtMs = unclosed.in.atMs;
    return {
      type: 'out',
      date,
      unpairedAtMs: inAtMs,
      suggestedAtMs: shift && shift.endMs > inAtMs ? shift.endMs : null,
      isStillPunchedIn,
    };
  }

  // Before `inputs.from`, the "in" of an "out" may simply not have been loaded.
  const extraOut = extraPunches.find(punch => punch.type === 'out');
  if (!extraOut || stretches.length > 0 || date < inputs.from) {
    return null;
  }
  const outAtMs = Date.parse(extraOut.taken_at);
  return {
    type: 'in',
    date,
    unpairedAtMs: outAtMs,
    suggestedAtMs: shift && shift.startMs < outAtMs ? shift.startMs : null,
    isStillPunchedIn: false,
  };
}

/** The latest one. It stays reported when the employee punches in again. */
export function findMissingPunch(
  inputs: AttendanceInputs,
  nowMs: number,
): MissingPunch | undefined {
  return [...groupRecordsByDate(inputs)]
    .flatMap(
      ([date, records]) =>
        findMissingPunchOn(date, records, inputs, nowMs) ?? [],
    )
    .sort((a, b) => a.unpairedAtMs - b.unpairedAtMs)
    .pop();
}
