import { expenseEndpoints } from '@muster/domain/expenses/endpoints';
import { useListedRecord } from '../api/useListedRecord';
import { usePagedQuery } from '../api/usePagedQuery';

export function useExpenseClaims() {
  return usePagedQuery(expenseEndpoints.listClaims, { query: {} });
}

export function useExpenseClaim(id: string) {
  return useListedRecord(expenseEndpoints.getClaim, id, useExpenseClaims());
}
