import { announcementEndpoints } from '@muster/domain/announcements/endpoints';
import { notificationEndpoints } from '@muster/domain/notifications/endpoints';
import { scheduleEndpoints } from '@muster/domain/schedule/endpoints';
import { z } from 'zod';
import { mergeRecords } from '../../utils/merge-records';
import { createDrainLoop } from '../events/drain-loop';
import { combineSubscriptions } from '../events/subscriptions';
import { hasStatus } from '../http/api-error';
import { createSessionValue } from '../storage/session-value';
import type { BaseServices } from '../types';
import { updateCachedRecord } from './cache-reply';
import { getRecordAddress, sendWrite } from './send-write';

// A task's or ticket's mark cannot wait: it would cover replies that came later.
const ENDPOINTS = {
  announcement: announcementEndpoints.markRead,
  notification: notificationEndpoints.markRead,
  plan_change: scheduleEndpoints.markChangesSeen,
};

const readMarkSchema = z.object({
  entity: z.enum(['announcement', 'notification', 'plan_change']),
  id: z.string(),
});

type ReadMark = z.infer<typeof readMarkSchema>;

/** Keeps each read mark on the phone until the server has it. */
export function createReadMarks(services: BaseServices) {
  const stored = createSessionValue(
    services,
    'read-marks',
    z.array(readMarkSchema),
  );
  const listMarks = () => stored.read() ?? [];

  async function sendMark({ entity, id }: ReadMark): Promise<void> {
    await sendWrite(services, ENDPOINTS[entity], { params: { id } }).catch(
      error => hasStatus(error, 403, 404) || Promise.reject(error),
    );
    stored.write(listMarks().filter(mark => mark.id !== id));
  }

  const loop = createDrainLoop(
    services.device,
    () => listMarks().length > 0,
    () => Promise.all(listMarks().map(sendMark)),
  );

  return {
    addMark(mark: ReadMark): void {
      const address = getRecordAddress(ENDPOINTS[mark.entity], {
        params: mark,
      });
      updateCachedRecord(services.queries.client, address, { read: true });
      stored.write(mergeRecords(listMarks(), [mark]));
      void loop.flush();
    },
    start: () => combineSubscriptions([stored.start(), loop.start()]),
  };
}

export type ReadMarks = ReturnType<typeof createReadMarks>;
