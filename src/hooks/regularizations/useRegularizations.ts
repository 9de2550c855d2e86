import type { DateRange } from '@muster/domain/api/fields';
import { regularizationEndpoints } from '@muster/domain/regularizations/endpoints';
import { groupRequests } from '@muster/domain/regularizations/requests';
import { useMemo } from 'react';
import { usePagedQuery } from '../api/usePagedQuery';

/** The requests, newest first. `range` filters by the day being corrected. */
export function useRegularizations(range: Partial<DateRange> = {}) {
  const query = usePagedQuery(regularizationEndpoints.listRegularizations, {
    query: range,
  });
  const { data } = query;
  const requests = useMemo(() => data && groupRequests(data), [data]);
  return { ...query, data: requests };
}
