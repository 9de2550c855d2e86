import type { AdminListQuery, Page } from '@muster/domain/api/pagination';
import type { InboxItem } from '@muster/domain/inbox/admin-endpoints';
import type { AdminActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';

type RecordSummary = Omit<InboxItem, 'kind'>;

/** How the inbox lists one kind of record. */
export interface InboxSource<Status extends string = string> {
  name: InboxItem['kind'];
  /** The tables in which an id prefix is looked up. */
  tables: string[];
  statuses: readonly Status[];
  /** The statuses in which the next step is an admin's. */
  waitingStatuses: Status[];
  listPage(
    context: Context,
    actor: AdminActor,
    query: AdminListQuery & { status?: Status },
  ): Promise<Page<RecordSummary>>;
}

export function buildSummary(
  record: Pick<RecordSummary, 'id' | 'employee_id' | 'status'>,
  receivedAt: string | null,
  summary: string,
): RecordSummary {
  const { id, employee_id, status } = record;
  return { id, employee_id, status, received_at: receivedAt, summary };
}
