import type { Context } from './core/context';
import { migrateDatabase } from './core/db/migrate';
import { assertSessionMode } from './core/db/session-mode';
import { findAnyEncryptedBankAccount } from './features/employees/queries';
import { SettingsError } from './core/settings';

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
  await assertSessionMode(context.settings);
  await migrateDatabase(context);
  await assertSecretKeyMatches(context);
}
