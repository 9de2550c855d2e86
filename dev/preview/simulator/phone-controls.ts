import type {
  PermissionName,
  PermissionStatus,
} from '../../../src/device/permissions';
import type { PositionFix } from '../../../src/device/position';
import type { LocalPush } from '../../push/local-push';
import type { PhoneStore } from './phone-store';

/** Drives every stand-in. The panel and the browser tests both use it. */
export interface PhoneControls
  extends
    PhoneStore,
    Pick<LocalPush, 'sendPush' | 'sendTestMessage' | 'sendSiteArrival'> {
  setPermission(name: PermissionName, status: PermissionStatus): void;
  setPosition(patch: Partial<PositionFix>): void;
  /**
   * Sets the true time; `state.clockErrorMs` makes the phone's clock wrong.
   * Resolves once the app has handled the tracker events that became due.
   */
  setClock(epochMs: number): Promise<void>;
  /** Moves into a monitored geofence, by default the first; resolves false without one. */
  enterGeofence(geofenceId?: string): Promise<boolean>;
  pressNotification(id: string): void;
  /** Returns to the app from the system settings that it opened. */
  closeSettings(): void;
  /** Starts a closed app without a screen, and ends it when the task has. */
  runPeriodicTask(): Promise<void>;
  /** Starts the app's process again, unless `state.isAppClosed`. */
  restartApp(): void;
  /** Restarts the since-boot clock and the app, and clears displayed notifications. */
  rebootPhone(): void;
}

/** Dispatched on the parent window once `window.phoneControls` is set. */
export const CONTROLS_READY_EVENT = 'phonecontrolsready';

declare global {
  interface Window {
    phoneControls: PhoneControls;
  }
}
