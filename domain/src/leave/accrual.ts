import { findEmploymentPeriod, type Employment } from '../employees/employment';
import { roundHours } from './hours';
import type { LeaveEntry } from './ledger-schemas';
import { getAccrualPolicyOn } from './policy';
import type { LeaveType } from './type-schemas';

const MONTHS = Array.from({ length: 12 }, (_item, index) =>
  String(index + 1).padStart(2, '0'),
);

/** A month earns a twelfth of `hoursPerYear`, credited on `date`. */
interface MonthCredit {
  date: string;
  hoursPerYear: number;
}

function getLaterDate(first: string, second: string): string {
  return first > second ? first : second;
}

function findMonthCredit(
  type: LeaveType,
  employment: Employment,
  year: number,
  month: string,
): MonthCredit | undefined {
  const qualifyingDate = `${year}-${month}-15`;
  const period = findEmploymentPeriod(employment, qualifyingDate);
  if (!period || qualifyingDate < type.accrual_starts_on) {
    return undefined;
  }
  const firstDate = getLaterDate(period.joined_on, type.accrual_starts_on);

  const yearlyDate = getLaterDate(`${year}-01-01`, firstDate);
  const yearPolicy = getAccrualPolicyOn(type, yearlyDate);
  if (yearPolicy.accrual === 'yearly') {
    return { date: yearlyDate, hoursPerYear: yearPolicy.hours_per_year };
  }
  // A policy that turns yearly within a year credits twelfths until January.
  const date = getLaterDate(`${year}-${month}-01`, firstDate);
  const policy = getAccrualPolicyOn(type, date);
  return policy.accrual === 'none'
    ? undefined
    : { date, hoursPerYear: policy.hours_per_year };
}

/** Every accrual of `year` in date order, those still to come included. */
export function listAccruals(
  type: LeaveType,
  employment: Employment,
  year: number,
): LeaveEntry[] {
  // Summed in whole hundredths, so that only the running total is rounded.
  let hundredths = 0;
  const totalsByDate = new Map<string, number>();
  for (const month of MONTHS) {
    const credit = findMonthCredit(type, employment, year, month);
    if (credit) {
      hundredths += Math.round(credit.hoursPerYear * 100);
      totalsByDate.set(
        credit.date,
        Math.round(hundredths / MONTHS.length) / 100,
      );
    }
  }

  const entries: LeaveEntry[] = [];
  let previousTotal = 0;
  for (const [date, total] of totalsByDate) {
    if (total > previousTotal) {
      const hours = roundHours(total - previousTotal);
      entries.push({ date, kind: 'accrual', hours });
    }
    previousTotal = total;
  }
  return entries;
}
