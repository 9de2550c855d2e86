import { insertPendingChanges } from '../../core/writes/log-queries';
import type { Context } from '../../core/context';
import { runTransaction } from '../../core/db/transaction';
import {
  pushAnnouncement,
  type AnnouncementDelivery,
} from '../../core/push/push';
import { listDeliveryChanges, planDelivery } from './audience';
import { markDueAnnouncementsPublished } from './queries';

const POLL_INTERVAL_MS = 1000;

async function publishDueAnnouncements(context: Context): Promise<void> {
  const now = new Date(context.clock.now());
  const deliveries = await runTransaction(context.db, async db => {
    const dueDeliveries: AnnouncementDelivery[] = [];
    for (const announcement of await markDueAnnouncementsPublished(db, now)) {
      const delivery = await planDelivery(db, announcement);
      const changes = listDeliveryChanges(delivery);
      await insertPendingChanges(db, delivery.companyId, changes, now);
      dueDeliveries.push(delivery);
    }
    return dueDeliveries;
  });
  deliveries.forEach(delivery => pushAnnouncement(context, delivery));
}

/** Publishes scheduled announcements at their time. Returns the function that stops it. */
export function startAnnouncementSchedule(context: Context): () => void {
  let isRunning = false;
  const timer = setInterval(() => {
    if (isRunning) {
      return;
    }
    isRunning = true;
    context.backgroundTasks.runTask('publish announcements', () =>
      publishDueAnnouncements(context).finally(() => {
        isRunning = false;
      }),
    );
  }, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}
