import { expenseEndpoints } from '@muster/domain/expenses/endpoints';
import { preferListedRecord } from '../api/prefer-listed-record';
import { useApiQuery, type ApiQueryOptions } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';

const QUERY_OPTIONS: ApiQueryOptions = { dependsOn: ['expense_claim'] };

export function useExpenseClaims() {
  return usePagedQuery(
    expenseEndpoints.listClaims,
    { query: {} },
    QUERY_OPTIONS,
  );
}

export function useExpenseClaim(id: string) {
  const query = useApiQuery(
    expenseEndpoints.getClaim,
    { params: { id } },
    QUERY_OPTIONS,
  );
  return preferListedRecord(query, useExpenseClaims(), id);
}
