import type { NotificationData } from './notifications';
import type { Unsubscribe } from './types';

export interface PushMessage {
  data: NotificationData;
}

/** No vendor is bundled; an entry point may hand in an implementation. */
export interface PushService {
  /** Resolves with the device token, and rejects when the vendor refuses. */
  registerDevice(): Promise<string>;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
  unregister(): Promise<void>;
}
