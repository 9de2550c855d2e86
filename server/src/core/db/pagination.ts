import type { Page, PageQuery } from '@muster/domain/api/pagination';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { ServiceError } from '../errors';
import { isDataException } from './errors';
import { queryRows, type Database } from './query';

interface ListStatement {
  select: Sql;
  from: Sql;
  /** Conditions that are joined with AND. */
  where: Sql[];
  /** Non-null columns that together are unique, and that an index covers. */
  orderBy: string[];
  direction: 'ASC' | 'DESC';
}

function createCursorError(): ServiceError {
  const message = 'cursor must be a next_cursor of this list.';
  return new ServiceError(400, 'invalid_request', message, {
    fields: { cursor: message },
  });
}

function encodeCursor(sortValues: string[]): string {
  return Buffer.from(JSON.stringify(sortValues)).toString('base64url');
}

function decodeCursor(cursor: string, valueCount: number): string[] {
  try {
    const decoded = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return z.array(z.string()).length(valueCount).parse(decoded);
  } catch {
    throw createCursorError();
  }
}

function filterAfterCursor(
  cursor: string,
  { orderBy, direction }: ListStatement,
): Sql {
  const operator = direction === 'ASC' ? '>' : '<';
  const sortValues = decodeCursor(cursor, orderBy.length);
  return sql`(${raw(orderBy.join())}) ${raw(operator)} (${join(sortValues)})`;
}

export function mapPage<Item, Result>(
  page: Page<Item>,
  mapItem: (item: Item) => Result,
): Page<Result> {
  return { ...page, items: page.items.map(mapItem) };
}

/** Pages a short list that is computed whole. The cursor holds an index. */
export function slicePage<Item>(
  items: Item[],
  { cursor, limit }: PageQuery,
): Page<Item> {
  const startIndex = cursor ? Number(decodeCursor(cursor, 1)[0]) : 0;
  if (!Number.isInteger(startIndex) || startIndex < 0) {
    throw createCursorError();
  }
  const endIndex = startIndex + limit;
  return {
    items: items.slice(startIndex, endIndex),
    next_cursor:
      endIndex < items.length ? encodeCursor([String(endIndex)]) : null,
  };
}

/** Keyset pagination: a page costs the same however long the list is. */
export async function queryPage<Item>(
  db: Database,
  { cursor, limit }: PageQuery,
  list: ListStatement,
): Promise<Page<Item>> {
  const conditions = cursor
    ? [...list.where, filterAfterCursor(cursor, list)]
    : list.where;
  const sortValues = list.orderBy.map(column => `${column}::text`).join();
  const sortOrder = list.orderBy
    .map(column => `${column} ${list.direction}`)
    .join();

  const rows = await queryRows<Item & { sort_values?: string[] }>(
    db,
    sql`
      SELECT ${list.select}, ARRAY[${raw(sortValues)}] AS sort_values
      FROM ${list.from}
      WHERE ${join(conditions, ') AND (', '(', ')')}
      ORDER BY ${raw(sortOrder)}
      LIMIT ${limit + 1}`,
  ).catch(error => {
    throw cursor && isDataException(error) ? createCursorError() : error;
  });

  const items = rows.slice(0, limit);
  const lastSortValues =
    rows.length > limit ? items.at(-1)?.sort_values : undefined;
  for (const item of items) {
    delete item.sort_values;
  }
  return {
    items,
    next_cursor: lastSortValues ? encodeCursor(lastSortValues) : null,
  };
}
