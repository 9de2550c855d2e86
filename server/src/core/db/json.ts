import sql, { raw, type Sql } from 'sql-template-tag';

// Nesting results as JSON lets one statement, and one round trip, read several
// tables. The pool's type parsers do not reach nested values, so a nested time
// or instant is formatted in SQL.

/** The rows of `select` as a JSON array. */
export function toJsonArray(select: Sql): Sql {
  return sql`(SELECT coalesce(json_agg(item), '[]') FROM (${select}) AS item)`;
}

/** The single row of `select` as a JSON object, or null. */
export function toJsonObject(select: Sql): Sql {
  return sql`(SELECT to_json(item) FROM (${select}) AS item)`;
}

export function formatTimeColumn(column: string): Sql {
  return raw(`to_char(${column}, 'HH24:MI') AS ${column}`);
}

export function formatInstantColumn(column: string): Sql {
  return raw(
    `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS ${column}`,
  );
}
