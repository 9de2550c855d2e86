import type { SiteSources } from '@muster/domain/sites/punch-sites';
import { useProfile } from '../auth/useProfile';
import { useCurrentAttendance } from './useCurrentAttendance';

/** The employee's sites and the plans around today. Never waits for the network. */
export function useSiteSources(): SiteSources {
  return { ...useCurrentAttendance(), employment: useProfile() };
}
