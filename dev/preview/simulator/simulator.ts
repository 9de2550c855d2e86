import { Mutex } from 'async-mutex';
import type { Device } from '../../../src/device/device';
import { loadServices, stopServices } from '../../../src/services/services';
import { createLocalPush } from '../../push/local-push';
import { createBackground } from '../device/background';
import { BrowserDateTimePicker } from '../device/BrowserDateTimePicker';
import { BrowserPdfView } from '../device/BrowserPdfView';
import { createCamera } from '../device/camera';
import { createClock } from '../device/clock';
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
import { createPhoneStore, watchValue } from './phone-store';
import { advanceAlongRoute } from './walking-route';

const TICK_INTERVAL_MS = 1000;

/** Builds the browser's `Device` and the controls that drive it. */
export async function startSimulator(
  serverUrl: string,
): Promise<{ device: Device; controls: PhoneControls }> {
  const store = createPhoneStore();
  const background = createBackground();
  const clock = createClock(store);
  const notifications = createNotifications(store, clock);
  const tracker = createTracker(store, clock, runInApp);
  const push = createLocalPush();
  const headlessMutex = new Mutex();
  let lastTickAt = clock.getTrueTime();

  /** A closed app starts without a screen, and ends with `task`. */
  async function runInApp(task: () => Promise<unknown>): Promise<void> {
    if (!store.getState().isAppClosed) {
      await task();
      return;
    }
    await headlessMutex.runExclusive(async () => {
      await loadServices(device);
      await task();
      await stopServices(device);
    });
  }

  async function runTick() {
    const { isWalking, position } = store.getState();
    const now = clock.getTrueTime();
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
  // The page stands for the app's process, which closing ends and opening starts.
  watchValue(
    store,
    state => state.isAppClosed,
    () => window.location.reload(),
  );
  setInterval(runTick, TICK_INTERVAL_MS);

  const device: Device = {
    serverUrl,
    privacyPolicyUrl: 'https://example.com/privacy',
    background,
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
      store.setState({ timeOffsetMs: epochMs - Date.now() });
      await runTick();
    },
    enterGeofence: tracker.enterGeofence,
    pressNotification: notifications.pressNotification,
    sendPush: push.sendPush,
    sendTestMessage: push.sendTestMessage,
    sendSiteArrival: push.sendSiteArrival,
    closeSettings: () =>
      store.setState({ openedSettings: null, lifecycle: 'active' }),
    runPeriodicTask: () => runInApp(background.runPeriodicTask),
    restartApp: () => window.location.reload(),
    rebootPhone() {
      const count = store.getState().boot.count + 1;
      store.setState({
        boot: { count, startedAtMs: clock.getTrueTime() },
        notifications: [],
      });
      window.location.reload();
    },
  };

  return { device, controls };
}
