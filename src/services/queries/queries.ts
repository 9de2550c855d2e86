import {
  buildPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@muster/domain/api/endpoint';
import type { Page } from '@muster/domain/api/pagination';
import type { Entity } from '@muster/domain/changes/schemas';
import type { z } from 'zod';
import type { Device } from '../../device/device';
import type { KeyValueStore } from '../../device/storage';
import type { CorrectedClock } from '../clock/corrected-clock';
import {
  combineSubscriptions,
  onForegroundOrReconnect,
} from '../events/subscriptions';
import { assertOnline } from '../http/api-error';
import type { HttpClient } from '../http/http-client';
import type { RequestParts } from '../http/transport';
import { invalidateEntities } from './invalidation';
import { createQueryClient } from './query-client';
import { buildPagedQueryKey, buildQueryKey } from './query-key';
import { createQueryTimes } from './query-times';

export type QueryEndpoint = Endpoint & {
  reads: readonly Entity[];
  response: z.ZodType;
};

export type PagedEndpoint = QueryEndpoint & {
  query: z.ZodObject;
  response: z.ZodType<Page<unknown>>;
};

export type PageItem<E extends PagedEndpoint> = z.output<
  E['response']
>['items'][number];

/** Reads of server data: the query client, its options and its invalidation. */
export function createQueries(
  device: Device,
  cacheStore: KeyValueStore,
  http: HttpClient,
  clock: CorrectedClock,
) {
  const client = createQueryClient(device.network);
  const times = createQueryTimes(client, clock);

  async function fetchData<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
  ): Promise<EndpointResponse<E>> {
    assertOnline(device.network);
    return http.request(endpoint, input);
  }

  /** Options for `useQuery` or, outside React, for a `QueryObserver`. */
  function buildOptions<E extends QueryEndpoint>(
    endpoint: E,
    input: EndpointInput<E>,
  ) {
    const { params, query } = input as RequestParts;
    return {
      queryKey: buildQueryKey(buildPath(endpoint, params), query),
      meta: { dependsOn: endpoint.reads },
      queryFn: () => fetchData(endpoint, input),
    };
  }

  function buildPagedOptions<E extends PagedEndpoint>(
    endpoint: E,
    input: EndpointInput<E>,
  ) {
    const path = buildPath(endpoint, (input as RequestParts).params);
    return {
      queryKey: buildPagedQueryKey(path, input.query),
      meta: { dependsOn: endpoint.reads },
      queryFn: ({ pageParam }: { pageParam: string | null }) => {
        const query = { ...input.query, cursor: pageParam ?? undefined };
        return fetchData(endpoint, { ...input, query }) as Promise<
          Page<PageItem<E>>
        >;
      },
      initialPageParam: null,
      getNextPageParam: (lastPage: Page<PageItem<E>>) => lastPage.next_cursor,
    };
  }

  function refetchStaleQueries(): void {
    void client.refetchQueries(
      { type: 'active', stale: true },
      { cancelRefetch: false },
    );
  }

  return {
    client,
    times,
    buildOptions,
    buildPagedOptions,
    invalidateEntities: (entities: readonly Entity[]) =>
      invalidateEntities(client, entities),
    clearCache(): void {
      client.getQueryCache().clear();
      cacheStore.clear();
    },
    start: () =>
      combineSubscriptions([
        times.start(),
        onForegroundOrReconnect(device, refetchStaleQueries),
        () => client.clear(),
      ]),
  };
}

export type Queries = ReturnType<typeof createQueries>;
