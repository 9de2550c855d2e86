import { toLocalDate } from '@muster/domain/time/zone';
import type { Unsubscribe } from '../../device/types';
import { onMinuteChange } from '../clock/on-minute-change';
import { combineSubscriptions } from '../events/subscriptions';
import type { Services } from '../types';
import { buildHomeQuery } from './home-query';

/** Refetches `/home` on a new date, which the change stream cannot report. */
export function startHomeRefresh(services: Services): Unsubscribe {
  const { clock, device, profile, queryClient } = services;
  const { queryKey } = buildHomeQuery(services);
  let knownDate = getToday();

  function getToday(): string | undefined {
    const timeZone = profile.getProfile()?.company.timezone;
    return timeZone && toLocalDate(clock.now(), timeZone);
  }

  function refetchHome(): void {
    void queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });
  }

  /** The response holds the plans around one date, and that year's balances. */
  function refetchOnNewDate(): void {
    const previousDate = knownDate;
    knownDate = getToday();
    if (previousDate && knownDate && previousDate !== knownDate) {
      refetchHome();
    }
  }

  return combineSubscriptions([
    profile.subscribe(refetchOnNewDate),
    onMinuteChange(device, clock, refetchOnNewDate),
  ]);
}
