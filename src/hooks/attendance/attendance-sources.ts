import type {
  AttendanceInputs,
  DaySummary,
} from '@muster/domain/attendance/schemas';
import { containsDate } from '@muster/domain/time/date-range';

/** One cached response, with the outbox's punches added. */
export interface AttendanceSource {
  inputs: AttendanceInputs;
  days: DaySummary[];
  updatedAt: number;
}

interface AttendanceSources {
  month: AttendanceSource | undefined;
  /** The month's days as the server computed them when it was fetched. */
  fetchedDays: readonly DaySummary[];
  home: AttendanceSource | undefined;
}

function isUnfinished(day: DaySummary): boolean {
  return (
    day.status === 'working' ||
    (day.status === 'none' && day.is_employed) ||
    day.early_breakdown?.has_shift_ended === false
  );
}

/** The newest source that has the records of `date`, if there is one. */
export function selectSource(
  date: string,
  { month, fetchedDays, home }: AttendanceSources,
): AttendanceSource | undefined {
  if (!home || (month && month.updatedAt >= home.updatedAt)) {
    return month;
  }
  if (containsDate(home.inputs, date)) {
    return home;
  }
  // A month that was fetched before `date` ended would show it as an absence.
  const isOutdated =
    date < home.inputs.from &&
    fetchedDays.some(day => day.date <= date && isUnfinished(day));
  return isOutdated ? undefined : month;
}
