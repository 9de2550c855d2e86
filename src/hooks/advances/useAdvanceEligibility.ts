import { advanceEndpoints } from '@muster/domain/advances/endpoints';
import { useApiQuery } from '../api/useApiQuery';

export function useAdvanceEligibility() {
  return useApiQuery(advanceEndpoints.getEligibility, {});
}
