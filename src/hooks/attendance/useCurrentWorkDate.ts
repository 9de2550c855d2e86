import { getCurrentWorkDate } from '@muster/domain/attendance/current-shift';
import { useNow } from '../app/useNow';
import { useToday } from '../app/useToday';
import { useCurrentAttendance } from '../home/useCurrentAttendance';

export function useCurrentWorkDate() {
  const workDate = getCurrentWorkDate(useCurrentAttendance(), useNow());
  const today = useToday();
  return {
    /** Yesterday during a night shift; tomorrow before an early one. */
    workDate,
    /** The last date that can have punches. */
    latestDate: workDate > today ? workDate : today,
  };
}
