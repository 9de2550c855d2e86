/** The part of a react-query result that the screen templates read. */
export interface ScreenQuery<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: unknown;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

/** The paging members are absent when the list is not paged. */
export interface ListQuery<Item> extends ScreenQuery<readonly Item[]> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?(): Promise<unknown>;
}
