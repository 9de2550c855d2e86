import type { DeviceToken } from '@muster/domain/notifications/schemas';
import sql from 'sql-template-tag';
import type { Context } from '../context';
import { queryRows, type Database } from '../db/query';

const CONCURRENT_PUSH_COUNT = 50;

function listCompanyDeviceTokens(db: Database, companyId: string) {
  return queryRows<DeviceToken>(
    db,
    sql`
      SELECT token, platform
      FROM device_tokens
      JOIN employees ON employees.id = device_tokens.employee_id
      WHERE company_id = ${companyId} AND active`,
  );
}

/** Best effort: the stream and `GET /announcements` deliver the same record. */
export function pushAnnouncement(
  { db, pushSender, backgroundTasks, logger }: Context,
  companyId: string,
  id: string,
): void {
  if (!pushSender) {
    return;
  }
  const pushToDevice = (device: DeviceToken) =>
    pushSender
      .sendPush(device, { type: 'announcement', id })
      .catch(error => logger.warn({ err: error }, 'push refused'));

  backgroundTasks.runTask('push announcement', async () => {
    const remainingDevices = await listCompanyDeviceTokens(db, companyId);
    while (remainingDevices.length > 0) {
      const batch = remainingDevices.splice(0, CONCURRENT_PUSH_COUNT);
      await Promise.all(batch.map(pushToDevice));
    }
  });
}
