import type { Pool, PoolClient } from 'pg';
import sql, { type Sql } from 'sql-template-tag';

/** The pool, or the client of an open transaction. */
export type Database = Pool | PoolClient;

/**
 * With `statementName`, each connection prepares the statement once. One name
 * must always go with the same SQL text.
 */
export async function queryRows<Row>(
  db: Database,
  { text, values }: Sql,
  statementName?: string,
): Promise<Row[]> {
  const result = await db.query({ name: statementName, text, values });
  return result.rows;
}

export async function queryOptionalRow<Row>(
  db: Database,
  statement: Sql,
  statementName?: string,
): Promise<Row | undefined> {
  const [row] = await queryRows<Row>(db, statement, statementName);
  return row;
}

/** For a statement that always returns a row. */
export async function queryRow<Row>(
  db: Database,
  statement: Sql,
  statementName?: string,
): Promise<Row> {
  const row = await queryOptionalRow<Row>(db, statement, statementName);
  if (row === undefined) {
    throw new Error(`Expected one row from: ${statement.text}`);
  }
  return row;
}

export async function executeStatement(
  db: Database,
  statement: Sql,
): Promise<void> {
  await queryRows(db, statement);
}

/** A `json` parameter; pg would otherwise send an array as a PostgreSQL array. */
export function toJsonParameter(value: unknown): Sql {
  return sql`${JSON.stringify(value)}::json`;
}
