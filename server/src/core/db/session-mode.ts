import pg from 'pg';
import { SettingsError, type Settings } from '../settings';

async function getBackendId(client: pg.Client): Promise<number> {
  const { rows } = await client.query('SELECT pg_backend_pid() AS id');
  return rows[0].id;
}

/**
 * In transaction mode, a pooler either lends the first client's idle backend to
 * the second, or takes its backends in turn and gives the first another one.
 */
async function hasOwnBackends(first: pg.Client, second: pg.Client) {
  const firstId = await getBackendId(first);
  return (
    (await getBackendId(first)) === firstId &&
    (await getBackendId(second)) !== firstId
  );
}

/** Session settings, prepared statements and the migration lock need a backend per connection. */
export async function assertSessionMode(settings: Settings): Promise<void> {
  const config = {
    connectionString: settings.DATABASE_URL,
    connectionTimeoutMillis: 10_000,
  };
  const [first, second] = [new pg.Client(config), new pg.Client(config)];
  try {
    await first.connect();
    await second.connect();
    if (await hasOwnBackends(first, second)) {
      return;
    }
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SettingsError(
      `Cannot connect to PostgreSQL at DATABASE_URL: ${message || code}`,
    );
  } finally {
    await Promise.all([first.end(), second.end()]);
  }
  throw new SettingsError(
    'DATABASE_URL names a pooler in transaction or statement mode. Use session mode (pool_mode = session), or connect to PostgreSQL directly.',
  );
}
