import type {
  EndpointInput,
  EndpointResponse,
} from '@muster/domain/api/endpoint';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { QueryEndpoint } from '../../services/queries/queries';
import type { QueryDependencies } from '../../services/queries/query-client';
import { useServices } from '../app/useServices';

export interface ApiQueryOptions {
  /** A change to any of these entities refreshes the query. */
  dependsOn: QueryDependencies;
  enabled?: boolean;
}

/** Reads an endpoint through the persisted cache. */
export function useApiQuery<E extends QueryEndpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  { dependsOn, enabled = true }: ApiQueryOptions,
): UseQueryResult<EndpointResponse<E>> {
  const { queries } = useServices();
  return useQuery({
    ...queries.buildOptions(endpoint, input, dependsOn),
    enabled,
  });
}
