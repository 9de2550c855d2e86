import type {
  Endpoint,
  EndpointInput,
  EndpointResponse,
} from '@muster/domain/api/endpoint';
import type { Page } from '@muster/domain/api/pagination';
import type { Entity } from '@muster/domain/changes/schemas';
import {
  hashKey,
  type InfiniteData,
  type QueryCacheNotifyEvent,
  type QueryKey,
  type SetDataOptions,
} from '@tanstack/query-core';
import { z } from 'zod';
import type { Device } from '../../device/device';
import type { KeyValueStore } from '../../device/storage';
import {
  combineSubscriptions,
  onForegroundOrReconnect,
} from '../events/subscriptions';
import { assertOnline } from '../http/api-error';
import type { HttpClient } from '../http/http-client';
import { invalidateEntities } from './invalidation';
import { createQueryClient, type QueryDependencies } from './query-client';
import { createQueryStorage } from './query-storage';

const API_KEY_PREFIX = 'api';

export type QueryEndpoint = Endpoint & { response: z.ZodType };

export type PagedEndpoint = Endpoint & {
  query: z.ZodObject;
  response: z.ZodType<Page<unknown>>;
};

export type PageItem<E extends PagedEndpoint> = z.output<
  E['response']
>['items'][number];

type PageCursor = string | null;

function buildQueryKey(endpoint: Endpoint, input: unknown): QueryKey {
  return [API_KEY_PREFIX, endpoint.path, input];
}

/** Server data: the query client, its persistence and its invalidation. */
export function createQueries(
  device: Device,
  cacheStore: KeyValueStore,
  http: HttpClient,
) {
  const client = createQueryClient(device.network);
  const storage = createQueryStorage(cacheStore);

  async function fetchData<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
  ): Promise<EndpointResponse<E>> {
    assertOnline(device.network);
    return http.request(endpoint, input);
  }

  function buildCacheOptions<Data>(
    queryKey: QueryKey,
    schema: z.ZodType,
    dependsOn: QueryDependencies,
  ) {
    return {
      queryKey,
      meta: { dependsOn },
      initialData: () =>
        storage.readData(hashKey(queryKey), schema) as Data | undefined,
      initialDataUpdatedAt: () => storage.getUpdatedAt(hashKey(queryKey)),
    };
  }

  /** Options for `useQuery` or, outside React, for a `QueryObserver`. */
  function buildOptions<E extends QueryEndpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    dependsOn: QueryDependencies,
  ) {
    return {
      ...buildCacheOptions<EndpointResponse<E>>(
        buildQueryKey(endpoint, input),
        endpoint.response,
        dependsOn,
      ),
      queryFn: () => fetchData(endpoint, input),
    };
  }

  function buildPagedOptions<E extends PagedEndpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    dependsOn: QueryDependencies,
  ) {
    const queryKey = [...buildQueryKey(endpoint, input), 'pages'];
    const schema = z.lazy(() =>
      z.object({
        pages: z.array(endpoint.response),
        pageParams: z.array(z.string().nullable()),
      }),
    );
    return {
      ...buildCacheOptions<InfiniteData<Page<PageItem<E>>, PageCursor>>(
        queryKey,
        schema,
        dependsOn,
      ),
      queryFn: ({ pageParam }: { pageParam: PageCursor }) => {
        const query = { ...input.query, cursor: pageParam ?? undefined };
        return fetchData(endpoint, { ...input, query }) as Promise<
          Page<PageItem<E>>
        >;
      },
      initialPageParam: null,
      getNextPageParam: (lastPage: Page<PageItem<E>>) => lastPage.next_cursor,
    };
  }

  /** Stores `data` as the response of a query made with `buildOptions`. */
  function setData<E extends QueryEndpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    data: EndpointResponse<E>,
    options?: SetDataOptions,
  ): void {
    client.setQueryData<unknown>(buildQueryKey(endpoint, input), data, options);
  }

  function persistQuery(event: QueryCacheNotifyEvent): void {
    const { queryKey, queryHash, state } = event.query;
    if (
      event.type === 'updated' &&
      event.action.type === 'success' &&
      queryKey[0] === API_KEY_PREFIX
    ) {
      storage.writeData(queryHash, state.data, state.dataUpdatedAt);
    }
  }

  function refetchStaleQueries(): void {
    void client.refetchQueries(
      { type: 'active', stale: true },
      { cancelRefetch: false },
    );
  }

  return {
    client,
    buildOptions,
    buildPagedOptions,
    setData,
    invalidateEntities: (entities: readonly Entity[]) =>
      invalidateEntities(client, entities),
    clearCache(): void {
      client.getQueryCache().clear();
      storage.clear();
    },
    start: () =>
      combineSubscriptions([
        client.getQueryCache().subscribe(persistQuery),
        onForegroundOrReconnect(device, refetchStaleQueries),
        () => client.clear(),
      ]),
  };
}

export type Queries = ReturnType<typeof createQueries>;
