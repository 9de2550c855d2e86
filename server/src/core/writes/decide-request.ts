import type { ReviewerNotes } from '@muster/domain/api/reviewer-notes';
import type { Entity } from '@muster/domain/changes/schemas';
import { notificationSchema } from '@muster/domain/notifications/schemas';
import sql, { type Sql } from 'sql-template-tag';
import type { Actor } from '../auth/actors';
import type { Context } from '../context';
import type { Database } from '../db/query';
import { assertTransition } from '../errors';
import { lockEmployeeRecords, type LockOptions } from './locks';
import { runWrite, type Write } from './run-write';

interface StoredRequest extends ReviewerNotes {
  id: string;
  employee_id: string;
  status: string;
}

export interface Decision<Status extends string = string> {
  status: Status;
  reviewer_note?: string | null;
}

/** What `decideRequest` needs to know of one kind of request. */
export interface RequestKind<
  Request extends StoredRequest,
  Input extends Decision = Decision<Request['status']>,
> extends LockOptions {
  entity: Entity;
  /** `saveDecision` then tells the employee, about the record that the request is part of. */
  hasOwnNotifications?: boolean;
  transitions: Record<Request['status'], readonly Request['status'][]>;
  /** A decision that the request already has then succeeds, and changes nothing. */
  allowsRepeat?: boolean;
  /** Throws a 404 for a request that `actor` may not see. */
  getRequest(db: Database, actor: Actor, id: string): Promise<Request>;
  /** Checks the kind's own rules, and stores `assignDecision(decision)`. */
  saveDecision(
    write: Write,
    request: Request,
    decision: Input & ReviewerNotes,
  ): Promise<unknown>;
}

/**
 * An omitted note keeps the current one, except to or from a rejection, where
 * it would read as the reason for the opposite decision.
 */
function resolveNotes(
  { status, reviewer_note: currentNote, earlier_notes }: StoredRequest,
  decision: Decision,
): ReviewerNotes {
  const keepsNote =
    decision.reviewer_note === undefined &&
    ![status, decision.status].includes('rejected');
  const reviewer_note = keepsNote
    ? currentNote
    : decision.reviewer_note || null;
  return currentNote && currentNote !== reviewer_note
    ? { reviewer_note, earlier_notes: [...earlier_notes, currentNote] }
    : { reviewer_note, earlier_notes };
}

/** The part of an UPDATE's SET clause that all kinds of request share. */
export function assignDecision(decision: Decision & ReviewerNotes): Sql {
  return sql`
    status = ${decision.status},
    reviewer_note = ${decision.reviewer_note},
    earlier_notes = ${decision.earlier_notes}`;
}

/** Applies an admin's decision, or an employee's withdrawal. */
export function decideRequest<
  Request extends StoredRequest,
  Input extends Decision<Request['status']>,
>(
  context: Context,
  actor: Actor,
  kind: RequestKind<Request, Input>,
  id: string,
  decision: NoInfer<Input>,
): Promise<Request> {
  return runWrite(context, actor, async write => {
    const getRequest = () => kind.getRequest(write.db, actor, id);
    const { employee_id: employeeId } = await getRequest();
    await lockEmployeeRecords(write, employeeId, kind);
    // Read again under the lock: a concurrent decision may have committed.
    const request = await getRequest();
    if (kind.allowsRepeat && request.status === decision.status) {
      return request;
    }
    assertTransition(kind.transitions, request.status, decision.status);
    await kind.saveDecision(write, request, {
      ...decision,
      ...resolveNotes(request, decision),
    });

    write.recordChange(kind.entity, request, 'update', decision);
    if (actor.kind === 'admin' && !kind.hasOwnNotifications) {
      const entity = notificationSchema.shape.entity.parse(kind.entity);
      const event = notificationSchema.shape.event.parse(decision.status);
      write.notifyEmployee(entity, request, event);
    }
    return getRequest();
  });
}
