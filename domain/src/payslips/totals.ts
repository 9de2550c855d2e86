import type { Violation } from '../api/errors';
import { checkDecimals } from '../money/amount';
import {
  compareAmounts,
  subtractAmounts,
  sumAmounts,
} from '../money/arithmetic';
import type { LineKind, NewPayslip, PayTotals } from './schemas';

export type PayslipAmounts = Pick<NewPayslip, 'currency' | 'lines'>;

export function computeTotals({ currency, lines }: PayslipAmounts): PayTotals {
  const sumLines = (kind: LineKind) =>
    sumAmounts(
      lines.filter(line => line.kind === kind).map(line => line.amount),
      currency,
    );
  const gross = sumLines('earning');
  const deductions = sumLines('deduction');
  return {
    gross,
    deductions,
    net: subtractAmounts(gross, deductions, currency),
  };
}

export function checkPayslip(payslip: PayslipAmounts): Violation | undefined {
  for (const [index, { amount }] of payslip.lines.entries()) {
    const violation = checkDecimals(amount, payslip.currency);
    if (violation) {
      return { ...violation, field: `lines.${index}.amount` };
    }
  }
  if (compareAmounts(computeTotals(payslip).net, '0') < 0) {
    return {
      code: 'negative_net_pay',
      message: 'The deductions must not exceed the earnings.',
      field: 'lines',
    };
  }
  return undefined;
}

/** Net pay as a whole percentage of gross pay; undefined when gross pay is 0. */
export function getTakeHomePercent({
  gross,
  net,
}: PayTotals): number | undefined {
  return compareAmounts(gross, '0') > 0
    ? Math.round((100 * Number(net)) / Number(gross))
    : undefined;
}
