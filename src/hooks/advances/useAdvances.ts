import { advanceEndpoints } from '@muster/domain/advances/endpoints';
import { preferListedRecord } from '../api/prefer-listed-record';
import { useApiQuery, type ApiQueryOptions } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';

const QUERY_OPTIONS: ApiQueryOptions = { dependsOn: ['advance'] };

export function useAdvances() {
  return usePagedQuery(
    advanceEndpoints.listAdvances,
    { query: {} },
    QUERY_OPTIONS,
  );
}

export function useAdvance(id: string) {
  const query = useApiQuery(
    advanceEndpoints.getAdvance,
    { params: { id } },
    QUERY_OPTIONS,
  );
  return preferListedRecord(query, useAdvances(), id);
}
