import type {
  UseInfiniteQueryResult,
  UseQueryResult,
} from '@tanstack/react-query';
import { mergeRecords } from '../../utils/merge-records';

/**
 * Presents a record's child list as one paged query, newest first. The record
 * embeds the newest page, oldest first, and `pagedQuery` supplies the rest.
 */
export function combineEmbeddedList<Item extends { id: string }>(
  recordQuery: UseQueryResult,
  embeddedItems: readonly Item[] | undefined,
  pagedQuery: UseInfiniteQueryResult<Item[]>,
) {
  return {
    data:
      embeddedItems &&
      mergeRecords([...embeddedItems].reverse(), pagedQuery.data ?? []),
    dataUpdatedAt: recordQuery.dataUpdatedAt,
    error: recordQuery.error,
    refetch: recordQuery.refetch,
    isFetching: pagedQuery.isFetching,
    // `pagedQuery` is enabled only for a list that exceeds its embedded page.
    hasNextPage: pagedQuery.data
      ? pagedQuery.hasNextPage
      : pagedQuery.isEnabled,
    isFetchingNextPage: pagedQuery.isFetchingNextPage,
    isFetchNextPageError:
      pagedQuery.isFetchNextPageError || pagedQuery.isLoadingError,
    fetchNextPage: pagedQuery.fetchNextPage,
  };
}
