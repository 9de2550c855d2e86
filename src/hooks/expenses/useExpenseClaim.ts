import { expenseEndpoints } from '@muster/domain/expenses/endpoints';
import { useApiQuery } from '../api/useApiQuery';
import { useExpenseClaims } from './useExpenseClaims';

/** Reads from the list where it can, so that every listed claim opens offline. */
export function useExpenseClaim(id: string) {
  const listQuery = useExpenseClaims();
  const listedClaim = listQuery.data?.find(claim => claim.id === id);
  const claimQuery = useApiQuery(
    expenseEndpoints.getClaim,
    { params: { id } },
    { dependsOn: ['expense_claim'], enabled: !listedClaim },
  );
  return listedClaim ? { ...listQuery, data: listedClaim } : claimQuery;
}
