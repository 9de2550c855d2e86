import pLimit from 'p-limit';
import type { Context } from '../../core/context';
import { REVOCATION_ENTITY } from '../../core/writes/log-queries';
import {
  clearDatabaseIdentity,
  getCursorRange,
  sequencePendingChanges,
} from '../changes/queries';
import { listFeedItems, type FeedItem } from '../changes/list-queries';
import type { Subscriptions } from './subscriptions';

/** The longest that a change from another process waits for delivery. */
const POLL_INTERVAL_MS = 250;
const READ_BATCH_SIZE = 200;

export interface ChangeFeed {
  /** The position of the last change that was delivered. */
  getCursor(): string;
  /** Runs `action` while no change is partly delivered. */
  runBetweenDeliveries<Result>(action: () => Result): Promise<Result>;
  stop(): Promise<void>;
}

/** Follows the change log in PostgreSQL and delivers it to `subscriptions`. */
export async function startChangeFeed(
  { db, logger, writeEvents }: Context,
  subscriptions: Subscriptions,
): Promise<ChangeFeed> {
  const runExclusively = pLimit(1);
  let cursor = (await getCursorRange(db)).latest;
  let runningPoll: Promise<void> | undefined;
  let isPollRequested = false;

  async function deliverItems(items: FeedItem[]): Promise<void> {
    for (const { company_id, ...item } of items) {
      if (item.entity === REVOCATION_ENTITY) {
        subscriptions.revokeCredential(item.id);
      } else {
        await subscriptions.deliverChange(company_id, item);
      }
      cursor = Number(item.cursor);
    }
  }

  async function pollChanges(): Promise<void> {
    await sequencePendingChanges(db);
    const { oldest, latest } = await getCursorRange(db);
    if (cursor > latest) {
      // The tables' contents were restored in place.
      await clearDatabaseIdentity(db);
      cursor = latest;
      isPollRequested = true;
    } else if (cursor < oldest) {
      logger.info({ cursor, latest }, 'change feed resynchronised');
      cursor = latest;
      subscriptions.closeAllSockets();
    } else if (subscriptions.isEmpty) {
      cursor = latest;
    } else if (cursor < latest) {
      const items = await listFeedItems(db, {
        after: cursor,
        until: latest,
        limit: READ_BATCH_SIZE,
      });
      await runExclusively(deliverItems, items);
      isPollRequested ||= items.length === READ_BATCH_SIZE;
    }
  }

  async function pollWhileRequested(): Promise<void> {
    while (isPollRequested) {
      isPollRequested = false;
      await pollChanges();
    }
  }

  function requestPoll(): Promise<void> {
    isPollRequested = true;
    runningPoll ??= pollWhileRequested()
      .catch(error => logger.warn({ err: error }, 'change feed poll failed'))
      .finally(() => {
        runningPoll = undefined;
      });
    return runningPoll;
  }

  await requestPoll();
  const timer = setInterval(requestPoll, POLL_INTERVAL_MS);
  writeEvents.on('commit', requestPoll);

  return {
    getCursor: () => String(cursor),
    runBetweenDeliveries: runExclusively,
    async stop() {
      clearInterval(timer);
      writeEvents.off('commit', requestPoll);
      await runningPoll;
    },
  };
}
