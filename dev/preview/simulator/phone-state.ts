import type { LifecycleState } from '../../../src/device/app-lifecycle';
import type { LocalNotification } from '../../../src/device/notifications';
import type {
  PermissionName,
  PermissionStatus,
} from '../../../src/device/permissions';
import type { PositionFix } from '../../../src/device/position';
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
  /** The phone's clock minus the computer's. */
  clockOffsetMs: number;
  /** Read when the app starts. */
  languageTag: string;
  /** Read when the app starts. */
  textScale: number;
  trackerPlan: TrackerPlan;
  /** Displayed notifications, newest first. */
  notifications: LocalNotification[];
  scheduledNotifications: (LocalNotification & { triggerAt: number })[];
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
  },
  promptAnswer: 'granted',
  unlock: 'unlocked',
  isKeystoreAvailable: true,
  batteryPercent: 80,
  isScreenReaderEnabled: false,
  isBatteryRestricted: false,
  lifecycle: 'active',
  clockOffsetMs: 0,
  languageTag: 'en-IN',
  textScale: 1,
  trackerPlan: { recording: null, geofence: null },
  notifications: [],
  scheduledNotifications: [],
  openedSettings: null,
};

export function hasLocationPermission({ permissions }: PhoneState): boolean {
  return (
    permissions.location === 'granted' || permissions.location === 'approximate'
  );
}
