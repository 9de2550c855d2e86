import type { DateRange } from '../api/fields';
import { getYear } from '../time/calendar';
import { buildAccount, listYearEntries, type LeaveAccount } from './account';
import { computeBalance, isBalanceInUse } from './balance';
import type { LeaveBalance } from './balance-schemas';
import { sumHours } from './hours';
import type { LeaveLedger } from './ledger-schemas';

/** The balance as the app shows it on a month's last day, and that month's own figures. */
export interface MonthEndBalance extends LeaveBalance {
  /** Approved leave on the month's dates. */
  takenHours: number;
  /** What is left, not counting pending leave or later dates. */
  closingHours: number;
}

function computeMonthEnd(
  account: LeaveAccount,
  month: DateRange,
): MonthEndBalance {
  const year = getYear(month.to);
  const entries = listYearEntries(account, year).filter(
    ({ date, kind }) => date <= month.to && kind !== 'pending_leave',
  );
  const monthLeave = entries.filter(
    entry => entry.leave_request_id && entry.date >= month.from,
  );
  return {
    ...computeBalance(account, year, month.to),
    takenHours: Math.abs(sumHours(monthLeave)),
    closingHours: sumHours(entries),
  };
}

export function listMonthEndBalances(
  ledger: LeaveLedger,
  month: DateRange,
): MonthEndBalance[] {
  return ledger.types
    .map(type => computeMonthEnd(buildAccount(ledger, type), month))
    .filter(isBalanceInUse);
}
