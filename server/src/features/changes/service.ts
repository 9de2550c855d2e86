import type { Page } from '@muster/domain/api/pagination';
import type { ChangeListQuery } from '@muster/domain/changes/admin-endpoints';
import type { Change } from '@muster/domain/changes/schemas';
import type { Actor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { listVisibleChanges, sequencePendingChanges } from './queries';

/** Includes every change that was committed before the call. */
export async function listChanges(
  { db }: Context,
  actor: Actor,
  { since, cursor, limit, ...filters }: ChangeListQuery,
): Promise<Page<Change>> {
  await sequencePendingChanges(db);
  const changes = await listVisibleChanges(db, actor, {
    ...filters,
    after: cursor ?? since ?? '0',
    limit: limit + 1,
  });
  const items = changes.slice(0, limit);
  const lastItem = items.at(-1);
  return {
    items,
    next_cursor: lastItem && changes.length > limit ? lastItem.cursor : null,
  };
}
