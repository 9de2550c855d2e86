import {
  attendanceInputsSchema,
  type AttendanceInputs,
} from '@muster/domain/attendance/schemas';
import type { Profile } from '@muster/domain/employees/schemas';
import type { Home } from '@muster/domain/home/endpoints';
import { toLocalDate } from '@muster/domain/time/zone';
import { QueryObserver } from '@tanstack/query-core';
import { runWhileSignedIn } from '../auth/run-while-signed-in';
import { combineSubscriptions } from '../events/subscriptions';
import { addLocalPunches } from '../outbox/local-punches';
import { createSessionValue } from '../storage/session-value';
import type { Services } from '../types';
import { addFallbackPlans } from './fallback-plans';
import { buildHomeQuery } from './home-query';

export interface EmployeeAttendance {
  profile: Profile;
  /** Covers the dates around today, and includes the outbox's punches. */
  inputs: AttendanceInputs;
}

/**
 * The signed-in employee's attendance. It has a copy outside the query cache,
 * because a lost punch would silently start or stop tracking. `onChange` reports
 * changed records, not the passing of time.
 */
export function createDurableAttendance(
  services: Services,
  onChange: () => void,
) {
  const { clock, outbox, queryClient, store } = services;
  const homeQuery = buildHomeQuery(services);
  const { queryKey } = homeQuery;
  const backup = createSessionValue(
    services,
    'attendance',
    attendanceInputsSchema,
  );
  let backedUpInputs: AttendanceInputs | undefined;

  const getCachedInputs = () =>
    queryClient.getQueryData<Home>(queryKey)?.attendance;

  /** Never waits for the network. Null while nobody is signed in. */
  function getAttendance(): EmployeeAttendance | null {
    const profile = services.profile.getProfile();
    if (!profile || !store.getState().auth.employeeId) {
      return null;
    }
    const today = toLocalDate(clock.now(), profile.company.timezone);
    const inputs = addLocalPunches(
      addFallbackPlans(getCachedInputs() ?? backup.read(), profile, today),
      outbox.getPunches(),
      profile,
    );
    return { profile, inputs };
  }

  function handleChange(): void {
    const cachedInputs = getCachedInputs();
    if (cachedInputs && cachedInputs !== backedUpInputs) {
      backup.write(cachedInputs);
      backedUpInputs = cachedInputs;
    }
    onChange();
  }

  // Sign-out clears the query cache, so each session needs a new observer.
  function startSession() {
    const unsubscribe = combineSubscriptions([
      new QueryObserver(queryClient, homeQuery).subscribe(handleChange),
      services.profile.subscribe(handleChange),
      outbox.subscribe(handleChange),
      clock.subscribe(handleChange),
    ]);
    handleChange();
    return () => {
      unsubscribe();
      onChange();
    };
  }

  return {
    getAttendance,
    start: () =>
      combineSubscriptions([
        backup.start(),
        runWhileSignedIn(store, startSession),
      ]),
  };
}
