import { payslipEndpoints } from '@muster/domain/payslips/endpoints';
import { useListedRecord } from '../api/useListedRecord';
import { usePagedQuery } from '../api/usePagedQuery';

const PAGE_SIZE = 24;

export function usePayslips() {
  return usePagedQuery(payslipEndpoints.listPayslips, {
    query: { limit: PAGE_SIZE },
  });
}

export function usePayslip(id: string) {
  return useListedRecord(payslipEndpoints.getPayslip, id, usePayslips());
}
