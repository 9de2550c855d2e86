import { join } from 'node:path';
import { runner } from 'node-pg-migrate';
import type { Context } from '../context';
import { SERVER_DIRECTORY } from '../../paths';
import { createPool } from './pool';

/** Safe when several processes start together: they wait on an advisory lock. */
export async function migrateDatabase({
  settings,
  logger,
}: Context): Promise<void> {
  // A migration, or the wait for another process's, can outlast any timeout.
  const pool = createPool(
    { ...settings, DATABASE_TIMEOUT_SECONDS: 0 },
    logger,
    { max: 1 },
  );
  const client = await pool.connect();
  try {
    const migrations = await runner({
      dbClient: client,
      dir: join(SERVER_DIRECTORY, 'migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: message => logger.debug(message),
    });
    for (const { name } of migrations) {
      logger.info({ migration: name }, 'migration applied');
    }
  } finally {
    client.release();
    await pool.end();
  }
}
