interface CachedData<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
}

/**
 * Gives a record's query the list's copy of the record while that is newer, so
 * that a listed record opens at once, and offline.
 */
export function preferListedRecord<
  Item extends { id: string },
  Query extends CachedData<Item>,
>(
  recordQuery: Query,
  listQuery: CachedData<Item[]>,
  id: string,
): Omit<Query, 'data'> & CachedData<Item> {
  const { data: items, dataUpdatedAt } = listQuery;
  const listedRecord = items?.find(item => item.id === id);
  return listedRecord && dataUpdatedAt > recordQuery.dataUpdatedAt
    ? { ...recordQuery, data: listedRecord, dataUpdatedAt }
    : recordQuery;
}
