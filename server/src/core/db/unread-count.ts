import sql, { type Sql } from 'sql-template-tag';

/** Bounds the rows that an unread count reads; a badge shows "99+" at most. */
export const MAX_UNREAD_COUNT = 100;

/** A scalar subquery that counts the rows of `selectRows`, up to the maximum. */
export function selectUnreadCount(selectRows: Sql): Sql {
  return sql`(
    SELECT count(*) FROM (${selectRows} LIMIT ${MAX_UNREAD_COUNT}) AS unread_rows
  )`;
}
