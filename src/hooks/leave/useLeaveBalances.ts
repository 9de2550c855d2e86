import { isBalanceInUse, listBalances } from '@muster/domain/leave/balance';
import { getYear } from '@muster/domain/time/calendar';
import { useToday } from '../app/useToday';
import { useLeaveLedger } from './useLeaveLedger';

/** Today's balance of each leave type that the employee can use or has used. */
export function useLeaveBalances() {
  const today = useToday();
  const query = useLeaveLedger();
  const balances =
    query.data && listBalances(query.data, getYear(today), today);
  return { ...query, data: balances?.filter(isBalanceInUse) };
}
