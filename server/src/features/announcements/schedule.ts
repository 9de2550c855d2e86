import { insertPendingChanges } from '../../core/writes/log-queries';
import type { Context } from '../../core/context';
import { runTransaction } from '../../core/db/transaction';
import { pushAnnouncement } from '../../core/push/push';
import { markDueAnnouncementsPublished } from './queries';

const POLL_INTERVAL_MS = 1000;

async function publishDueAnnouncements(context: Context): Promise<void> {
  const now = new Date(context.clock.now());
  const announcements = await runTransaction(context.db, async db => {
    const published = await markDueAnnouncementsPublished(db, now);
    for (const { id, company_id } of published) {
      await insertPendingChanges(
        db,
        company_id,
        [{ entity: 'announcement', id, employeeId: null }],
        now,
      );
    }
    return published;
  });
  for (const { id, company_id } of announcements) {
    pushAnnouncement(context, company_id, id);
  }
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
