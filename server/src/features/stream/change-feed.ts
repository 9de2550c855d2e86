import { REVOCATION_ENTITY } from '../../core/writes/log-queries';
import {
  getLatestCursor,
  listFeedItems,
  sequencePendingChanges,
} from '../changes/queries';
import type { Context } from '../../core/context';
import type { Subscriptions } from './subscriptions';

/** The longest that a change from another process waits for delivery. */
const POLL_INTERVAL_MS = 250;
const READ_BATCH_SIZE = 1000;

export interface ChangeFeed {
  /** The position of the last change that was delivered. */
  getCursor(): string;
  stop(): Promise<void>;
}

/** Follows the change log in PostgreSQL and delivers it to `subscriptions`. */
export async function startChangeFeed(
  { db, logger, writeEvents }: Context,
  subscriptions: Subscriptions,
): Promise<ChangeFeed> {
  let cursor = await getLatestCursor(db);
  let runningPoll: Promise<void> | undefined;
  let isPollRequested = false;

  async function skipNewChanges(): Promise<void> {
    const latestCursor = await getLatestCursor(db);
    // A socket that subscribed during the query is owed these changes.
    if (subscriptions.isEmpty) {
      cursor = latestCursor;
    }
  }

  async function deliverNewChanges(): Promise<void> {
    const items = await listFeedItems(db, {
      after: cursor,
      limit: READ_BATCH_SIZE,
    });
    for (const { company_id, ...item } of items) {
      if (item.entity === REVOCATION_ENTITY) {
        subscriptions.revokeCredential(item.id);
      } else {
        subscriptions.deliverChange(company_id, item);
      }
      cursor = item.cursor;
    }
    isPollRequested ||= items.length === READ_BATCH_SIZE;
  }

  async function pollWhileRequested(): Promise<void> {
    while (isPollRequested) {
      isPollRequested = false;
      await sequencePendingChanges(db);
      await (subscriptions.isEmpty ? skipNewChanges() : deliverNewChanges());
    }
  }

  function requestPoll(): void {
    isPollRequested = true;
    runningPoll ??= pollWhileRequested()
      .catch(error => logger.warn({ err: error }, 'change feed poll failed'))
      .finally(() => {
        runningPoll = undefined;
      });
  }

  const timer = setInterval(requestPoll, POLL_INTERVAL_MS);
  writeEvents.on('commit', requestPoll);

  return {
    getCursor: () => cursor,
    async stop() {
      clearInterval(timer);
      writeEvents.off('commit', requestPoll);
      await runningPoll;
    },
  };
}
