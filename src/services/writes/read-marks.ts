import { announcementEndpoints } from '@muster/domain/announcements/endpoints';
import { hasValues } from '@muster/domain/api/changed-values';
import { notificationEndpoints } from '@muster/domain/notifications/endpoints';
import { scheduleEndpoints } from '@muster/domain/schedule/endpoints';
import { taskEndpoints } from '@muster/domain/tasks/endpoints';
import { ticketEndpoints } from '@muster/domain/tickets/endpoints';
import { z } from 'zod';
import { createDrainLoop } from '../events/drain-loop';
import { combineSubscriptions } from '../events/subscriptions';
import { hasStatus } from '../http/api-error';
import { createSessionValue } from '../storage/session-value';
import type { BaseServices } from '../types';
import { updateCachedRecord } from './cache-reply';
import { getRecordAddress, sendWrite } from './send-write';

const ENDPOINTS = {
  announcement: announcementEndpoints.markRead,
  notification: notificationEndpoints.markRead,
  single_notification: notificationEndpoints.markSelectedRead,
  plan_change: scheduleEndpoints.markChangesSeen,
  task: taskEndpoints.markRead,
  ticket: ticketEndpoints.markRead,
};

/** Each kind of record states that it is read by one of these. */
const READ_FIELDS = { read: true, unread: false, unread_count: 0 };

const readMarkSchema = z.object({
  entity: z.enum(Object.keys(ENDPOINTS) as (keyof typeof ENDPOINTS)[]),
  id: z.string(),
  // These keep a thread's mark from covering what the admin adds while it waits.
  last_read_id: z.string().optional(),
  version: z.number().optional(),
});

export type ReadMark = z.infer<typeof readMarkSchema>;

/** Keeps each read mark on the phone until the server has it. */
export function createReadMarks(services: BaseServices) {
  const stored = createSessionValue(
    services,
    'read-marks',
    z.array(readMarkSchema),
  );
  const listMarks = () => stored.read() ?? [];
  const listOtherMarks = (mark: ReadMark) =>
    listMarks().filter(other => !hasValues(other, mark));

  async function sendMark(mark: ReadMark): Promise<void> {
    const { entity, id, ...query } = mark;
    const endpoint = ENDPOINTS[entity];
    const body = 'body' in endpoint ? { ids: [id] } : undefined;
    await sendWrite(services, endpoint, { params: { id }, query, body }).catch(
      error => hasStatus(error, 403, 404) || Promise.reject(error),
    );
    stored.write(listOtherMarks(mark));
  }

  const loop = createDrainLoop(
    services.device,
    () => listMarks().length > 0,
    () => Promise.all(listMarks().map(sendMark)),
  );

  return {
    addMark(mark: ReadMark): void {
      const endpoint = ENDPOINTS[mark.entity];
      const address = getRecordAddress(endpoint, { params: mark });
      updateCachedRecord(services.queries.client, address, READ_FIELDS);
      stored.write([...listOtherMarks(mark), mark]);
      void loop.flush();
    },
    start: () => combineSubscriptions([stored.start(), loop.start()]),
  };
}

export type ReadMarks = ReturnType<typeof createReadMarks>;
