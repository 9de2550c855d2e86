import type { Page } from '@muster/domain/api/pagination';
import type {
  InboxItem,
  InboxQuery,
} from '@muster/domain/inbox/admin-endpoints';
import type { AdminActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import type { InboxSource } from './source';
import { advanceSource } from './sources/advance';
import { claimSource } from './sources/claim';
import { leaveSource } from './sources/leave';
import { cancellationSource } from './sources/leave-cancellation';
import { profileSource } from './sources/profile';
import { createPunchSource } from './sources/punch';
import { regularizationSource } from './sources/regularization';
import { taskSource } from './sources/task';
import { ticketSource } from './sources/ticket';

const SOURCES: InboxSource[] = [
  profileSource,
  leaveSource,
  cancellationSource,
  regularizationSource,
  claimSource,
  advanceSource,
  ticketSource,
  taskSource,
  createPunchSource({ isGrouped: true }),
];

const GROUPS = SOURCES.flatMap(source =>
  source.waitingStatuses.map(status => ({ source, status })),
);

/** A cursor is an index of `GROUPS`, a dot, and that group's own cursor. */
export async function listInbox(
  context: Context,
  actor: AdminActor,
  { kind, cursor = '0.', ...query }: InboxQuery,
): Promise<Page<InboxItem>> {
  const [firstIndex, firstCursor] = cursor.split('.');
  const items: InboxItem[] = [];
  for (const [index, { source, status }] of GROUPS.entries()) {
    if (index < Number(firstIndex) || (kind && kind !== source.name)) {
      continue;
    }
    if (items.length === query.limit) {
      return { items, next_cursor: `${index}.` };
    }
    const page = await source.listPage(context, actor, {
      ...query,
      status,
      cursor: index === Number(firstIndex) ? firstCursor : undefined,
      limit: query.limit - items.length,
    });
    items.push(...page.items.map(item => ({ kind: source.name, ...item })));
    if (page.next_cursor) {
      return { items, next_cursor: `${index}.${page.next_cursor}` };
    }
  }
  return { items, next_cursor: null };
}
