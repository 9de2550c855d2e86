import type { EndpointInput } from '@muster/domain/api/endpoint';
import type { Page } from '@muster/domain/api/pagination';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { PagedEndpoint, PageItem } from '../../services/queries/queries';
import { useServices } from '../app/useServices';

function flattenPages<Item>({
  pages,
}: InfiniteData<Page<Item>, string | null>): Item[] {
  return pages.flatMap(page => page.items);
}

/** Reads a list through the persisted cache; `data` holds every loaded item. */
export function usePagedQuery<E extends PagedEndpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  { enabled = true } = {},
): UseInfiniteQueryResult<PageItem<E>[]> {
  const { queries } = useServices();
  return useInfiniteQuery({
    ...queries.buildPagedOptions(endpoint, input),
    select: flattenPages<PageItem<E>>,
    enabled,
  });
}
