import type { Device } from '../../src/device/device';
import type { KeyValueStore, StoreName } from '../../src/device/storage';
import { loadServices, stopServices } from '../../src/services/services';
import type { TestDevice } from '../stand-ins/test-device';

// As in a release build, Redux runs without its slow development checks.
process.env.NODE_ENV = 'production';

export type AppProcess = Awaited<ReturnType<typeof launchApp>>;

/**
 * Runs the app's services on `phone`, and calls `onStep` before each write to
 * its storage, files or keystore. After `kill`, no write takes effect, including
 * the one that `onStep` announced.
 */
export async function launchApp(
  phone: TestDevice,
  onStep: (step: string) => void,
) {
  const { files, keystore, storage } = phone;
  let isRunning = true;

  function runStep<Result>(step: string, write: () => Result) {
    if (isRunning) {
      onStep(step);
    }
    return isRunning ? write() : undefined;
  }

  async function openStore(name: StoreName): Promise<KeyValueStore> {
    const store = await storage.openStore(name);
    const getSubject = (key: string) =>
      name === 'outbox' ? key.split('/')[1] : name;
    return {
      getItem: key => store.getItem(key),
      getAllKeys: () => store.getAllKeys(),
      setItem: (key, value) =>
        runStep(`${getSubject(key)} write`, () => store.setItem(key, value)),
      removeItem: key =>
        runStep(`${getSubject(key)} removal`, () => store.removeItem(key)),
      clear: () => runStep(`${name} removal`, () => store.clear()),
    };
  }

  const device: Device = {
    ...phone,
    storage: { openStore },
    files: {
      getUri: path => files.getUri(path),
      hasFile: path => files.hasFile(path),
      appendToForm: (...args) => files.appendToForm(...args),
      downloadFile: request => files.downloadFile(request),
      exportFile: file => files.exportFile(file),
      deleteTemporaryFile: uri => files.deleteTemporaryFile(uri),
      importFile: async (uri, path) =>
        runStep('file write', () => files.importFile(uri, path)),
      deletePath: async path =>
        runStep('file removal', () => files.deletePath(path)),
    },
    keystore: {
      readSecret: name => keystore.readSecret(name),
      writeSecret: async (name, value) =>
        runStep('keystore write', () => keystore.writeSecret(name, value)),
      deleteSecret: async name =>
        runStep('keystore removal', () => keystore.deleteSecret(name)),
    },
  };

  return {
    services: await loadServices(device),
    isRunning: () => isRunning,
    async kill(): Promise<void> {
      isRunning = false;
      await stopServices(device);
    },
  };
}
