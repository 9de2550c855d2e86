import type { ClockReading } from '../../src/device/clock';
import type { SecretName } from '../../src/device/keystore';
import type { StoreName } from '../../src/device/storage';
import { SAMPLE_JPEG } from './fake-media';
import { createTestDevice, type TestDevice } from './test-device';

/** All that an earlier release left on a phone. */
interface StoredPhone {
  storedAt: string;
  /** The phone's own clocks at `storedAt`. Version 1.0 stored nothing that needs them. */
  clockReading?: ClockReading;
  stores: Record<StoreName, Record<string, string>>;
  secrets: Partial<Record<SecretName, string>>;
  filePaths: string[];
}

/** Call this only while the services are stopped. */
export function capturePhone({
  clock,
  files,
  keystore,
  storage,
}: TestDevice): StoredPhone {
  const { state, cache, outbox } = storage.stores;
  const clockReading = clock.takeReading();
  return {
    storedAt: new Date(clockReading.wallMs - clock.errorMs).toISOString(),
    clockReading,
    stores: {
      state: Object.fromEntries(state.items),
      cache: Object.fromEntries(cache.items),
      outbox: Object.fromEntries(outbox.items),
    },
    secrets: Object.fromEntries(keystore.secrets),
    filePaths: [...files.storedFiles.keys()],
  };
}

/** An offline device that holds `phone`, with a photo at each of its file paths. */
export async function restorePhone(phone: StoredPhone, serverUrl: string) {
  const device = createTestDevice(serverUrl);
  const { clock, files, keystore, network, storage } = device;
  clock.setTime(Date.parse(phone.storedAt));
  if (phone.clockReading) {
    clock.setReading(phone.clockReading);
  }
  network.setOnline(false);
  for (const [name, items] of Object.entries(phone.stores)) {
    for (const [key, value] of Object.entries(items)) {
      storage.stores[name as StoreName].setItem(key, value);
    }
  }
  for (const [name, secret] of Object.entries(phone.secrets)) {
    keystore.secrets.set(name as SecretName, secret);
  }
  for (const path of phone.filePaths) {
    await files.importFile(files.createTemporaryFile(SAMPLE_JPEG), path);
  }
  return device;
}
