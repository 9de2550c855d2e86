import { getYear } from '../time/calendar';
import {
  buildAccount,
  getCarryLimit,
  listCredits,
  listYearEntries,
  type LeaveAccount,
} from './account';
import type { LeaveBalance } from './balance-schemas';
import { roundHours, sumHours } from './hours';
import type { LeaveEntry, LeaveLedger } from './ledger-schemas';

const PART_BY_KIND = {
  allowance: 'entitled',
  carry_forward: 'entitled',
  accrual: 'entitled',
  adjustment: 'entitled',
  prior_use: 'used',
  leave: 'used',
  cancellation: 'used',
  pending_leave: 'pending',
} as const;

/** An accrual counts from its date. A later year stands at its 1 January. */
export function isEntryDue({ kind, date }: LeaveEntry, today: string): boolean {
  return kind !== 'accrual' || date <= today || date.endsWith('-01-01');
}

function findNextCredit(
  account: LeaveAccount,
  year: number,
  today: string,
): LeaveBalance['next_credit'] {
  const credit =
    listCredits(account, year).find(entry => !isEntryDue(entry, today)) ??
    (year === getYear(today) ? listCredits(account, year + 1)[0] : undefined);
  return credit?.hours ? { date: credit.date, hours: credit.hours } : null;
}

export function computeBalance(
  account: LeaveAccount,
  year: number,
  today: string,
): LeaveBalance {
  const { id, name, allow_hourly, paid, limited } = account.type;
  const yearEntries = listYearEntries(account, year);
  const entries = yearEntries.filter(entry => isEntryDue(entry, today));
  const sumPart = (part: (typeof PART_BY_KIND)[LeaveEntry['kind']]) =>
    sumHours(entries.filter(entry => PART_BY_KIND[entry.kind] === part));
  const yearEndHours = sumHours(yearEntries);
  const carryLimit = getCarryLimit(account, year);
  const isYearEnding = today >= `${year}-11-01`;
  return {
    leave_type_id: id,
    name,
    allow_hourly,
    paid,
    limited,
    year,
    entitled_hours: sumPart('entitled'),
    used_hours: Math.abs(sumPart('used')),
    pending_hours: Math.abs(sumPart('pending')),
    remaining_hours: sumHours(entries),
    year_end_hours: yearEndHours,
    next_credit: findNextCredit(account, year, today),
    carry_forward_max_hours: carryLimit,
    lapsing_hours: isYearEnding
      ? Math.max(0, roundHours(yearEndHours - carryLimit))
      : 0,
  };
}

/** One for each leave type. `year` must not precede `ledger.first_year`. */
export function listBalances(
  ledger: LeaveLedger,
  year: number,
  today: string,
): LeaveBalance[] {
  return ledger.types.map(type =>
    computeBalance(buildAccount(ledger, type), year, today),
  );
}

/** False for a limited type of which the employee has, took and expects none. */
export function isBalanceInUse(balance: LeaveBalance): boolean {
  const { entitled_hours, used_hours, pending_hours } = balance;
  return (
    !balance.limited ||
    Boolean(balance.next_credit) ||
    entitled_hours + used_hours + pending_hours > 0
  );
}
