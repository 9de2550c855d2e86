import { payslipEndpoints } from '@muster/domain/payslips/endpoints';
import { hasStatus } from '../../services/http/api-error';
import { useListedRecord } from '../api/useListedRecord';
import { usePagedQuery } from '../api/usePagedQuery';

const PAGE_SIZE = 24;

export function usePayslips() {
  return usePagedQuery(payslipEndpoints.listPayslips, {
    query: { limit: PAGE_SIZE },
  });
}

export function usePayslip(id: string) {
  const query = useListedRecord(payslipEndpoints.getPayslip, id, usePayslips());
  const isRetracted = hasStatus(query.error, 404);
  return { ...query, data: isRetracted ? undefined : query.data };
}
