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
  /** Resolves once the app has handled the tracker events that became due. */
  setClock(epochMs: number): Promise<void>;
  /** Moves into the monitored geofence; resolves false when there is none. */
  enterGeofence(): Promise<boolean>;
  pressNotification(id: string): void;
  /** Returns to the app from the system settings that it opened. */
  closeSettings(): void;
  restartApp(): void;
}

/** Dispatched on the parent window once `window.phoneControls` is set. */
export const CONTROLS_READY_EVENT = 'phonecontrolsready';

declare global {
  interface Window {
    phoneControls: PhoneControls;
  }
}
