import { leaveEndpoints } from '@muster/domain/leave/endpoints';
import { getYear } from '@muster/domain/time/calendar';
import { useApiQuery } from '../api/useApiQuery';
import { useToday } from '../app/useToday';

/**
 * The facts behind every balance of `year`. Figures are computed from them on
 * the phone, so a new month or year needs no connection. One cached copy serves
 * last year and all later ones.
 */
export function useLeaveLedger(year?: number) {
  const lastYear = getYear(useToday()) - 1;
  const query = year && year < lastYear ? { first_year: year } : {};
  return useApiQuery(leaveEndpoints.getLedger, { query });
}
