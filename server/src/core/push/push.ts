import type { DeviceToken } from '@muster/domain/notifications/schemas';
import pLimit from 'p-limit';
import type { Context } from '../context';
import { type NewNotification } from '../writes/log-queries';
import { listAudienceDevices, listDeviceTokens } from './queries';

const CONCURRENT_PUSH_COUNT = 50;

interface Push {
  device: DeviceToken;
  data: Record<string, string>;
}

/** Best effort: the stream and the lists deliver the same records. */
function pushInBackground(
  { pushSender, backgroundTasks, logger }: Context,
  listPushes: () => Promise<Push[]>,
): void {
  if (!pushSender) {
    return;
  }
  const runLimited = pLimit(CONCURRENT_PUSH_COUNT);
  const sendPush = ({ device, data }: Push) =>
    runLimited(() => pushSender.sendPush(device, data)).catch(error =>
      logger.warn({ err: error }, 'push refused'),
    );
  backgroundTasks.runTask('push', async () => {
    const pushes = await listPushes();
    await Promise.all(pushes.map(sendPush));
  });
}

export function pushNotifications(
  context: Context,
  notifications: NewNotification[],
): void {
  if (notifications.length === 0) {
    return;
  }
  pushInBackground(context, async () => {
    const pushes: Push[] = [];
    for (const { employeeId, id, entity, recordId, event } of notifications) {
      const data = {
        type: 'notification',
        id,
        entity,
        record_id: recordId,
        event,
      };
      const devices = await listDeviceTokens(context.db, employeeId);
      pushes.push(...devices.map(device => ({ device, data })));
    }
    return pushes;
  });
}

export interface AnnouncementDelivery {
  id: string;
  companyId: string;
  /** Undefined for the whole company. */
  employeeIds?: string[];
}

export function pushAnnouncement(
  context: Context,
  { id, employeeIds }: AnnouncementDelivery,
): void {
  pushInBackground(context, async () => {
    const devices = await listAudienceDevices(context.db, id, employeeIds);
    return devices.map(device => ({
      device,
      data: { type: 'announcement', id },
    }));
  });
}
