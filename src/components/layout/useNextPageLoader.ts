import { useEffect, useState } from 'react';
import type { ListQuery } from './screen-query';

/**
 * Returns a list's `onEndReached` handler. The request waits for a running
 * refetch, which `fetchNextPage` would cancel. A failed page is not retried
 * automatically.
 */
export function useNextPageLoader(query: ListQuery<unknown>): () => void {
  const {
    hasNextPage,
    isFetching,
    isFetchingNextPage,
    isFetchNextPageError,
    fetchNextPage,
  } = query;
  const [isRequested, setIsRequested] = useState(false);

  useEffect(() => {
    if (isRequested && !isFetching) {
      setIsRequested(false);
      void fetchNextPage?.();
    }
  }, [isRequested, isFetching, fetchNextPage]);

  return function requestNextPage() {
    if (hasNextPage && !isFetchingNextPage && !isFetchNextPageError) {
      setIsRequested(true);
    }
  };
}
