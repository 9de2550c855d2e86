import { setTimeout as delay } from 'node:timers/promises';
import type { Context } from './context';

/** A few times the length of a batch, so that a job still ends on a busy server. */
const MAX_PAUSE_MS = 30;

function hasWaitingRequests({ db, punchDb }: Context): boolean {
  return db.waitingCount > 0 || punchDb.idleCount < punchDb.totalCount;
}

/** A long job calls this between its batches, each of which blocks the event loop. */
export async function yieldToRequests(context: Context): Promise<void> {
  const deadline = performance.now() + MAX_PAUSE_MS;
  while (hasWaitingRequests(context) && performance.now() < deadline) {
    await delay(1);
  }
}
