import type { Clock } from '../../../src/device/clock';
import type { Device } from '../../../src/device/device';
import { createLocalPush } from '../../push/local-push';
import { BrowserDateTimePicker } from '../device/BrowserDateTimePicker';
import { BrowserPdfView } from '../device/BrowserPdfView';
import { createCamera } from '../device/camera';
import { loadFiles } from '../device/files';
import { createNotifications } from '../device/notifications';
import {
  createLifecycle,
  createNetwork,
  createPermissions,
  createSystem,
  createUnlock,
} from '../device/operating-system';
import { pickers } from '../device/pickers';
import { createPosition } from '../device/position';
import { createKeystore, createStorage } from '../device/storage';
import { createTracker } from '../device/tracker';
import { installNetworkConditions } from './network-conditions';
import type { PhoneControls } from './phone-controls';
import { createPhoneStore } from './phone-store';
import { advanceAlongRoute } from './walking-route';

const TICK_INTERVAL_MS = 1000;

/** Builds the browser's `Device` and the controls that drive it. */
export async function startSimulator(
  serverUrl: string,
): Promise<{ device: Device; controls: PhoneControls }> {
  const store = createPhoneStore();
  const clock: Clock = {
    now: () => Date.now() + store.getState().clockOffsetMs,
  };
  const notifications = createNotifications(store, clock);
  const tracker = createTracker(store, clock);
  const push = createLocalPush();
  let lastTickAt = clock.now();

  async function runTick() {
    const { isWalking, position } = store.getState();
    const now = clock.now();
    if (isWalking) {
      store.setState({
        position: advanceAlongRoute(position, lastTickAt, now),
      });
    }
    lastTickAt = now;
    notifications.showDueNotifications();
    await tracker.emitDueLocation();
  }

  installNetworkConditions(store);
  setInterval(runTick, TICK_INTERVAL_MS);

  const device: Device = {
    serverUrl,
    camera: createCamera(store),
    clock,
    DateTimePicker: BrowserDateTimePicker,
    files: await loadFiles(),
    keystore: createKeystore(store),
    lifecycle: createLifecycle(store),
    network: createNetwork(store),
    notifications,
    PdfView: BrowserPdfView,
    permissions: createPermissions(store),
    pickers,
    position: createPosition(store),
    push,
    storage: createStorage(store),
    system: createSystem(store),
    tracker,
    unlock: createUnlock(store),
  };

  const controls: PhoneControls = {
    ...store,
    setPermission(name, status) {
      const { permissions } = store.getState();
      store.setState({ permissions: { ...permissions, [name]: status } });
    },
    setPosition(patch) {
      store.setState({ position: { ...store.getState().position, ...patch } });
    },
    async setClock(epochMs) {
      store.setState({ clockOffsetMs: epochMs - Date.now() });
      await runTick();
    },
    enterGeofence: tracker.enterGeofence,
    pressNotification: notifications.pressNotification,
    sendPush: push.sendPush,
    sendTestMessage: push.sendTestMessage,
    sendSiteArrival: push.sendSiteArrival,
    closeSettings: () =>
      store.setState({ openedSettings: null, lifecycle: 'active' }),
    restartApp: () => window.location.reload(),
  };

  return { device, controls };
}
