import type { ChangeListQuery } from '@muster/domain/changes/admin-endpoints';
import type { ChangePage } from '@muster/domain/changes/endpoints';
import type { Actor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import type { Database } from '../../core/db/query';
import { getCursorRange, sequencePendingChanges } from './queries';
import { listVisibleChanges } from './list-queries';

/** Call it after the changes are read, so that it sees any pruning that they did. */
async function findResyncCursor(
  db: Database,
  after: number,
): Promise<string | undefined> {
  const { oldest, latest } = await getCursorRange(db);
  const canContinue = after === 0 || (after >= oldest && after <= latest);
  return canContinue ? undefined : String(latest);
}

/** Includes every change that was committed before the call. */
export async function listChanges(
  { db }: Context,
  actor: Actor,
  { since, cursor, limit, ...filters }: ChangeListQuery,
): Promise<ChangePage> {
  const after = cursor ?? since ?? '0';
  await sequencePendingChanges(db);
  const changes = await listVisibleChanges(db, actor, {
    ...filters,
    after,
    limit: limit + 1,
  });
  const items = changes.slice(0, limit);
  const lastItem = items.at(-1);
  return {
    items,
    next_cursor: lastItem && changes.length > limit ? lastItem.cursor : null,
    resync_cursor: await findResyncCursor(db, Number(after)),
  };
}
