import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { createContext, type Context } from '../server/src/core/context';
import { createLogger } from '../server/src/core/logger';
import { readSettings, SettingsError } from '../server/src/core/settings';
import { createDatabaseIfMissing, DEV_DATABASE_URL } from './database';
import { LOOPBACK_HOSTNAMES } from './loopback-server';
import { LOCAL_DIRECTORY } from './paths';
import type { DevSettings } from './settings';

/** Constant, so that any checkout can read the development database. */
const DEV_SECRET_KEY = 'muster-development-only-secret-key';

function throwDatabaseError(error: NodeJS.ErrnoException): never {
  throw new SettingsError(
    [
      `Cannot use PostgreSQL: ${error.message || error.code}`,
      'Start PostgreSQL (by default on localhost:5432), or name a server and a role that can create databases:',
      '  DATABASE_URL=postgres://user:password@localhost:5432/muster_dev npm run dev',
    ].join('\n\n'),
  );
}

/** Creates the development database if it is missing. */
export async function createDevContext(
  { HOST, PORT, PREVIEW_PORT }: DevSettings,
  smtpUrl: string,
): Promise<Context> {
  const settings = readSettings({
    DATABASE_URL: DEV_DATABASE_URL,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Muster <muster@example.com>',
    SECRET_KEY: DEV_SECRET_KEY,
    MEDIA_DIR: path.join(LOCAL_DIRECTORY, 'media'),
    HOST,
    PORT: String(PORT),
    ALLOWED_ORIGINS: LOOPBACK_HOSTNAMES.map(
      hostname => `http://${hostname}:${PREVIEW_PORT}`,
    ).join(','),
  });
  await createDatabaseIfMissing(settings.DATABASE_URL).catch(
    throwDatabaseError,
  );
  const logFile = createWriteStream(path.join(LOCAL_DIRECTORY, 'server.log'));
  return createContext(settings, { logger: createLogger('info', logFile) });
}
