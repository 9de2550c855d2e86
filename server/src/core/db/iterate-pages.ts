import {
  MAX_PAGE_SIZE,
  type Page,
  type PageQuery,
} from '@muster/domain/api/pagination';

type PageFetcher<Item> = (query: PageQuery) => Promise<Page<Item>>;

/** Fetches each page only when the consumer asks for it. */
export async function* iteratePages<Item>(
  fetchPage: PageFetcher<Item>,
  limit: number,
): AsyncGenerator<Item[]> {
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit });
    yield page.items;
    cursor = page.next_cursor ?? undefined;
  } while (cursor);
}

export async function collectPages<Item>(
  fetchPage: PageFetcher<Item>,
): Promise<Item[]> {
  const items: Item[] = [];
  for await (const pageItems of iteratePages(fetchPage, MAX_PAGE_SIZE)) {
    items.push(...pageItems);
  }
  return items;
}
