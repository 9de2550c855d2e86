import { expenseEndpoints } from '@muster/domain/expenses/endpoints';
import { usePagedQuery } from '../api/usePagedQuery';

export function useExpenseClaims() {
  return usePagedQuery(
    expenseEndpoints.listClaims,
    { query: {} },
    { dependsOn: ['expense_claim'] },
  );
}
