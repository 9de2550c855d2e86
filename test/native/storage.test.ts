import './support/mock-libraries';
import { mkdir } from '@dr.pogodin/react-native-fs';
import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { createMMKV } from 'react-native-mmkv';
import { keystore } from '../../src/device/native/keystore';
import { storage } from '../../src/device/native/storage';
import { resetFileSystem } from './support/memory-file-system';
import { keychainItems } from './support/memory-keychain';
import { getLastArguments } from './support/mock-controls';

function failNextKeychainRead() {
  jest
    .mocked(getGenericPassword)
    .mockRejectedValueOnce(new Error('User interaction is not allowed.'));
}

describe('keystore', () => {
  it('stores secrets so that a locked phone can read them', async () => {
    await keystore.writeSecret('tokens', 'secret');

    expect(setGenericPassword).toHaveBeenCalledWith('tokens', 'secret', {
      service: 'tokens',
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  });

  it('returns null for a deleted secret', async () => {
    await keystore.writeSecret('pin', 'secret');
    await keystore.deleteSecret('pin');

    expect(await keystore.readSecret('pin')).toBeNull();
  });

  it('rejects while the keychain is unavailable, and keeps the secret', async () => {
    await keystore.writeSecret('tokens', 'secret');
    failNextKeychainRead();

    await expect(keystore.readSecret('tokens')).rejects.toThrow('not allowed');
    expect(await keystore.readSecret('tokens')).toBe('secret');
  });

  it('rejects when the keychain refuses a write', async () => {
    jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

    await expect(keystore.writeSecret('tokens', 'secret')).rejects.toThrow(
      'did not store',
    );
  });

  it('does not read a secret while it is being replaced', async () => {
    await keystore.writeSecret('tokens', 'old');

    const [, value] = await Promise.all([
      keystore.writeSecret('tokens', 'new'),
      keystore.readSecret('tokens'),
    ]);

    expect(value).toBe('new');
  });

  it('deletes the secrets of a previous installation', async () => {
    await keystore.writeSecret('tokens', 'secret');
    await keystore.writeSecret('pin', 'secret');
    resetFileSystem();

    expect(await keystore.readSecret('tokens')).toBeNull();
    expect(keychainItems.size).toBe(0);
  });
});

describe('storage', () => {
  it('stores, lists and removes values', async () => {
    const store = await storage.openStore('state');
    store.setItem('kept', 'value');
    store.setItem('removed', 'value');
    store.removeItem('removed');

    expect(store.getAllKeys()).toEqual(['kept']);
    expect(store.getItem('kept')).toBe('value');
  });

  it('encrypts stores that open concurrently with one stored 32-byte key', async () => {
    await Promise.all([
      storage.openStore('state'),
      storage.openStore('outbox'),
    ]);

    const encryptionKey = keychainItems.get('storage-key');
    const expectedCall = [{ encryptionKey, encryptionType: 'AES-256' }];
    expect(encryptionKey).toMatch(/^[0-9a-f]{32}$/);
    expect(jest.mocked(createMMKV).mock.calls).toMatchObject([
      expectedCall,
      expectedCall,
    ]);
  });

  it('does not replace its key while the keychain is unavailable', async () => {
    await storage.openStore('outbox');
    const expectedKey = keychainItems.get('storage-key');
    failNextKeychainRead();

    await expect(storage.openStore('outbox')).rejects.toThrow('not allowed');
    expect(keychainItems.get('storage-key')).toBe(expectedKey);
  });

  it('recovers the outbox after a checksum error', async () => {
    await storage.openStore('outbox');

    expect(getLastArguments(createMMKV)).toMatchObject([
      { recoveryStrategy: 'recover-on-error' },
    ]);
  });

  it('keeps its files in a directory excluded from backups', async () => {
    await storage.openStore('outbox');

    const [directory, options] = getLastArguments(mkdir);
    expect(options).toEqual({ NSURLIsExcludedFromBackupKey: true });
    expect(getLastArguments(createMMKV)).toMatchObject([
      { path: `${directory}/stores` },
    ]);
  });
});
