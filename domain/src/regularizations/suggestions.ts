import { getDutyEndMs } from '../attendance/current-shift';
import {
  createDayRecordsLookup,
  type DayRecords,
} from '../attendance/day-records';
import { getExpectedWork } from '../attendance/expected-work';
import type { AttendanceInputs } from '../attendance/schemas';
import type { PunchType } from '../punches/schemas';
import { isOpenAt, type WorkInterval } from '../punches/work-interval';
import type { Interval } from '../schedule/interval';
import { findPlan } from '../schedule/work-date';
import { HOUR_MS, toIsoInstant } from '../time/calendar';
import { toUnchangedEdit, type PunchEdit } from './draft';
import { resolveTimeOfDay, type PunchTimeOfDay } from './time-of-day';

/** A day's only punch, this close to the shift's end or later, was meant as its "out". */
const MISTAKEN_IN_MS = HOUR_MS / 2;

/** An added punch. It has no time unless `epochMs` is known and has passed. */
function buildAddedEdit(
  type: PunchType,
  epochMs: number | null | undefined,
  nowMs: number,
): PunchEdit {
  return {
    key: type,
    replaces_punch_id: null,
    punch_type: type,
    proposed_time: epochMs && epochMs <= nowMs ? toIsoInstant(epochMs) : null,
  };
}

function suggestOut(
  unclosed: WorkInterval,
  inputs: AttendanceInputs,
  nowMs: number,
): PunchEdit[] {
  const dutyEndMs = getDutyEndMs(unclosed, inputs);
  const isOnShift =
    isOpenAt(unclosed, nowMs) && dutyEndMs !== null && nowMs < dutyEndMs;
  return isOnShift ? [] : [buildAddedEdit('out', dutyEndMs, nowMs)];
}

function suggestForEmptyDay(
  { unpairedPunches }: DayRecords,
  shift: Interval | null,
  nowMs: number,
): PunchEdit[] {
  const inEdit = buildAddedEdit('in', shift?.startMs, nowMs);
  const hasOut = unpairedPunches.some(punch => punch.type === 'out');
  return hasOut || (shift && nowMs < shift.endMs)
    ? [inEdit]
    : [inEdit, buildAddedEdit('out', shift?.endMs, nowMs)];
}

/** The changes that `date` most likely needs, at the shift times that have passed. */
export function suggestEdits(
  date: string,
  inputs: AttendanceInputs,
  nowMs: number,
): PunchEdit[] {
  const records = createDayRecordsLookup(inputs, nowMs)(date);
  const plan = findPlan(inputs, date);
  const shift = plan ? getExpectedWork(plan, inputs) : null;
  if (records.intervals.length === 0) {
    return suggestForEmptyDay(records, shift, nowMs);
  }
  const unclosed = records.intervals.find(interval => interval.out === null);
  if (!unclosed) {
    const [unpaired] = records.unpairedPunches;
    return unpaired && records.proposals.length === 0
      ? [buildAddedEdit(unpaired.type === 'in' ? 'out' : 'in', null, nowMs)]
      : [];
  }
  const [punch] = records.punches;
  const isMistakenIn =
    records.intervals.length === 1 &&
    shift !== null &&
    unclosed.in.atMs >= shift.endMs - MISTAKEN_IN_MS;
  return punch && isMistakenIn
    ? [
        buildAddedEdit('in', shift.startMs, nowMs),
        { ...toUnchangedEdit(punch), punch_type: 'out' },
      ]
    : suggestOut(unclosed, inputs, nowMs);
}

/** Adds `punch`, and on a day without punches also suggests its counterpart. */
export function suggestEditsWith(
  punch: PunchTimeOfDay,
  inputs: AttendanceInputs,
  nowMs: number,
): PunchEdit[] {
  const { punches } = createDayRecordsLookup(inputs, nowMs)(punch.date);
  const counterparts = suggestEdits(punch.date, inputs, nowMs).filter(
    edit =>
      punches.length === 0 &&
      edit.punch_type !== punch.type &&
      edit.proposed_time,
  );
  const epochMs = resolveTimeOfDay(punch, punches.map(toUnchangedEdit), inputs);
  return [...counterparts, buildAddedEdit(punch.type, epochMs, Infinity)];
}
