import { MINUTE_MS } from '@muster/domain/time/calendar';
import { QueryClient } from '@tanstack/query-core';
import type { Network } from '../../device/network';
import { getErrorCode } from '../../utils/error-code';
import { chooseRetryDelayMs, hasStatus } from '../http/api-error';

const STALE_TIME_MS = MINUTE_MS;
const DEFAULT_RETRY_DELAY_MS = 1000;
const MUTATION_GC_TIME_MS = 1000;

function isRetryable(error: Error): boolean {
  return getErrorCode(error) === 'network_unreachable' || hasStatus(error, 503);
}

export function createQueryClient(network: Network): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The library's online and focus managers are process-wide, so the
      // device's own events drive refetching instead, and nothing ever pauses.
      queries: {
        networkMode: 'always',
        refetchOnWindowFocus: false,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount === 0 && network.isOnline() && isRetryable(error),
        retryDelay: (_failureCount, error) =>
          chooseRetryDelayMs(error) || DEFAULT_RETRY_DELAY_MS,
      },
      mutations: { networkMode: 'always', gcTime: MUTATION_GC_TIME_MS },
    },
  });
}
