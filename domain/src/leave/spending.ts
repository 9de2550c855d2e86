import type { Violation } from '../api/errors';
import { groupBy } from '../collections/group-by';
import { getYear } from '../time/calendar';
import { getEnclosingRange } from '../time/date-range';
import {
  getCarryLimit,
  listOwnEntries,
  listYearEntries,
  sortEntries,
  type LeaveAccount,
} from './account';
import { roundHours, sumHours } from './hours';
import type { LeaveEntry } from './ledger-schemas';
import type { LeaveCharge } from './schemas';

/** One year's charge, with what can be spent on its dates before and after it. */
export interface ProjectedBalance extends LeaveCharge {
  availableHours: number;
  remainingHours: number;
}

/** The lowest sum of `entries` at the end of `firstDate` or of a later date. */
function getLowestBalance(entries: LeaveEntry[], firstDate: string): number {
  const laterEntries = entries.filter(entry => entry.date > firstDate);
  let balance = sumHours(entries) - sumHours(laterEntries);
  let lowestBalance = balance;
  const entriesByDate = groupBy(sortEntries(laterEntries), entry => entry.date);
  for (const dateEntries of entriesByDate.values()) {
    balance += sumHours(dateEntries);
    lowestBalance = Math.min(lowestBalance, balance);
  }
  return lowestBalance;
}

/** The part of the remainder of `year` that later years have already spent. */
function getReservedHours(account: LeaveAccount, year: number): number {
  const nextYearStart = `${year + 1}-01-01`;
  const limit = getCarryLimit(account, year);
  if (
    limit === 0 ||
    account.entries.every(({ date }) => date < nextYearStart)
  ) {
    return 0;
  }
  const ownEntries = listOwnEntries(account, year + 1);
  const shortfall = -getHeadroom(account, ownEntries, nextYearStart);
  return Math.min(limit, Math.max(0, shortfall));
}

/** `entries` are of the year of `date`. */
function getHeadroom(
  account: LeaveAccount,
  entries: LeaveEntry[],
  date: string,
): number {
  const unreservedHours =
    sumHours(entries) - getReservedHours(account, getYear(date));
  return roundHours(Math.min(getLowestBalance(entries, date), unreservedHours));
}

/**
 * What can be charged to `date` without taking it, or any later date, below
 * zero. Negative when one of them already is.
 */
export function getSpendableHours(account: LeaveAccount, date: string): number {
  return getHeadroom(account, listYearEntries(account, getYear(date)), date);
}

/** One balance for each year of `charges`, which are in date order. */
export function projectBalances(
  account: LeaveAccount,
  charges: LeaveEntry[],
): ProjectedBalance[] {
  const chargesByYear = groupBy(charges, charge => getYear(charge.date));
  return [...chargesByYear].map(([year, yearCharges]) => {
    const { from, to } = getEnclosingRange(yearCharges);
    const chargedAccount = {
      ...account,
      entries: [
        ...account.entries,
        ...charges.filter(({ date }) => date <= to),
      ],
    };
    // An accrual between the two dates cannot pay for the dates before it.
    const lowestHours = getSpendableHours(chargedAccount, from);
    const remainingHours =
      lowestHours < 0 ? lowestHours : getSpendableHours(chargedAccount, to);
    const hours = -sumHours(yearCharges);
    const availableHours = roundHours(remainingHours + hours);
    return { year, hours, availableHours, remainingHours };
  });
}

export function findOverdrawnBalance(
  projectedBalances: ProjectedBalance[],
): ProjectedBalance | undefined {
  return projectedBalances.find(balance => balance.remainingHours < 0);
}

export function checkBalances(
  projectedBalances: ProjectedBalance[],
  field: string,
): Violation | null {
  const overdrawn = findOverdrawnBalance(projectedBalances);
  if (!overdrawn) {
    return null;
  }
  const { year, hours, availableHours } = overdrawn;
  return {
    code: 'leave_balance_exceeded',
    message: `The request exceeds the ${year} balance: it counts ${hours} hours, and ${Math.max(0, availableHours)} are available on its dates.`,
    field,
  };
}
