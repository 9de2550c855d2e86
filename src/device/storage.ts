export type StoreName = 'state' | 'cache' | 'outbox';

/** Synchronous and encrypted. A write is durable when the call returns. */
export interface KeyValueStore {
  getItem(key: string): string | undefined;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  getAllKeys(): string[];
  clear(): void;
}

export interface Storage {
  /** Rejects while the keystore that holds the encryption key is unavailable. */
  openStore(name: StoreName): Promise<KeyValueStore>;
}
