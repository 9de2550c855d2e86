import { payslipEndpoints } from '@muster/domain/payslips/endpoints';
import { preferListedRecord } from '../api/prefer-listed-record';
import { useApiQuery, type ApiQueryOptions } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';

const PAGE_SIZE = 24;
const QUERY_OPTIONS: ApiQueryOptions = { dependsOn: ['payslip'] };

export function usePayslips() {
  return usePagedQuery(
    payslipEndpoints.listPayslips,
    { query: { limit: PAGE_SIZE } },
    QUERY_OPTIONS,
  );
}

export function usePayslip(id: string) {
  const query = useApiQuery(
    payslipEndpoints.getPayslip,
    { params: { id } },
    QUERY_OPTIONS,
  );
  return preferListedRecord(query, usePayslips(), id);
}
