import { getCompanyDate } from '@muster/domain/company/zone-history';
import { noop, QueryObserver } from '@tanstack/query-core';
import type { Unsubscribe } from '../../device/types';
import { runWhileSignedIn } from '../auth/run-while-signed-in';
import { onMinuteChange } from '../clock/on-minute-change';
import { combineSubscriptions } from '../events/subscriptions';
import type { Services } from '../types';
import { buildHomeQuery } from './home-query';

/** Keeps `/home`, and so the offline store, current whether or not a screen shows it. */
export function startHomeRefresh(services: Services): Unsubscribe {
  const { clock, device, offlineStore, queryClient, store } = services;
  const homeQuery = buildHomeQuery(services);
  const { queryKey } = homeQuery;
  let knownDate = getToday();

  function getToday(): string | undefined {
    const company = offlineStore.getProfile()?.company;
    return company && getCompanyDate(company, clock.now());
  }

  /** The response holds the plans around one date, and that year's balances. */
  function refetchOnNewDate(): void {
    const previousDate = knownDate;
    knownDate = getToday();
    if (previousDate && knownDate && previousDate !== knownDate) {
      void queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });
    }
  }

  return combineSubscriptions([
    // Sign-out clears the query cache, so each session needs a new observer.
    runWhileSignedIn(store, () =>
      new QueryObserver(queryClient, homeQuery).subscribe(noop),
    ),
    offlineStore.subscribe(refetchOnNewDate),
    onMinuteChange(device, clock, refetchOnNewDate),
  ]);
}
