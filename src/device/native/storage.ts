import { Mutex } from 'async-mutex';
import { createMMKV } from 'react-native-mmkv';
import { v4 as createUuid } from 'uuid';
import type { Storage } from '../storage';
import { DATA_DIRECTORY } from './file-system';
import { keystore } from './keystore';

const keyMutex = new Mutex();

async function readOrCreateKey(): Promise<string> {
  const storedKey = await keystore.readSecret('storage-key');
  if (storedKey !== null) {
    return storedKey;
  }
  // MMKV takes at most 32 bytes of text. These 32 digits hold 122 random bits.
  const key = createUuid().replaceAll('-', '');
  await keystore.writeSecret('storage-key', key);
  return key;
}

export const storage: Storage = {
  async openStore(name) {
    const store = createMMKV({
      id: name,
      path: `${DATA_DIRECTORY}/stores`,
      encryptionKey: await keyMutex.runExclusive(readOrCreateKey),
      encryptionType: 'AES-256',
      // The default strategy discards a whole store after a checksum error.
      recoveryStrategy:
        name === 'outbox' ? 'recover-on-error' : 'discard-on-error',
    });
    return {
      getItem: key => store.getString(key),
      setItem: (key, value) => store.set(key, value),
      removeItem: key => store.remove(key),
      getAllKeys: () => store.getAllKeys(),
      clear: () => store.clearAll(),
    };
  },
};
