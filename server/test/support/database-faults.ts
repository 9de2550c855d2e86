import {
  getDatabaseName,
  queryMaintenanceDatabase,
} from '../../../dev/database';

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
