import { MAX_PAGE_SIZE } from '@muster/domain/api/pagination';
import { leaveEndpoints } from '@muster/domain/leave/endpoints';
import { getYear } from '@muster/domain/time/calendar';
import { usePagedQuery } from '../api/usePagedQuery';
import { useToday } from '../app/useToday';

/** Every leave type's balance for the year of `date`, or else of today. */
export function useLeaveBalances(date?: string) {
  const today = useToday();
  return usePagedQuery(leaveEndpoints.listBalances, {
    query: { year: getYear(date || today), limit: MAX_PAGE_SIZE },
  });
}
