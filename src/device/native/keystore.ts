import { exists, writeFile } from '@dr.pogodin/react-native-fs';
import { Mutex } from 'async-mutex';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { createDataDirectory, DATA_DIRECTORY } from './file-system';

const SECRET_NAMES = ['tokens', 'pin', 'revocations', 'storage-key'] as const;
const INSTALL_MARKER_PATH = `${DATA_DIRECTORY}/installed`;

type NativeSecretName = (typeof SECRET_NAMES)[number];

const mutex = new Mutex();

/** iOS keychain items outlive an uninstall; the marker file does not. */
async function deleteSecretsOfPreviousInstall(): Promise<void> {
  if (await exists(INSTALL_MARKER_PATH)) {
    return;
  }
  for (const service of SECRET_NAMES) {
    await resetGenericPassword({ service });
  }
  await createDataDirectory();
  await writeFile(INSTALL_MARKER_PATH, '');
}

/** An iOS write deletes the item before adding it, so calls must not overlap. */
function runExclusive<Result>(action: () => Promise<Result>): Promise<Result> {
  return mutex.runExclusive(async () => {
    await deleteSecretsOfPreviousInstall();
    return action();
  });
}

/** Implements `Keystore`, and also holds the key of the storage adapter. */
export const keystore = {
  readSecret: (name: NativeSecretName) =>
    runExclusive(async () => {
      const credentials = await getGenericPassword({ service: name });
      return credentials ? credentials.password : null;
    }),

  writeSecret: (name: NativeSecretName, value: string) =>
    runExclusive(async () => {
      // No user authentication is attached, so that a locked phone can upload.
      const result = await setGenericPassword(name, value, {
        service: name,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`The keystore did not store the secret "${name}".`);
      }
    }),

  deleteSecret: (name: NativeSecretName) =>
    runExclusive(async () => {
      await resetGenericPassword({ service: name });
    }),
};
