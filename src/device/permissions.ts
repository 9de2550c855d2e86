/** `exactAlarms` is Android's, and has no prompt: requesting it opens its setting. */
export type PermissionName =
  | 'camera'
  | 'location'
  | 'backgroundLocation'
  | 'notifications'
  | 'exactAlarms';

/**
 * `denied` can be requested again; `blocked` changes only in the system
 * settings. `approximate` is a location grant without precise accuracy.
 */
export type PermissionStatus = 'granted' | 'approximate' | 'denied' | 'blocked';

export interface Permissions {
  /** Android reports a blocked permission as `denied` until it is requested. */
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
