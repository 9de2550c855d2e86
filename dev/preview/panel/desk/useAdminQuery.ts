import type { Endpoint, EndpointInput } from '@muster/domain/api/endpoint';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callAdmin, type AdminResponse } from './admin-client';

/** Reads an admin route, and again at each poll and after each desk action. */
export function useAdminQuery<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
): UseQueryResult<AdminResponse<E>> {
  return useQuery({
    queryKey: [endpoint.path, input],
    queryFn: () => callAdmin(endpoint, input),
  });
}
