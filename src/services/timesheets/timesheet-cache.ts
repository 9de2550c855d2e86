import { homeEndpoints } from '@muster/domain/home/endpoints';
import { HOUR_MS } from '@muster/domain/time/calendar';
import { toLocalDate } from '@muster/domain/time/zone';
import { listCostlyDays } from '@muster/domain/timesheets/attention';
import { timesheetEndpoints } from '@muster/domain/timesheets/endpoints';
import { listRecentMonths } from '@muster/domain/timesheets/periods';
import type { Timesheet } from '@muster/domain/timesheets/schemas';
import type { QueryKey } from '@tanstack/query-core';
import type { Unsubscribe } from '../../device/types';
import type { BackgroundSync } from '../background/background-sync';
import { createSerialTask } from '../events/serial-task';
import { combineSubscriptions } from '../events/subscriptions';
import type { Services } from '../types';

const MAX_AGE_MS = 12 * HOUR_MS;

function listRecentQueries({ clock, offlineStore, queries }: Services) {
  const employee = offlineStore.getProfile();
  if (employee?.onboarding_status !== 'approved') {
    return [];
  }
  const { pay_period_start_day, timezone } = employee.company;
  return listRecentMonths(
    pay_period_start_day,
    toLocalDate(clock.now(), timezone),
  ).map(month =>
    queries.buildOptions(timesheetEndpoints.getTimesheet, {
      params: { month },
    }),
  );
}

/** Those of the previous and the current pay period. */
export function listCachedTimesheets(services: Services): Timesheet[] {
  return listRecentQueries(services).flatMap(
    ({ queryKey }) =>
      services.queryClient.getQueryData<Timesheet>(queryKey) ?? [],
  );
}

function onQueryAction(
  { queryClient }: Services,
  pathPrefix: string,
  actionType: 'success' | 'invalidate',
  listener: () => void,
): Unsubscribe {
  return queryClient.getQueryCache().subscribe(event => {
    if (
      event.type === 'updated' &&
      event.action.type === actionType &&
      String(event.query.queryKey[1]).startsWith(pathPrefix)
    ) {
      listener();
    }
  });
}

export function onTimesheetFetched(
  services: Services,
  listener: () => void,
): Unsubscribe {
  return onQueryAction(services, '/timesheets/', 'success', listener);
}

/** Keeps the recent timesheets ready for offline use, for Home's prompt and for the reminder. */
export function startTimesheetRefresh(
  services: Services,
  backgroundSync: BackgroundSync,
): Unsubscribe {
  const { clock, device, queries, queryClient } = services;

  /** Every punch outdates a timesheet, so only one with a day to mend follows each change. */
  function isRefreshDue(queryKey: QueryKey): boolean {
    const state = queryClient.getQueryState<Timesheet>(queryKey);
    if (!state?.data) {
      return true;
    }
    const fetchedAtMs = queries.times.toServerTime(state.dataUpdatedAt);
    const isOld = clock.now() - fetchedAtMs > MAX_AGE_MS;
    return (
      state.data.status === 'open' &&
      (isOld ||
        (state.isInvalidated && listCostlyDays(state.data, []).length > 0))
    );
  }

  const requestRefresh = createSerialTask('Refreshing timesheets', async () => {
    for (const options of listRecentQueries(services)) {
      if (device.network.isOnline() && isRefreshDue(options.queryKey)) {
        await queryClient.prefetchQuery({
          ...options,
          staleTime: 0,
          retry: false,
        });
      }
    }
  });

  return combineSubscriptions([
    backgroundSync.afterFetch(requestRefresh),
    onQueryAction(
      services,
      homeEndpoints.getHome.path,
      'success',
      requestRefresh,
    ),
    onQueryAction(services, '/timesheets/', 'invalidate', requestRefresh),
  ]);
}
