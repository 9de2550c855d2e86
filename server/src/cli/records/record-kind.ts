import type { Message } from '@muster/domain/messages/schemas';
import type { InboxSource } from '../../features/inbox/source';
import type { Fields } from '../format';
import type { CompanySession } from '../runtime';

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
  /** For a claim only. */
  approved_amount?: string;
}

/** How `show` and the decisions treat one kind of record. */
export interface RecordKind<
  Status extends string = string,
> extends InboxSource<Status> {
  /** The statuses that `saveDecision` can set. */
  decisionStatuses?: Status[];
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
