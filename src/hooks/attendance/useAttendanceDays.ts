import { computeAttendance } from '@muster/domain/attendance/compute';
import { attendanceEndpoints } from '@muster/domain/attendance/endpoints';
import type { AttendanceInputs } from '@muster/domain/attendance/schemas';
import { listDates } from '@muster/domain/time/calendar';
import { useMemo } from 'react';
import { useApiQuery } from '../api/useApiQuery';
import { useIsOnline } from '../app/useIsOnline';
import { useNow } from '../app/useNow';
import { useToday } from '../app/useToday';
import { useHome } from '../home/useHome';
import { useStoredAttendance } from '../home/useStoredAttendance';
import { useWithLocalPunches } from '../outbox/useWithLocalPunches';
import { selectSource, type AttendanceSource } from './attendance-sources';
import { getCalendarRange, getPeriodRange, type PeriodUnit } from './periods';

function useAttendanceSource(
  storedInputs: AttendanceInputs | undefined,
  updatedAt: number,
): AttendanceSource | undefined {
  const inputs = useWithLocalPunches(storedInputs);
  const nowMs = useNow();
  const days = useMemo(
    () => (inputs ? computeAttendance(inputs, nowMs).days : []),
    [inputs, nowMs],
  );
  return inputs && { inputs, days, updatedAt };
}

/**
 * The days of the period that contains `date`, oldest first. Every unit reads
 * the same request, and `/home` supplies the days around today when it is newer.
 */
export function useAttendanceDays(unit: PeriodUnit, date: string) {
  const today = useToday();
  const isOnline = useIsOnline();
  const home = useHome();
  const month = useApiQuery(attendanceEndpoints.getAttendance, {
    query: getCalendarRange(date),
  });
  const sources = {
    month: useAttendanceSource(month.data?.inputs, month.dataUpdatedAt),
    fetchedDays: month.data?.days ?? [],
    home: useAttendanceSource(useStoredAttendance(), home.dataUpdatedAt),
  };

  function findDay(dayDate: string) {
    const source = selectSource(dayDate, sources);
    return source?.days.find(day => day.date === dayDate);
  }

  const { from, to } = getPeriodRange(unit, date);
  const dates = listDates(from, to);
  const days = dates.flatMap(dayDate => findDay(dayDate) ?? []);
  const isPartial = dates.some(
    dayDate => dayDate <= today && !findDay(dayDate),
  );
  // Partial totals are shown only when the missing days cannot be fetched.
  const isAwaitingDays = isPartial && isOnline && !month.error;
  const firstSource = days[0] && selectSource(days[0].date, sources);

  return {
    data: firstSource && !isAwaitingDays ? days : undefined,
    /** The inputs behind the first day. */
    inputs: firstSource?.inputs,
    isPartial,
    dataUpdatedAt: firstSource?.updatedAt ?? 0,
    error: month.error,
    isFetching: month.isFetching,
    refetch: month.refetch,
  };
}

export function useAttendanceDay(date: string) {
  const query = useAttendanceDays('day', date);
  return { ...query, data: query.data?.[0] };
}
