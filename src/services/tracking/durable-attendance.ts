import { mergeLocalPunches } from '@muster/domain/attendance/compute';
import {
  attendanceInputsSchema,
  type AttendanceInputs,
} from '@muster/domain/attendance/schemas';
import type { Profile } from '@muster/domain/employees/schemas';
import type { Home } from '@muster/domain/home/endpoints';
import { toLocalDate } from '@muster/domain/time/zone';
import { runWhileSignedIn } from '../auth/run-while-signed-in';
import { combineSubscriptions } from '../events/subscriptions';
import { createAttendanceObserver } from '../home/attendance-observer';
import { addFallbackPlans } from '../home/fallback-plans';
import { buildHomeQuery } from '../home/home-query';
import { createSessionValue } from '../storage/session-value';
import type { Services } from '../types';

export interface EmployeeAttendance {
  profile: Profile;
  inputs: AttendanceInputs;
}

/**
 * The signed-in employee's attendance. It has a copy outside the query cache,
 * because a lost punch would silently start or stop tracking.
 */
export function createDurableAttendance(
  services: Services,
  onChange: () => void,
) {
  const { clock, queryClient, store } = services;
  const homeQuery = buildHomeQuery(services);
  const { queryKey } = homeQuery;
  const backup = createSessionValue(
    services,
    'attendance',
    attendanceInputsSchema,
  );
  let observer: ReturnType<typeof createAttendanceObserver> | undefined;
  let backedUpInputs: AttendanceInputs | undefined;

  const getCachedInputs = () =>
    queryClient.getQueryData<Home>(queryKey)?.attendance;

  /** Null while nobody is signed in. */
  function getAttendance(): EmployeeAttendance | null {
    const attendance = observer?.getAttendance() ?? null;
    if (!attendance || getCachedInputs()) {
      return attendance;
    }
    const { profile, inputs } = attendance;
    const today = toLocalDate(clock.now(), inputs.timezone);
    const restoredInputs = addFallbackPlans(backup.read(), profile, today);
    return {
      profile,
      inputs: mergeLocalPunches(restoredInputs, inputs.punches),
    };
  }

  function handleChange(): void {
    const cachedInputs = getCachedInputs();
    if (cachedInputs && cachedInputs !== backedUpInputs) {
      backup.write(cachedInputs);
      backedUpInputs = cachedInputs;
    }
    onChange();
  }

  function startSession() {
    observer = createAttendanceObserver(services);
    const unsubscribe = observer.subscribe(handleChange);
    handleChange();
    return () => {
      unsubscribe();
      observer = undefined;
      onChange();
    };
  }

  return {
    getAttendance,
    /** Never rejects, and waits on no retry timer, which Android would suspend. */
    async refreshAttendance(): Promise<void> {
      await queryClient.cancelQueries({ queryKey });
      await queryClient.prefetchQuery({
        ...homeQuery,
        staleTime: 0,
        retry: false,
      });
    },
    start: () =>
      combineSubscriptions([
        backup.start(),
        runWhileSignedIn(store, startSession),
      ]),
  };
}
