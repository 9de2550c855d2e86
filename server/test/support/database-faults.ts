import type { TestContext } from 'node:test';
import pg from 'pg';
import {
  getDatabaseName,
  queryMaintenanceDatabase,
} from '../../../dev/database';
import { waitUntil } from './wait-until';

/** Runs `statements` on a temporary database while it has no connection. */
async function alterWhileDisconnected(
  databaseUrl: string,
  ...statements: string[]
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  for (const statement of [
    `ALTER DATABASE ${name} ALLOW_CONNECTIONS false`,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${name}'`,
    // Again, for a connection that was still starting, and this time waiting.
    `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = '${name}'`,
    ...statements,
    `ALTER DATABASE ${name} ALLOW_CONNECTIONS true`,
  ]) {
    await queryMaintenanceDatabase(databaseUrl, statement);
  }
}

/** Returns the function that replaces the database with this copy, under a running server. */
export async function backUpDatabase(databaseUrl: string) {
  const name = getDatabaseName(databaseUrl);
  await alterWhileDisconnected(
    databaseUrl,
    `CREATE DATABASE ${name}_backup TEMPLATE ${name}`,
  );
  return () =>
    alterWhileDisconnected(
      databaseUrl,
      `DROP DATABASE ${name} WITH (FORCE)`,
      `ALTER DATABASE ${name}_backup RENAME TO ${name}`,
    );
}

/** A read-only database refuses writes with the same error as a standby. */
export function setReadOnly(databaseUrl: string, isReadOnly: boolean) {
  return alterWhileDisconnected(
    databaseUrl,
    `ALTER DATABASE ${getDatabaseName(databaseUrl)} SET default_transaction_read_only = ${isReadOnly}`,
  );
}

/** Stalls every statement that needs `table`, as a slow job would be, until it is unlocked. */
export async function lockTable(
  t: TestContext,
  { DATABASE_URL }: { DATABASE_URL: string },
  table: string,
  mode: string,
) {
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  t.after(() => client.end());
  await client.query(`BEGIN; LOCK ${table} IN ${mode} MODE`);
  return {
    waitForWaiter: (lockType: 'relation' | 'advisory') =>
      waitUntil(async () => {
        const { rowCount } = await client.query(
          `SELECT FROM pg_locks JOIN pg_database ON database = oid
          WHERE NOT granted AND locktype = $1 AND datname = current_database()`,
          [lockType],
        );
        return rowCount;
      }),
    unlockTable: () => client.query('COMMIT'),
  };
}
