import { buildAccount } from '@muster/domain/leave/account';
import { computeBalance } from '@muster/domain/leave/balance';
import { buildStatement } from '@muster/domain/leave/statement';
import { useToday } from '../app/useToday';
import { useLeaveLedger } from './useLeaveLedger';

/** `data` is null when the ledger lacks the type. Entries are newest first. */
export function useLeaveStatement(leaveTypeId: string, year: number) {
  const today = useToday();
  const query = useLeaveLedger(year);
  const ledger = query.data;
  const type = ledger?.types.find(({ id }) => id === leaveTypeId);
  if (!ledger || !type) {
    return { ...query, data: ledger && !query.isFetching ? null : undefined };
  }

  const account = buildAccount(ledger, type);
  const data = {
    balance: computeBalance(account, year, today),
    entries: buildStatement(account, year, today).reverse(),
    hasEarlierYear: buildStatement(account, year - 1, today).length > 0,
  };
  return { ...query, data };
}
