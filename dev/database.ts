import { randomBytes } from 'node:crypto';
import pg from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres@localhost:5432/muster_dev';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Runs a statement in the `postgres` database of the same server. */
export async function queryMaintenanceDatabase(
  databaseUrl: string,
  text: string,
  values: string[] = [],
) {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

async function createDatabase(
  databaseUrl: string,
  templateName = 'template0',
): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryMaintenanceDatabase(
    databaseUrl,
    `CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE ${pg.escapeIdentifier(templateName)}`,
  );
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await queryMaintenanceDatabase(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await createDatabase(databaseUrl);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryMaintenanceDatabase(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
  );
}

/** Returns the URL of a new database on the development server: empty, or a copy of `templateName`. */
export async function createTemporaryDatabase(
  templateName?: string,
): Promise<string> {
  const name = `muster_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(DEV_DATABASE_URL, name);
  await createDatabase(databaseUrl, templateName);
  return databaseUrl;
}
