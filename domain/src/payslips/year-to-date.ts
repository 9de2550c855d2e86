import { sumAmounts } from '../money/arithmetic';
import { addMonths } from '../time/calendar';
import type { CurrencyTotals, Payslip, PayTotals } from './schemas';

const MONTHS_PER_YEAR = 12;

export type MonthlyTotals = PayTotals & Pick<Payslip, 'month' | 'currency'>;

/** The first month of the fiscal year that contains `month`. */
export function getFiscalYearStart(
  month: string,
  startMonthNumber: number,
): string {
  const monthNumber = Number(month.slice(5));
  const elapsedMonthCount =
    (monthNumber - startMonthNumber + MONTHS_PER_YEAR) % MONTHS_PER_YEAR;
  return addMonths(month, -elapsedMonthCount);
}

export function listFiscalYearMonths(firstMonth: string): string[] {
  return Array.from({ length: MONTHS_PER_YEAR }, (_item, index) =>
    addMonths(firstMonth, index),
  );
}

export function sumByCurrency(payslips: MonthlyTotals[]): CurrencyTotals[] {
  const currencies = new Set(payslips.map(payslip => payslip.currency));
  return [...currencies].map(currency => {
    const months = payslips
      .filter(payslip => payslip.currency === currency)
      .map(({ month, gross, deductions, net }) => ({
        month,
        gross,
        deductions,
        net,
      }));
    const sumField = (field: keyof PayTotals) =>
      sumAmounts(
        months.map(totals => totals[field]),
        currency,
      );
    return {
      currency,
      gross: sumField('gross'),
      deductions: sumField('deductions'),
      net: sumField('net'),
      months,
    };
  });
}
