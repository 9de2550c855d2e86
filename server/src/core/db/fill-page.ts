import type { Page, PageQuery } from '@muster/domain/api/pagination';

/** Reads on until the page is full, for a `fetchPage` that drops rows after its query. */
export async function fillPage<Item>(
  query: PageQuery,
  fetchPage: (query: PageQuery) => Promise<Page<Item>>,
): Promise<Page<Item>> {
  const items: Item[] = [];
  let { cursor } = query;
  do {
    const page = await fetchPage({ cursor, limit: query.limit - items.length });
    items.push(...page.items);
    cursor = page.next_cursor ?? undefined;
  } while (cursor && items.length < query.limit);
  return { items, next_cursor: cursor ?? null };
}
