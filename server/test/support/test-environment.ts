import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTemporaryDatabase, dropDatabase } from '../../../dev/database';
import { startMailCatcher } from '../../../dev/mail/mail-catcher';

/** A temporary database, SMTP server and media directory, and the settings that name them. */
export async function createTestEnvironment() {
  const [databaseUrl, mailCatcher, mediaDirectory] = await Promise.all([
    createTemporaryDatabase(),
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
      await Promise.all([
        dropDatabase(databaseUrl),
        mailCatcher.stop(),
        rm(mediaDirectory, { recursive: true, force: true }),
      ]);
    },
  };
}

export type TestEnvironment = Awaited<ReturnType<typeof createTestEnvironment>>;
