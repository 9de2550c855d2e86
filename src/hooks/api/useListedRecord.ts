import type {
  EndpointInput,
  EndpointResponse,
} from '@muster/domain/api/endpoint';
import type { QueryEndpoint } from '../../services/queries/queries';
import { useApiQuery } from './useApiQuery';

interface CachedList<Item> {
  data: (Item & { id: string })[] | undefined;
  dataUpdatedAt: number;
}

/**
 * Reads the record `id`. A copy in one of `lists` serves while it is newer, so
 * that a listed record opens at once, and offline.
 */
export function useListedRecord<E extends QueryEndpoint>(
  endpoint: E,
  id: string,
  ...lists: CachedList<EndpointResponse<E>>[]
) {
  const query = useApiQuery(endpoint, { params: { id } } as EndpointInput<E>);
  let newest = { data: query.data, dataUpdatedAt: query.dataUpdatedAt };
  for (const { data: items, dataUpdatedAt } of lists) {
    const data = items?.find(item => item.id === id);
    if (data && dataUpdatedAt > newest.dataUpdatedAt) {
      newest = { data, dataUpdatedAt };
    }
  }
  return { ...query, ...newest };
}
