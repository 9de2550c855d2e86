import type {
  EndpointInput,
  EndpointResponse,
} from '@muster/domain/api/endpoint';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { QueryEndpoint } from '../../services/queries/queries';
import { useServices } from '../app/useServices';

/** Reads an endpoint through the persisted cache. */
export function useApiQuery<E extends QueryEndpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  { enabled = true } = {},
): UseQueryResult<EndpointResponse<E>> {
  const { queries } = useServices();
  return useQuery({ ...queries.buildOptions(endpoint, input), enabled });
}
