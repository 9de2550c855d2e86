export type UnlockResult = 'unlocked' | 'cancelled' | 'failed';

/** The phone's own lock: biometrics or the device passcode. */
export interface Unlock {
  isAvailable(): Promise<boolean>;
  requestUnlock(labels: {
    title: string;
    cancel: string;
  }): Promise<UnlockResult>;
}
