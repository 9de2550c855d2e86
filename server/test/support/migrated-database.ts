import { join } from 'node:path';
import { runner } from 'node-pg-migrate';
import {
  createTemporaryDatabase,
  dropDatabase,
  getDatabaseName,
  queryMaintenanceDatabase,
} from '../../../dev/database';
import { SERVER_DIRECTORY } from '../../src/paths';

let templateName: Promise<string> | undefined;

async function createTemplate(): Promise<string> {
  const databaseUrl = await createTemporaryDatabase();
  process.once('beforeExit', () => dropDatabase(databaseUrl));
  await runner({
    databaseUrl,
    dir: join(SERVER_DIRECTORY, 'migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    log: () => {},
  });
  return getDatabaseName(databaseUrl);
}

/**
 * Copies a template that this process migrates once, and returns the copy's URL.
 * Its commits do not wait for the disk.
 */
export async function createMigratedDatabase(): Promise<string> {
  templateName ??= createTemplate();
  const databaseUrl = await createTemporaryDatabase(await templateName);
  await queryMaintenanceDatabase(
    databaseUrl,
    `ALTER DATABASE ${getDatabaseName(databaseUrl)} SET synchronous_commit = off`,
  );
  return databaseUrl;
}
