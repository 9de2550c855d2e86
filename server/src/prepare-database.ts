import type { Context } from './core/context';
import { migrateDatabase } from './core/db/migrate';
import { findAnyEncryptedBankAccount } from './features/employees/queries';
import { SettingsError } from './core/settings';

async function assertReachable({ db }: Context): Promise<void> {
  await db.query('SELECT 1').catch((error: NodeJS.ErrnoException) => {
    throw new SettingsError(
      `Cannot connect to PostgreSQL at DATABASE_URL: ${error.message || error.code}`,
    );
  });
}

async function assertSecretKeyMatches({ db, secrets }: Context): Promise<void> {
  const encrypted = await findAnyEncryptedBankAccount(db);
  if (!encrypted) {
    return;
  }
  try {
    secrets.decryptText(encrypted);
  } catch {
    throw new SettingsError(
      "SECRET_KEY is not the key that encrypted this database's bank details.",
    );
  }
}

/** Migrates the database. Throws a `SettingsError` when it does not fit the settings. */
export async function prepareDatabase(context: Context): Promise<void> {
  await assertReachable(context);
  await migrateDatabase(context);
  await assertSecretKeyMatches(context);
}
