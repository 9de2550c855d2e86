import type { Violation } from '../api/errors';
import { normalizeAmount } from '../money/arithmetic';
import { addMonths, getMonth } from '../time/calendar';
import type { NewPayslip, PayslipContent } from './schemas';

export function checkPayslipMonth(
  month: string,
  today: string,
): Violation | undefined {
  const nextMonth = addMonths(getMonth(today), 1);
  return month > nextMonth
    ? {
        code: 'payslip_in_future',
        message: `The month ${month} is later than next month, ${nextMonth}.`,
        field: 'month',
      }
    : undefined;
}

/** The stored form of a payslip that passes `checkPayslip`. */
export function normalizeContent(
  payslip: Pick<NewPayslip, keyof PayslipContent>,
): PayslipContent {
  const { currency } = payslip;
  return {
    currency,
    lines: payslip.lines.map(({ kind, label, amount }) => ({
      kind,
      label,
      amount: normalizeAmount(amount, currency),
    })),
    paid_days: payslip.paid_days ?? null,
    overtime_hours: payslip.overtime_hours ?? null,
    details: payslip.details ?? [],
  };
}

/** An employee has at most one payslip for a month. */
export function getPayslipKey({
  employee_id,
  month,
}: Pick<NewPayslip, 'employee_id' | 'month'>): string {
  return `${employee_id} ${month}`;
}
