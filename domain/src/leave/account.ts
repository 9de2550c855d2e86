import type { Employment } from '../employees/employment';
import { getYear } from '../time/calendar';
import { listAccruals } from './accrual';
import { getDailyHours } from './count';
import { sumHours } from './hours';
import type { LeaveEntry, LeaveLedger } from './ledger-schemas';
import { getAccrualPolicyOn } from './policy';
import { toLeavePeriod } from './terms';
import type { LeaveType } from './type-schemas';

/** One employee's leave of one type. */
export interface LeaveAccount {
  type: LeaveType;
  employment: Employment;
  /** All but accruals and carry-forward. Leave has an entry for each date. */
  entries: LeaveEntry[];
}

function listAllowanceEntries({
  year,
  entitled_hours,
  prior_used_hours,
}: LeaveLedger['allowances'][number]): LeaveEntry[] {
  const date = `${year}-01-01`;
  const entries: LeaveEntry[] = [];
  if (entitled_hours !== null) {
    entries.push({ date, kind: 'allowance', hours: entitled_hours });
  }
  if (prior_used_hours > 0) {
    entries.push({ date, kind: 'prior_use', hours: -prior_used_hours });
  }
  return entries;
}

function listRequestEntries(
  request: LeaveLedger['requests'][number],
): LeaveEntry[] {
  const hours = getDailyHours(toLeavePeriod(request));
  const kind = request.status === 'pending' ? 'pending_leave' : 'leave';
  return request.counted_dates.flatMap(date => {
    const charge: LeaveEntry = {
      date,
      kind,
      hours: -hours,
      leave_request_id: request.id,
    };
    return request.cancelled_dates.includes(date)
      ? [charge, { ...charge, kind: 'cancellation', hours }]
      : [charge];
  });
}

export function buildAccount(
  ledger: LeaveLedger,
  type: LeaveType,
): LeaveAccount {
  const isOfType = (record: { leave_type_id: string }) =>
    record.leave_type_id === type.id;
  const adjustments = [
    ...ledger.earlier_totals
      .filter(isOfType)
      .map(({ year, hours }) => ({ date: `${year}-12-31`, hours })),
    ...ledger.adjustments
      .filter(isOfType)
      .map(({ date, hours, reason }) => ({ date, hours, reason })),
  ];
  return {
    type,
    employment: ledger.employment,
    entries: [
      ...ledger.allowances.filter(isOfType).flatMap(listAllowanceEntries),
      ...adjustments.map(entry => ({ kind: 'adjustment' as const, ...entry })),
      ...ledger.requests
        .filter(isOfType)
        .flatMap(listRequestEntries)
        // The earlier dates of leave across New Year are in `earlier_totals`.
        .filter(entry => getYear(entry.date) >= ledger.first_year),
    ],
  };
}

function findAllowance({ entries }: LeaveAccount, year: number) {
  return entries.find(
    entry => entry.kind === 'allowance' && getYear(entry.date) === year,
  );
}

/** The allowance that an admin set for `year`, or else the year's accruals. */
export function listCredits(account: LeaveAccount, year: number): LeaveEntry[] {
  const allowance = findAllowance(account, year);
  return allowance
    ? [allowance]
    : listAccruals(account.type, account.employment, year);
}

/** The most that `year` can pass on to the next. */
export function getCarryLimit(account: LeaveAccount, year: number): number {
  const policy = getAccrualPolicyOn(account.type, `${year + 1}-01-01`);
  return findAllowance(account, year + 1) ? 0 : policy.carry_forward_max_hours;
}

function listCarryForward(account: LeaveAccount, year: number): LeaveEntry[] {
  const date = `${year}-01-01`;
  const limit = getCarryLimit(account, year - 1);
  const hasHistory =
    account.type.accrual_starts_on < date ||
    account.entries.some(entry => entry.date < date);
  if (limit === 0 || !hasHistory) {
    return [];
  }
  const hours = Math.min(limit, sumHours(listYearEntries(account, year - 1)));
  return hours > 0 ? [{ date, kind: 'carry_forward', hours }] : [];
}

/** The entries of `year` that do not depend on the year before. */
export function listOwnEntries(
  account: LeaveAccount,
  year: number,
): LeaveEntry[] {
  const yearPrefix = `${year}-`;
  return [
    ...listCredits(account, year),
    ...account.entries.filter(
      entry => entry.date.startsWith(yearPrefix) && entry.kind !== 'allowance',
    ),
  ];
}

/** Every entry of `year`, credits first, accruals still to come included. */
export function listYearEntries(
  account: LeaveAccount,
  year: number,
): LeaveEntry[] {
  return [...listCarryForward(account, year), ...listOwnEntries(account, year)];
}

/** Entries of one date keep their order. */
export function sortEntries(entries: LeaveEntry[]): LeaveEntry[] {
  return [...entries].sort(
    (left, right) => Date.parse(left.date) - Date.parse(right.date),
  );
}
