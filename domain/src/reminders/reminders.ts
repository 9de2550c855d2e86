import { getCurrentWorkDate } from '../attendance/current-shift';
import { createDayRecordsLookup } from '../attendance/day-records';
import { getExpectedWork } from '../attendance/expected-work';
import type { AttendanceInputs } from '../attendance/schemas';
import { getPunchState } from '../punches/punch-state';
import { findPlan, findShiftAt, type WorkShift } from '../schedule/work-date';
import type { Assignment } from '../sites/schemas';
import { MINUTE_MS } from '../time/calendar';
import { listArrivalSiteIds } from './arrival-sites';

const SHIFT_START_LEAD_MS = 10 * MINUTE_MS;
/** Android's limit on pending notifications. */
const MAX_TIMED_REMINDERS = 50;

export interface Reminder {
  kind: 'arrival' | 'shift_start' | 'punch_out';
  /** Each end is moved by the approved leave at that end. */
  shift: WorkShift;
  dueAtMs: number;
  siteName: string | null;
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

function buildReminder(
  inputs: AttendanceInputs,
  kind: Reminder['kind'],
  shift: WorkShift,
  dueAtMs: number,
): Reminder {
  const siteName = findPlan(inputs, shift.date)?.site_name ?? null;
  return { kind, shift, dueAtMs, siteName };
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
    ? buildReminder(inputs, 'arrival', shift, nowMs)
    : null;
}

/** Null also when `siteId` is not a place at which that shift is worked. */
export function findReminderAtSite(
  inputs: AttendanceInputs,
  assignment: Assignment,
  siteId: string,
  nowMs: number,
): Reminder | null {
  const reminder = findArrivalReminder(inputs, nowMs);
  const plan = reminder && findPlan(inputs, reminder.shift.date);
  if (
    !reminder ||
    !plan ||
    !listArrivalSiteIds(plan, assignment).includes(siteId)
  ) {
    return null;
  }
  const site = inputs.sites.find(({ id }) => id === siteId);
  return { ...reminder, siteName: site?.name ?? null };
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
        ? buildReminder(inputs, 'punch_out', shift, shift.endMs)
        : null;
    }
    const hasPunchedIn = getDayRecords(shift.date).intervals.length > 0;
    if (hasPunchedIn || shift.endMs <= nowMs) {
      return null;
    }
    const dueAtMs = shift.startMs - SHIFT_START_LEAD_MS;
    return buildReminder(inputs, 'shift_start', shift, dueAtMs);
  }

  return listExpectedShifts(inputs)
    .flatMap(shift => findReminder(shift) ?? [])
    .slice(0, MAX_TIMED_REMINDERS);
}
