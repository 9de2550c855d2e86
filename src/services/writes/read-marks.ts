import { announcementEndpoints } from '@muster/domain/announcements/endpoints';
import { notificationEndpoints } from '@muster/domain/notifications/endpoints';
import { scheduleEndpoints } from '@muster/domain/schedule/endpoints';
import { z } from 'zod';
import { mergeRecords } from '../../utils/merge-records';
import { createDrainLoop } from '../events/drain-loop';
import {
  combineSubscriptions,
  onForegroundOrReconnect,
} from '../events/subscriptions';
import { hasStatus } from '../http/api-error';
import {
  createSessionValue,
  type SessionStorage,
} from '../storage/session-value';
import { updateCachedRecord } from './cache-reply';
import { getRecordAddress, sendWrite, type WriteServices } from './send-write';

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
export function createReadMarks(services: WriteServices & SessionStorage) {
  const stored = createSessionValue(
    services,
    'read-marks',
    z.array(readMarkSchema),
  );
  const abortController = new AbortController();
  const listMarks = () => stored.read() ?? [];

  async function sendMark({ entity, id }: ReadMark): Promise<void> {
    await sendWrite(services, ENDPOINTS[entity], { params: { id } }).catch(
      error => hasStatus(error, 404) || Promise.reject(error),
    );
    stored.write(listMarks().filter(mark => mark.id !== id));
  }

  const sendMarks = createDrainLoop(
    () => listMarks().length > 0,
    () => Promise.all(listMarks().map(sendMark)),
    abortController.signal,
  );

  return {
    addMark(mark: ReadMark): void {
      const address = getRecordAddress(ENDPOINTS[mark.entity], {
        params: mark,
      });
      updateCachedRecord(services.queries.client, address, { read: true });
      stored.write(mergeRecords(listMarks(), [mark]));
      void sendMarks();
    },
    start() {
      void sendMarks();
      return combineSubscriptions([
        stored.start(),
        onForegroundOrReconnect(services.device, sendMarks),
        () => abortController.abort(),
      ]);
    },
  };
}

export type ReadMarks = ReturnType<typeof createReadMarks>;
