import type { DateRange } from '@muster/domain/api/fields';
import { attendanceEndpoints } from '@muster/domain/attendance/endpoints';
import { listWorkedDates } from '@muster/domain/leave/worked-dates';
import { useApiQuery } from '../api/useApiQuery';
import { useToday } from '../app/useToday';
import { useProfile } from '../auth/useProfile';

/** The dates of `range` that were worked in full; empty until they have loaded. */
export function useWorkedDates(range: DateRange, isNeeded: boolean): string[] {
  const today = useToday();
  const { company } = useProfile();
  const enabled = isNeeded && range.from <= today;
  const { data } = useApiQuery(
    attendanceEndpoints.getAttendance,
    { query: range },
    { enabled },
  );
  return enabled && data ? listWorkedDates(data.days, company) : [];
}
