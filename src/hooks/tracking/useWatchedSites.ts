import { listWatchedSites } from '@muster/domain/reminders/arrival-sites';
import type { WorkSite } from '@muster/domain/sites/schemas';
import { useNow } from '../app/useNow';
import { useSiteSources } from '../home/useSiteSources';

/** The sites at which an arrival is noticed. */
export function useWatchedSites(): WorkSite[] {
  return listWatchedSites(useSiteSources(), useNow());
}
