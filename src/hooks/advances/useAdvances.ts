import { advanceEndpoints } from '@muster/domain/advances/endpoints';
import { useListedRecord } from '../api/useListedRecord';
import { usePagedQuery } from '../api/usePagedQuery';

export function useAdvances() {
  return usePagedQuery(advanceEndpoints.listAdvances, { query: {} });
}

export function useAdvance(id: string) {
  return useListedRecord(advanceEndpoints.getAdvance, id, useAdvances());
}
