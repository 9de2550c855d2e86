import type { LifecycleState } from '../../../src/device/app-lifecycle';
import type {
  LocalNotification,
  NotificationData,
} from '../../../src/device/notifications';
import type {
  PermissionName,
  PermissionStatus,
} from '../../../src/device/permissions';
import type { PositionFix } from '../../../src/device/position';
import type { System } from '../../../src/device/system';
import type { TrackerPlan } from '../../../src/device/tracker';
import type { UnlockResult } from '../../../src/device/unlock';
import { HEAD_OFFICE_ENTRANCE } from '../../demo/sites';

/** `no_internet` fails every request while the phone reports being online. */
export type NetworkMode = 'online' | 'slow' | 'no_internet' | 'offline';

/** The simulated phone and its surroundings. It outlives an app restart. */
export interface PhoneState {
  faceCount: number;
  isCameraWorking: boolean;
  position: PositionFix;
  /** `searching` never produces a fix or a failure. */
  gps: 'on' | 'searching' | 'unavailable' | 'services_disabled';
  /** While true, `position` follows a route as the clock advances. */
  isWalking: boolean;
  network: NetworkMode;
  permissions: Record<PermissionName, PermissionStatus>;
  /** The user's answer when the app requests a `denied` permission. */
  promptAnswer: Exclude<PermissionStatus, 'approximate'>;
  unlock: UnlockResult | 'no_lock';
  isKeystoreAvailable: boolean;
  batteryPercent: number;
  isScreenReaderEnabled: boolean;
  isBatteryRestricted: boolean;
  lifecycle: LifecycleState;
  /** While true, the app has no screen, and runs only for background tasks. */
  isAppClosed: boolean;
  /** The true time of the simulated world minus the computer's. */
  timeOffsetMs: number;
  /** The phone's wall clock minus the true time. */
  clockErrorMs: number;
  /** `startedAtMs` is a true time. */
  boot: { count: number; startedAtMs: number };
  /** Read when the app starts. */
  platform: System['platform'];
  /** Read when the app starts. */
  languageTag: string;
  /** Read when the app starts. */
  textScale: number;
  trackerPlan: TrackerPlan;
  /** Displayed notifications, newest first. */
  notifications: LocalNotification[];
  scheduledNotifications: (LocalNotification & { triggerAt: number })[];
  /** A press that opened the app, until the app listens for presses. */
  undeliveredPress: NotificationData | null;
  /** The page of the system settings that the app opened last. */
  openedSettings: 'app' | 'battery' | null;
}

export const INITIAL_PHONE_STATE: PhoneState = {
  faceCount: 1,
  isCameraWorking: true,
  position: { ...HEAD_OFFICE_ENTRANCE, accuracyMeters: 8, isMocked: false },
  gps: 'on',
  isWalking: false,
  network: 'online',
  permissions: {
    camera: 'denied',
    location: 'denied',
    backgroundLocation: 'denied',
    notifications: 'denied',
    exactAlarms: 'denied',
  },
  promptAnswer: 'granted',
  unlock: 'unlocked',
  isKeystoreAvailable: true,
  batteryPercent: 80,
  isScreenReaderEnabled: false,
  isBatteryRestricted: false,
  lifecycle: 'active',
  isAppClosed: false,
  timeOffsetMs: 0,
  clockErrorMs: 0,
  boot: { count: 1, startedAtMs: 0 },
  platform: 'android',
  languageTag: 'en-IN',
  textScale: 1,
  trackerPlan: { recording: null, geofences: [] },
  notifications: [],
  scheduledNotifications: [],
  undeliveredPress: null,
  openedSettings: null,
};

export function hasLocationPermission({ permissions }: PhoneState): boolean {
  return (
    permissions.location === 'granted' || permissions.location === 'approximate'
  );
}
