import type { Keystore, SecretName } from '../../../src/device/keystore';
import type {
  KeyValueStore,
  Storage,
  StoreName,
} from '../../../src/device/storage';
import type { PhoneStore } from '../simulator/phone-store';

export function getSecretKey(name: SecretName): string {
  return `keystore/${name}`;
}

export function getStorePrefix(name: StoreName): string {
  return `storage/${name}/`;
}

function assertKeystoreAvailable(store: PhoneStore): void {
  if (!store.getState().isKeystoreAvailable) {
    throw new Error(
      'The keystore is unavailable: isKeystoreAvailable is false.',
    );
  }
}

export function createKeystore(store: PhoneStore): Keystore {
  return {
    async readSecret(name) {
      assertKeystoreAvailable(store);
      return localStorage.getItem(getSecretKey(name));
    },
    async writeSecret(name, value) {
      assertKeystoreAvailable(store);
      localStorage.setItem(getSecretKey(name), value);
    },
    async deleteSecret(name) {
      assertKeystoreAvailable(store);
      localStorage.removeItem(getSecretKey(name));
    },
  };
}

function createKeyValueStore(prefix: string): KeyValueStore {
  const listPrefixedKeys = () =>
    Object.keys(localStorage).filter(key => key.startsWith(prefix));
  return {
    getItem: key => localStorage.getItem(prefix + key) ?? undefined,
    setItem: (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: key => localStorage.removeItem(prefix + key),
    getAllKeys: () => listPrefixedKeys().map(key => key.slice(prefix.length)),
    clear: () =>
      listPrefixedKeys().forEach(key => localStorage.removeItem(key)),
  };
}

export function createStorage(store: PhoneStore): Storage {
  return {
    async openStore(name) {
      assertKeystoreAvailable(store);
      return createKeyValueStore(getStorePrefix(name));
    },
  };
}
