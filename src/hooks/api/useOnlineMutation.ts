import type { Entity } from '@muster/domain/changes/schemas';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { assertOnline } from '../../services/http/api-error';
import { useServices } from '../app/useServices';

export interface OnlineMutationOptions<Result, Input> {
  /** Queries that depend on any of these entities refresh after a success. */
  changes: readonly Entity[];
  onSuccess?(result: Result, input: Input): void;
}

/**
 * A write of one or more requests, such as uploads followed by a create. While
 * the phone is offline it fails at once with `network_unreachable`.
 */
export function useOnlineMutation<Result, Input = void>(
  sendRequests: (input: Input) => Promise<Result>,
  { changes, onSuccess }: OnlineMutationOptions<Result, Input>,
): UseMutationResult<Result, Error, Input> {
  const { device, queries } = useServices();
  return useMutation({
    mutationFn: async (input: Input) => {
      assertOnline(device.network);
      return sendRequests(input);
    },
    onSuccess: (result, input) => {
      void queries.invalidateEntities(changes);
      onSuccess?.(result, input);
    },
  });
}
