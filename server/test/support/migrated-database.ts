import { join } from 'node:path';
import { runner } from 'node-pg-migrate';
import {
  createTemporaryDatabase,
  dropDatabase,
  getDatabaseName,
  queryMaintenanceDatabase,
} from '../../../dev/database';
import { SERVER_DIRECTORY } from '../../src/paths';

let templateUrl: Promise<string> | undefined;

/** For a program that ends with `process.exit`, which skips `beforeExit`. */
export async function dropTemplate(): Promise<void> {
  if (templateUrl) {
    await dropDatabase(await templateUrl);
  }
}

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
  return databaseUrl;
}

/**
 * Copies a template that this process migrates once, and returns the copy's URL.
 * Its commits do not wait for the disk.
 */
export async function createMigratedDatabase(): Promise<string> {
  templateUrl ??= createTemplate();
  const databaseUrl = await createTemporaryDatabase(
    getDatabaseName(await templateUrl),
  );
  await queryMaintenanceDatabase(
    databaseUrl,
    `ALTER DATABASE ${getDatabaseName(databaseUrl)} SET synchronous_commit = off`,
  );
  return databaseUrl;
}
