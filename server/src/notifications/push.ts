import type { Context } from '../context';
import { listDeviceTokens, type NewNotification } from './queries';

/** Best effort: the stream and `GET /notifications` deliver the same records. */
export function pushNotifications(
  { db, pushSender, backgroundTasks, logger }: Context,
  notifications: NewNotification[],
): void {
  if (!pushSender) {
    return;
  }
  backgroundTasks.runTask('push notifications', async () => {
    for (const { employeeId, id, entity, recordId, event } of notifications) {
      const data = {
        type: 'notification',
        id,
        entity,
        record_id: recordId,
        event,
      };
      for (const device of await listDeviceTokens(db, employeeId)) {
        await pushSender
          .sendPush(device, data)
          .catch(error => logger.warn({ err: error }, 'push refused'));
      }
    }
  });
}
