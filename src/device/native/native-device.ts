import type { Device } from '../device';
import { lifecycle } from './app-lifecycle';
import { createBackground } from './background';
import { createClock } from './clock';
import { DateTimePicker } from './date-time-picker/DateTimePicker';
import { files } from './files';
import { keystore } from './keystore';
import { createNetwork } from './network';
import { createNotificationPresses } from './notification-presses';
import { createNotifications } from './notifications';
import { PdfView } from './PdfView';
import { permissions } from './permissions';
import { pickers } from './pickers';
import { position } from './position';
import { getPrivacyPolicyUrl, getServerUrl } from './settings';
import { storage } from './storage';
import { system } from './system';
import { createTrackerEvents } from './tracker/events';
import { createTracker } from './tracker/tracker';
import { unlock } from './unlock';
import { Viewfinder } from './Viewfinder';

export interface NativeDevice extends Device {
  /**
   * Handles the events for which the system starts the app without a screen.
   * `loadListeners` must subscribe whatever handles them. Call this once,
   * while the entry file is evaluated.
   */
  registerBackgroundHandlers(loadListeners: () => Promise<unknown>): void;
}

export function createNativeDevice(): NativeDevice {
  const serverUrl = getServerUrl();
  const background = createBackground(lifecycle);
  const clock = createClock();
  const notificationPresses = createNotificationPresses();
  const trackerEvents = createTrackerEvents(clock);
  return {
    serverUrl,
    privacyPolicyUrl: getPrivacyPolicyUrl(),
    background,
    camera: { Viewfinder },
    clock,
    DateTimePicker,
    files,
    keystore,
    lifecycle,
    network: createNetwork(),
    notifications: createNotifications(notificationPresses.subscribe),
    PdfView,
    permissions,
    pickers,
    position,
    storage,
    system,
    tracker: createTracker({
      lifecycle,
      permissions,
      subscribe: trackerEvents.subscribe,
    }),
    unlock,
    registerBackgroundHandlers(loadListeners) {
      background.registerPeriodicTask(loadListeners);
      trackerEvents.registerHeadlessTask(loadListeners);
      notificationPresses.registerBackgroundHandler(loadListeners);
    },
  };
}
