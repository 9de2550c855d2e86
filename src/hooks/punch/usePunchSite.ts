import type { PunchType } from '@muster/domain/punches/schemas';
import type { Coordinates } from '@muster/domain/sites/distance';
import {
  findExpectedSite,
  matchSite,
  type SiteMatch,
} from '@muster/domain/sites/punch-sites';
import { useServices } from '../app/useServices';
import { useSiteSources } from '../home/useSiteSources';

/** Where a punch at `position` would count now. Null for an employee without a site. */
export function usePunchSite(
  type: PunchType,
  position: Coordinates | null,
): SiteMatch | null {
  const sources = useSiteSources();
  const moment = { type, atMs: useServices().clock.now() };
  if (position) {
    return matchSite(sources, moment, position);
  }
  const site = findExpectedSite(sources, moment);
  return site ? { site, isInside: false } : null;
}
