import type { AdminListQuery, Page } from '@muster/domain/api/pagination';
import type { Message } from '@muster/domain/messages/schemas';
import type { Fields } from '../format';
import type { CompanySession } from '../runtime';

export interface RecordSummary {
  id: string;
  employee_id: string;
  status: string;
  /** Null where the time of submission is not stored. */
  received_at: string | null;
  summary: string;
}

interface RecordDetail {
  /** The record as the admin API returns it. */
  record: object;
  fields: Fields;
  /** The whole thread, oldest first. */
  messages?: Message[];
  mediaPaths?: string[];
}

export interface Decision {
  status: string;
  reviewer_note?: string;
}

/** How the inbox, `list`, `show` and the decisions treat one kind of record. */
export interface RecordKind<Status extends string = string> {
  name: string;
  /** The tables in which an id prefix is looked up. */
  tables: string[];
  statuses: readonly Status[];
  /** The statuses in which the next step is an admin's. */
  waitingStatuses: Status[];
  /** The statuses that `saveDecision` can set. */
  decisionStatuses?: Status[];
  listPage(
    session: CompanySession,
    query: AdminListQuery & { status?: Status },
  ): Promise<Page<RecordSummary>>;
  getDetail(session: CompanySession, id: string): Promise<RecordDetail>;
  saveDecision?(
    session: CompanySession,
    id: string,
    decision: Decision,
  ): Promise<object>;
  saveReply?(
    session: CompanySession,
    id: string,
    body: string,
  ): Promise<Message>;
}

export function summarizePage<Item>(
  page: Page<Item>,
  summarizeItem: (item: Item) => RecordSummary,
): Page<RecordSummary> {
  return { ...page, items: page.items.map(summarizeItem) };
}

export function buildSummary(
  {
    id,
    employee_id,
    status,
  }: Pick<RecordSummary, 'id' | 'employee_id' | 'status'>,
  receivedAt: string | null,
  summary: string,
): RecordSummary {
  return { id, employee_id, status, received_at: receivedAt, summary };
}
