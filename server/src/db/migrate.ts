import { join } from 'node:path';
import { runner } from 'node-pg-migrate';
import type { Context } from '../context';
import { SERVER_DIRECTORY } from '../paths';

/** Safe when several processes start together: they wait on an advisory lock. */
export async function migrateDatabase({ db, logger }: Context): Promise<void> {
  const client = await db.connect();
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
  }
}
