import { payslipEndpoints } from '@muster/domain/payslips/endpoints';
import { useApiQuery } from '../api/useApiQuery';

/** Totals the fiscal year up to `month`; waits while `month` is undefined. */
export function useYearToDate(month: string | undefined) {
  return useApiQuery(
    payslipEndpoints.getYearToDate,
    { query: { month } },
    { enabled: month !== undefined },
  );
}
