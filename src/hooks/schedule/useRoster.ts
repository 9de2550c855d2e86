import type { DateRange } from '@muster/domain/api/fields';
import { scheduleEndpoints } from '@muster/domain/schedule/endpoints';
import { addDays, getMonth, getMonthRange } from '@muster/domain/time/calendar';
import { containsDate } from '@muster/domain/time/date-range';
import { usePagedQuery } from '../api/usePagedQuery';
import { useToday } from '../app/useToday';
import { useCurrentWorkDate } from '../attendance/useCurrentWorkDate';

const UPCOMING_DAY_COUNT = 60;

/**
 * One range for all of the month of `date`. Its cached copy serves every draft
 * of the leave form, and the following days offline.
 */
function getSharedRange(date: string): DateRange {
  const { from, to } = getMonthRange(getMonth(date));
  return { from: addDays(from, -1), to: addDays(to, UPCOMING_DAY_COUNT) };
}

/** Starts yesterday while that date's night shift is still the current one. */
export function useUpcomingRange(): DateRange {
  const today = useToday();
  const { workDate } = useCurrentWorkDate();
  return {
    from: workDate < today ? workDate : today,
    to: addDays(today, UPCOMING_DAY_COUNT),
  };
}

/** `data` holds the known dates of `range`, and `isComplete` says if that is all. */
export function useRoster(range: DateRange) {
  const sharedRange = getSharedRange(useToday());
  const isNearby =
    containsDate(sharedRange, range.from) &&
    containsDate(sharedRange, range.to);
  const query = usePagedQuery(scheduleEndpoints.listRoster, {
    query: isNearby ? sharedRange : range,
  });
  // On the 1st, only the previous month's range can be in the cache.
  const previousQuery = usePagedQuery(
    scheduleEndpoints.listRoster,
    { query: getSharedRange(sharedRange.from) },
    { enabled: false },
  );
  const { data, dataUpdatedAt } = query.data ? query : previousQuery;
  const days = data?.filter(day => containsDate(range, day.date)) ?? [];
  return {
    ...query,
    data: days[0]?.date === range.from ? days : undefined,
    dataUpdatedAt,
    isComplete: days.at(-1)?.date === range.to,
  };
}
