import { getLateOutPrompt } from '@muster/domain/attendance/current-shift';
import {
  createDayRecordsLookup,
  type DayRecords,
} from '@muster/domain/attendance/day-records';
import type { AttendanceInputs } from '@muster/domain/attendance/schemas';
import type { PunchType } from '@muster/domain/punches/schemas';
import { isOpenAt } from '@muster/domain/punches/work-interval';

interface MissingPunch {
  type: PunchType;
  /** The day to regularize. */
  date: string;
  /** The time of the punch that the missing one would pair with. */
  unpairedAtMs: number;
  /** True before the missing-punch flag, when the employee may be working overtime. */
  isStillPunchedIn: boolean;
}

function findMissingPunchOn(
  date: string,
  { intervals, unpairedPunches, proposals }: DayRecords,
  inputs: AttendanceInputs,
  nowMs: number,
): MissingPunch | null {
  const unclosed = intervals.find(interval => interval.out === null);
  if (unclosed) {
    const isStillPunchedIn = isOpenAt(unclosed, nowMs);
    return isStillPunchedIn && !getLateOutPrompt(inputs, nowMs)
      ? null
      : { type: 'out', date, unpairedAtMs: unclosed.in.atMs, isStillPunchedIn };
  }

  // Before `inputs.from`, the "in" of an "out" may simply not have been loaded.
  const out = unpairedPunches.find(punch => punch.type === 'out');
  const isAnswered = intervals.length > 0 || proposals.length > 0;
  if (!out || isAnswered || date < inputs.from) {
    return null;
  }
  const unpairedAtMs = Date.parse(out.taken_at);
  return { type: 'in', date, unpairedAtMs, isStillPunchedIn: false };
}

/** The latest one. It stays reported when the employee punches in again. */
export function findMissingPunch(
  inputs: AttendanceInputs,
  nowMs: number,
): MissingPunch | undefined {
  const getDayRecords = createDayRecordsLookup(inputs, nowMs);
  return inputs.plans
    .flatMap(
      ({ date }) =>
        findMissingPunchOn(date, getDayRecords(date), inputs, nowMs) ?? [],
    )
    .pop();
}
