import type { Unsubscribe } from './types';

export interface Network {
  /** True unless the phone is known to be offline. */
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
