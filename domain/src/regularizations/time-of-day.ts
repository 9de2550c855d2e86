import type { PunchType } from '../punches/schemas';
import { getArrivalWindow } from '../schedule/shift-interval';
import {
  MAX_BREAK_MS,
  buildWorkCalendar,
  getPlanTimeZone,
  getWorkDate,
  listDutyShifts,
  type Schedule,
  type WorkCalendar,
} from '../schedule/work-date';
import { addDays } from '../time/calendar';
import { toEpochMs } from '../time/zone';
import type { PunchEdit } from './draft';

/** A duty can begin on the evening before its date, and last three days. */
const DAY_OFFSETS = [-1, 0, 1, 2, 3];

export interface PunchTimeOfDay {
  /** The work date. */
  date: string;
  type: PunchType;
  /** `HH:mm` in the zone of `date`. */
  time: string;
}

function listTimes(punches: PunchEdit[], type: PunchType): number[] {
  return punches.flatMap(({ punch_type, proposed_time }) =>
    punch_type === type && proposed_time ? Date.parse(proposed_time) : [],
  );
}

/** The end of a break, or else the occurrence on `date` nearest to its shift. */
function chooseInTime(
  occurrences: number[],
  date: string,
  outTimes: number[],
  calendar: WorkCalendar,
): number | undefined {
  const afterBreakMs = occurrences.find(epochMs =>
    outTimes.some(outMs => outMs <= epochMs && epochMs <= outMs + MAX_BREAK_MS),
  );
  const shift = calendar.shifts.find(candidate => candidate.date === date);
  if (!shift) {
    return afterBreakMs;
  }
  const { startMs, endMs } = getArrivalWindow(shift);
  const centerMs = (startMs + endMs) / 2;
  return occurrences
    .filter(
      epochMs =>
        epochMs === afterBreakMs || getWorkDate(calendar, epochMs) === date,
    )
    .sort((a, b) => Math.abs(a - centerMs) - Math.abs(b - centerMs))[0];
}

/** The occurrence near the duty's end, or else the first after the first "in". */
function chooseOutTime(
  occurrences: number[],
  date: string,
  inTimes: number[],
  { shifts }: WorkCalendar,
): number | undefined {
  const duty = listDutyShifts(shifts, date, Infinity);
  const startMs = inTimes.length > 0 ? Math.min(...inTimes) : duty[0]?.startMs;
  const later = occurrences.filter(epochMs => startMs && epochMs > startMs);
  const atShiftEndMs = later.find(epochMs =>
    duty.some(shift => Math.abs(shift.endMs - epochMs) <= MAX_BREAK_MS),
  );
  return atShiftEndMs ?? later[0];
}

/**
 * The instant that `time` most likely means for a punch of the work date `date`.
 * On a night shift it can fall on another calendar date.
 */
export function resolveTimeOfDay(
  { date, type, time }: PunchTimeOfDay,
  otherPunches: PunchEdit[],
  schedule: Schedule,
): number {
  const calendar = buildWorkCalendar(schedule);
  const timeZone = getPlanTimeZone(schedule, date);
  const occurrences = DAY_OFFSETS.map(dayOffset =>
    toEpochMs(addDays(date, dayOffset), time, timeZone),
  );
  const chosenMs =
    type === 'in'
      ? chooseInTime(
          occurrences,
          date,
          listTimes(otherPunches, 'out'),
          calendar,
        )
      : chooseOutTime(
          occurrences,
          date,
          listTimes(otherPunches, 'in'),
          calendar,
        );
  return chosenMs ?? toEpochMs(date, time, timeZone);
}
