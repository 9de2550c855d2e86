import type { AttendanceInputs } from '@muster/domain/attendance/schemas';
import type { Profile } from '@muster/domain/employees/schemas';
import { toLocalDate } from '@muster/domain/time/zone';
import type { Unsubscribe } from '../../device/types';
import { combineSubscriptions } from '../events/subscriptions';
import { addFallbackPlans } from '../home/fallback-plans';
import { addLocalPunches } from '../outbox/local-punches';
import type { Services } from '../types';

export interface EmployeeAttendance {
  profile: Profile;
  /** Covers the dates around today, and includes the outbox's punches. */
  inputs: AttendanceInputs;
}

/** Never waits for the network. Null while nobody is signed in. */
export function getCurrentAttendance({
  clock,
  offlineStore,
  outbox,
}: Services): EmployeeAttendance | null {
  const profile = offlineStore.getProfile();
  if (!profile) {
    return null;
  }
  const today = toLocalDate(clock.now(), profile.company.timezone);
  const inputs = addLocalPunches(
    addFallbackPlans(offlineStore.getAttendance(), profile, today),
    outbox.getPunches(),
    profile,
  );
  return { profile, inputs };
}

/** Reports changed records and sessions, but not the passing of time. */
export function onAttendanceChange(
  { clock, offlineStore, outbox }: Services,
  listener: () => void,
): Unsubscribe {
  return combineSubscriptions(
    [clock, offlineStore, outbox].map(source => source.subscribe(listener)),
  );
}
