import { getCurrentWorkDate } from '../attendance/current-shift';
import { createDayRecordsLookup } from '../attendance/day-records';
import { getExpectedWork } from '../attendance/expected-work';
import type { AttendanceInputs } from '../attendance/schemas';
import { getPunchState } from '../punches/punch-state';
import { findShiftAt, type WorkShift } from '../schedule/work-date';
import { MINUTE_MS } from '../time/calendar';

const SHIFT_START_LEAD_MS = 10 * MINUTE_MS;
/** Android's limit on pending notifications. */
const MAX_TIMED_REMINDERS = 50;

export interface Reminder {
  kind: 'arrival' | 'shift_start' | 'punch_out';
  /** Each end is moved by the approved leave at that end. */
  shift: WorkShift;
  dueAtMs: number;
}

/** Excludes days off, full-day leave and dates outside the employment. */
function listExpectedShifts(inputs: AttendanceInputs): WorkShift[] {
  return inputs.plans
    .filter(plan => plan.is_employed)
    .flatMap(plan => {
      const expectedWork = getExpectedWork(plan, inputs);
      return expectedWork ? [{ date: plan.date, ...expectedWork }] : [];
    });
}

/**
 * The reminder for reaching the site at `nowMs`, until the date's first "in".
 * The caller shows one per date.
 */
export function findArrivalReminder(
  inputs: AttendanceInputs,
  nowMs: number,
): Reminder | null {
  const shift = findShiftAt(listExpectedShifts(inputs), nowMs);
  if (!shift || getPunchState(inputs, nowMs).nextType === 'out') {
    return null;
  }
  const { intervals } = createDayRecordsLookup(inputs, nowMs)(shift.date);
  return intervals.length === 0
    ? { kind: 'arrival', shift, dueAtMs: nowMs }
    : null;
}

/**
 * The shift-start and punch-out reminders that no punch has answered, in date
 * order. One that is already due stays listed for as long as it is relevant.
 */
export function listTimedReminders(
  inputs: AttendanceInputs,
  nowMs: number,
): Reminder[] {
  const { openSinceMs } = getPunchState(inputs, nowMs);
  const currentDate = getCurrentWorkDate(inputs, nowMs);
  const getDayRecords = createDayRecordsLookup(inputs, nowMs);

  function findReminder(shift: WorkShift): Reminder | null {
    if (openSinceMs !== null && shift.date === currentDate) {
      return openSinceMs < shift.endMs
        ? { kind: 'punch_out', shift, dueAtMs: shift.endMs }
        : null;
    }
    const hasPunchedIn = getDayRecords(shift.date).intervals.length > 0;
    if (hasPunchedIn || shift.endMs <= nowMs) {
      return null;
    }
    const dueAtMs = shift.startMs - SHIFT_START_LEAD_MS;
    return { kind: 'shift_start', shift, dueAtMs };
  }

  return listExpectedShifts(inputs)
    .flatMap(shift => findReminder(shift) ?? [])
    .slice(0, MAX_TIMED_REMINDERS);
}
