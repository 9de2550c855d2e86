import type { LeaveBalance } from './balance-schemas';
import type { LeaveCharge } from './schemas';

type BalanceAmounts = Pick<
  LeaveBalance,
  'entitled_hours' | 'used_hours' | 'pending_hours'
>;

export type YearBalance = Pick<LeaveBalance, 'year' | 'remaining_hours'>;

/** One year's charge, with that year's balance before and after it. */
export interface ProjectedBalance extends LeaveCharge {
  availableHours: number;
  remainingHours: number;
}

/** Removes floating-point error; balances have two decimal places. */
function roundHours(hours: number): number {
  return Math.round(hours * 100) / 100 || 0;
}

export function addRemainingHours<Balance extends BalanceAmounts>(
  balance: Balance,
): Balance & { remaining_hours: number } {
  const { entitled_hours, used_hours, pending_hours } = balance;
  return {
    ...balance,
    remaining_hours: roundHours(entitled_hours - used_hours - pending_hours),
  };
}

/** False for a leave type that the employee neither has nor has taken. */
export function isBalanceInUse(balance: BalanceAmounts): boolean {
  return (
    balance.entitled_hours + balance.used_hours + balance.pending_hours > 0
  );
}

/** `balances` are of one leave type. A year without a balance has 0 hours. */
export function projectBalances(
  charges: LeaveCharge[],
  balances: YearBalance[],
): ProjectedBalance[] {
  return charges
    .filter(charge => charge.hours > 0)
    .map(charge => {
      const balance = balances.find(({ year }) => year === charge.year);
      const availableHours = balance?.remaining_hours ?? 0;
      return {
        ...charge,
        availableHours,
        remainingHours: roundHours(availableHours - charge.hours),
      };
    });
}

export function findOverdrawnBalance(
  projectedBalances: ProjectedBalance[],
): ProjectedBalance | undefined {
  return projectedBalances.find(balance => balance.remainingHours < 0);
}
