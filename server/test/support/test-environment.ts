import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dropDatabase } from '../../../dev/database';
import { startMailCatcher } from '../../../dev/mail/mail-catcher';
import { createMigratedDatabase } from './migrated-database';

/** A temporary database, SMTP server and media directory, and the settings that name them. */
export async function createTestEnvironment(
  createDatabase = createMigratedDatabase,
) {
  const [databaseUrl, mailCatcher, mediaDirectory] = await Promise.all([
    createDatabase(),
    startMailCatcher(),
    mkdtemp(join(tmpdir(), 'muster-media-')),
  ]);
  return {
    environment: {
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: '6',
      SMTP_URL: mailCatcher.smtpUrl,
      MAIL_FROM: 'Muster <muster@example.com>',
      SECRET_KEY: 'a-secret-key-that-only-tests-use-0123456789',
      MEDIA_DIR: mediaDirectory,
      PORT: '0',
    },
    mailCatcher,
    async removeEnvironment(): Promise<void> {
      // The drop waits for a checkpoint. Its connection keeps the process alive.
      void dropDatabase(databaseUrl);
      await Promise.all([
        mailCatcher.stop(),
        rm(mediaDirectory, { recursive: true, force: true }),
      ]);
    },
  };
}

export type TestEnvironment = Awaited<ReturnType<typeof createTestEnvironment>>;
