import {
  getTimeZoneAt,
  type ZoneHistory,
} from '@muster/domain/company/zone-history';
import { createContext, useContext } from 'react';
import { ProfileContext } from '../auth/useProfile';
import { useClockValue } from './useClockValue';

const UTC: ZoneHistory = { timezone: 'UTC', earlier_timezones: [] };

/** A work date's zone, which also holds for its punches after midnight. */
export const DayZoneContext = createContext<string | null>(null);

/** The company's time zones, or UTC while nobody is signed in. */
export function useZoneHistory(): ZoneHistory {
  return useContext(ProfileContext)?.company ?? UTC;
}

/** The zone in force now. A plan carries that of its own date. */
export function useTimeZone(): string {
  const zoneHistory = useZoneHistory();
  return useClockValue(now => getTimeZoneAt(zoneHistory, now));
}
