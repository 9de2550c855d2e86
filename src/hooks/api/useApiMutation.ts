import type {
  Endpoint,
  EndpointInput,
  EndpointResponse,
} from '@muster/domain/api/endpoint';
import type { UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../app/useServices';
import {
  useOnlineMutation,
  type OnlineMutationOptions,
} from './useOnlineMutation';

/** A write of one request: `mutate({ params, body })`. */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  options: OnlineMutationOptions<EndpointResponse<E>, EndpointInput<E>>,
): UseMutationResult<EndpointResponse<E>, Error, EndpointInput<E>> {
  const { http } = useServices();
  return useOnlineMutation(input => http.request(endpoint, input), options);
}
