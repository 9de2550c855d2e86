import { splitIntoInstalments, sumAmounts } from '../money/arithmetic';
import { addMonths, getMonth } from '../time/calendar';
import type { Advance, Instalment } from './schemas';

export type Repayment = Pick<
  Advance,
  'instalments' | 'schedule' | 'outstanding'
>;

export type AdvanceTerms = Pick<
  Advance,
  'amount' | 'currency' | 'months' | 'status' | 'disbursed_on'
>;

/** `payslipMonths` are the months for which the employee has a payslip. */
export function computeRepayment(
  { amount, currency, months, status, disbursed_on }: AdvanceTerms,
  payslipMonths: string[],
): Repayment {
  const instalments = splitIntoInstalments(amount, months, currency);
  const schedule: Instalment[] = disbursed_on
    ? instalments.map((instalment, index) => {
        const month = addMonths(getMonth(disbursed_on), index + 1);
        const recovered = status === 'repaid' || payslipMonths.includes(month);
        return { month, amount: instalment, recovered };
      })
    : [];
  const dueAmounts = schedule
    .filter(instalment => !instalment.recovered)
    .map(instalment => instalment.amount);
  return {
    instalments,
    schedule,
    outstanding: sumAmounts(dueAmounts, currency),
  };
}

export function findNextInstalment({
  schedule,
}: Advance): Instalment | undefined {
  return schedule.find(instalment => !instalment.recovered);
}

/** True while an advance awaits its payout or has an instalment due. */
export function isOpenAdvance(advance: Advance): boolean {
  return (
    advance.status === 'approved' || findNextInstalment(advance) !== undefined
  );
}
