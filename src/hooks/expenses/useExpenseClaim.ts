import { expenseEndpoints } from '@muster/domain/expenses/endpoints';
import { preferListedRecord } from '../api/prefer-listed-record';
import { useApiQuery } from '../api/useApiQuery';
import { useExpenseClaims } from './useExpenseClaims';

export function useExpenseClaim(id: string) {
  const query = useApiQuery(
    expenseEndpoints.getClaim,
    { params: { id } },
    { dependsOn: ['expense_claim'] },
  );
  return preferListedRecord(query, useExpenseClaims(), id);
}
