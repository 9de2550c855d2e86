import type { DateRange } from '@muster/domain/api/fields';
import { regularizationEndpoints } from '@muster/domain/regularizations/endpoints';
import { usePagedQuery } from '../api/usePagedQuery';

/** Newest first. `range` filters by the day being corrected. */
export function useRegularizations(range: Partial<DateRange> = {}) {
  return usePagedQuery(
    regularizationEndpoints.listRegularizations,
    { query: range },
    { dependsOn: ['regularization'] },
  );
}
