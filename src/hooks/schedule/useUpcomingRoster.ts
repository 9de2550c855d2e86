import { useHome } from '../home/useHome';
import { applyHomePlans, buildRosterRows } from './roster-rows';
import { usePlanChanges } from './usePlanChanges';
import { useRoster, useUpcomingRange } from './useRoster';

export function useUpcomingRoster() {
  const range = useUpcomingRange();
  const rosterQuery = useRoster(range);
  const homeQuery = useHome();
  // Home is refreshed while Roster is closed, so offline it has the newer plans.
  const home =
    homeQuery.dataUpdatedAt > rosterQuery.dataUpdatedAt
      ? homeQuery.data
      : undefined;
  const cachedDays = rosterQuery.data ?? [];
  const days = home
    ? applyHomePlans(cachedDays, home.attendance, range)
    : cachedDays;
  const hasDays = days.length > 0;
  const { query: changesQuery, changes } = usePlanChanges(hasDays);

  return {
    days,
    changesQuery,
    query: {
      ...rosterQuery,
      data: hasDays ? buildRosterRows(days, changes) : undefined,
      dataUpdatedAt: rosterQuery.dataUpdatedAt || homeQuery.dataUpdatedAt,
    },
  };
}
