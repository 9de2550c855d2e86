import type { DateRange } from '@muster/domain/api/fields';
import { scheduleEndpoints } from '@muster/domain/schedule/endpoints';
import { addDays, getMonth, getMonthRange } from '@muster/domain/time/calendar';
import { containsDate } from '@muster/domain/time/date-range';
import { usePagedQuery } from '../api/usePagedQuery';
import { useToday } from '../app/useToday';
import { useCurrentWorkDate } from '../attendance/useCurrentWorkDate';

const UPCOMING_DAY_COUNT = 60;

/**
 * Widens a nearby `range` to one that stays the same all month. Its cached copy
 * then serves every draft of the leave form, and the following days offline.
 */
function getRequestRange(range: DateRange, today: string): DateRange {
  const { from, to } = getMonthRange(getMonth(today));
  const sharedRange = {
    from: addDays(from, -1),
    to: addDays(to, UPCOMING_DAY_COUNT),
  };
  const isNearby =
    containsDate(sharedRange, range.from) &&
    containsDate(sharedRange, range.to);
  return isNearby ? sharedRange : range;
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

/** `data` holds one item for each date of `range`. */
export function useRoster(range: DateRange) {
  const today = useToday();
  const query = usePagedQuery(
    scheduleEndpoints.listRoster,
    { query: getRequestRange(range, today) },
    {
      dependsOn: ['company', 'holiday', 'leave_request', 'leave_type', 'shift'],
    },
  );
  const data = query.data?.filter(day => containsDate(range, day.date));
  return { ...query, data };
}
