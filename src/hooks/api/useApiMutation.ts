import type { EndpointInput } from '@muster/domain/api/endpoint';
import { useMutation } from '@tanstack/react-query';
import {
  sendWrite,
  type WriteEndpoint,
} from '../../services/writes/send-write';
import { useServices } from '../app/useServices';
import { useToast } from '../feedback/useToast';

/** A write other than a create: `mutate({ params, body })`. */
export function useApiMutation<E extends WriteEndpoint>(
  endpoint: E,
  successMessage?: string,
) {
  const services = useServices();
  const showToast = useToast();
  return useMutation({
    mutationFn: (input: EndpointInput<E>) =>
      sendWrite(services, endpoint, input),
    onSuccess: () => successMessage && showToast(successMessage),
  });
}
