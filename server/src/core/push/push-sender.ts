import type { DeviceToken } from '@muster/domain/notifications/schemas';

/** No vendor is bundled; an entry point may hand in an implementation. */
export interface PushSender {
  /** `data` reaches the app as `PushMessage.data`. */
  sendPush(device: DeviceToken, data: Record<string, string>): Promise<void>;
}
