import type { AttendanceInputs } from '@muster/domain/attendance/schemas';
import type { Profile } from '@muster/domain/employees/schemas';
import { toLocalDate } from '@muster/domain/time/zone';
import { QueryObserver } from '@tanstack/query-core';
import type { Unsubscribe } from '../../device/types';
import { combineSubscriptions } from '../events/subscriptions';
import { addLocalPunches } from '../outbox/local-punches';
import type { Services } from '../types';
import { addFallbackPlans } from './fallback-plans';
import { buildHomeQuery } from './home-query';

interface CurrentAttendance {
  profile: Profile;
  /** Covers the dates around today, and includes the outbox's punches. */
  inputs: AttendanceInputs;
}

interface AttendanceObserver {
  /** Never waits for the network. Null while there is no profile. */
  getAttendance(): CurrentAttendance | null;
  /** Keeps `/home` fresh. Reports changed records, not the passing of time. */
  subscribe(listener: () => void): Unsubscribe;
}

/** Valid for one session, so create it inside `runWhileSignedIn`. */
export function createAttendanceObserver(
  services: Services,
): AttendanceObserver {
  const { clock, outbox, queryClient } = services;
  const homeObserver = new QueryObserver(queryClient, buildHomeQuery(services));

  function getAttendance(): CurrentAttendance | null {
    const profile = services.profile.getProfile();
    if (!profile) {
      return null;
    }
    const home = homeObserver.getCurrentQuery().state.data;
    const today = toLocalDate(clock.now(), profile.company.timezone);
    const inputs = addLocalPunches(
      addFallbackPlans(home?.attendance, profile, today),
      outbox.getPunches(),
      profile.site,
      clock.getOffsetMs(),
    );
    return { profile, inputs };
  }

  return {
    getAttendance,
    subscribe: listener =>
      combineSubscriptions([
        homeObserver.subscribe(() => listener()),
        services.profile.subscribe(listener),
        outbox.subscribe(listener),
        clock.subscribe(listener),
      ]),
  };
}
