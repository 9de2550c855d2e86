import type { Endpoint } from '@muster/domain/api/endpoint';
import type { Page } from '@muster/domain/api/pagination';
import type {
  InfiniteData,
  QueryClient,
  QueryFilters,
} from '@tanstack/query-core';
import { mergeRecords } from '../../utils/merge-records';
import { buildPagedQueryKey, buildQueryKey } from '../queries/query-key';

type ApiRecord = { id: string } & Record<string, unknown>;

/** A record is read at `<listPath>/<id>`, and listed at `listPath`. */
export interface RecordAddress {
  listPath: string;
  id: string;
}

/** Keeps each query's fetch time, since the rest of its data is no newer. */
function updateData<Data>(
  client: QueryClient,
  filters: QueryFilters,
  update: (data: Data) => Data,
): void {
  for (const { queryKey, state } of client.getQueryCache().findAll(filters)) {
    client.setQueryData<Data>(queryKey, data => data && update(data), {
      updatedAt: state.dataUpdatedAt,
    });
  }
}

function updatePages(
  client: QueryClient,
  filters: QueryFilters,
  update: (items: ApiRecord[], pageIndex: number) => ApiRecord[],
): void {
  updateData<InfiniteData<Page<ApiRecord>>>(client, filters, data => ({
    ...data,
    pages: data.pages.map((page, index) => ({
      ...page,
      items: update(page.items, index),
    })),
  }));
}

/** Sets `fields` on every cached copy of a record. */
export function updateCachedRecord(
  client: QueryClient,
  { listPath, id }: RecordAddress,
  fields: object,
): void {
  const assignFields = (record: ApiRecord) => ({ ...record, ...fields });
  const queryKey = buildQueryKey(`${listPath}/${id}`);
  updateData(client, { queryKey }, assignFields);
  updatePages(client, { queryKey: buildPagedQueryKey(listPath) }, items =>
    items.map(item => (item.id === id ? assignFields(item) : item)),
  );
}

/** Of the lists, only the unfiltered one is sure to hold a new record. */
function addRecord(client: QueryClient, listPath: string, record: ApiRecord) {
  client.setQueryData(buildQueryKey(`${listPath}/${record.id}`), record);
  const filters = { queryKey: buildPagedQueryKey(listPath), exact: true };
  updatePages(client, filters, (items, pageIndex) => {
    const otherItems = items.filter(item => item.id !== record.id);
    return pageIndex === 0 ? [record, ...otherItems] : otherItems;
  });
}

/** Applies a write's `reply`, so that the cache is right without a refetch. */
export function cacheReply(
  client: QueryClient,
  { method, params, status, embeddedIn }: Endpoint,
  address: RecordAddress,
  reply: unknown,
): void {
  const { listPath, id } = address;
  const record = reply as ApiRecord;
  if (method === 'DELETE') {
    updatePages(client, { queryKey: buildPagedQueryKey(listPath) }, items =>
      items.filter(item => item.id !== id),
    );
  } else if (embeddedIn) {
    const queryKey = buildQueryKey(`${listPath}/${id}`);
    updateData<ApiRecord>(client, { queryKey }, parent => ({
      ...parent,
      [embeddedIn]: mergeRecords(parent[embeddedIn] as ApiRecord[], [record]),
    }));
  } else if (status === 201 && !params) {
    const { items = [record] } = reply as { items?: ApiRecord[] };
    items.forEach(item => addRecord(client, listPath, item));
  } else if (record && (record.id ?? id) === id) {
    updateCachedRecord(client, address, record);
  }
}
