import type { NotificationData } from '../../src/device/notifications';
import type { PushMessage, PushService } from '../../src/device/push-service';

export interface LocalPush extends PushService {
  /** Delivers `data` as a vendor would: only while the device is registered. */
  sendPush(data: NotificationData): void;
  sendTestMessage(): void;
  sendSiteArrival(): void;
}

/** A `PushService` whose messages come from this process instead of a vendor. */
export function createLocalPush(): LocalPush {
  const handlers = new Set<(message: PushMessage) => void>();
  let isRegistered = false;
  let testMessageCount = 0;

  function sendPush(data: NotificationData) {
    if (isRegistered) {
      handlers.forEach(handler => handler({ data }));
    }
  }

  return {
    async registerDevice() {
      isRegistered = true;
      return 'local-push-token';
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async unregister() {
      isRegistered = false;
    },
    sendPush,
    sendTestMessage() {
      testMessageCount += 1;
      sendPush({
        type: 'message',
        title: `Test message ${testMessageCount}`,
        body: 'Sent by the local push service.',
      });
    },
    sendSiteArrival: () => sendPush({ type: 'site_arrival' }),
  };
}
