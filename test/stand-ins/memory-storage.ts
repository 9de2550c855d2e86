import type { Keystore, SecretName } from '../../src/device/keystore';
import type {
  KeyValueStore,
  Storage,
  StoreName,
} from '../../src/device/storage';

class MemoryStore implements KeyValueStore {
  readonly items = new Map<string, string>();

  getItem(key: string) {
    return this.items.get(key);
  }

  setItem(key: string, value: string) {
    this.items.set(key, value);
  }

  removeItem(key: string) {
    this.items.delete(key);
  }

  getAllKeys() {
    // Like MMKV, this does not return the keys in insertion order.
    return [...this.items.keys()].reverse();
  }

  clear() {
    this.items.clear();
  }
}

export class MemoryStorage implements Storage {
  readonly stores = {
    state: new MemoryStore(),
    cache: new MemoryStore(),
    outbox: new MemoryStore(),
  };
  isAvailable = true;

  async openStore(name: StoreName) {
    if (!this.isAvailable) {
      throw new Error('The storage is unavailable.');
    }
    return this.stores[name];
  }
}

export class MemoryKeystore implements Keystore {
  readonly secrets = new Map<SecretName, string>();
  isAvailable = true;

  async readSecret(name: SecretName) {
    return this.openSecrets().get(name) ?? null;
  }

  async writeSecret(name: SecretName, value: string) {
    this.openSecrets().set(name, value);
  }

  async deleteSecret(name: SecretName) {
    this.openSecrets().delete(name);
  }

  private openSecrets() {
    if (!this.isAvailable) {
      throw new Error('The keystore is unavailable.');
    }
    return this.secrets;
  }
}
