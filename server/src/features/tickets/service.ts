import { randomUUID } from 'node:crypto';
import { findCategory } from '@muster/domain/company/categories';
import { countLaterReplies } from '@muster/domain/messages/later-replies';
import type {
  NewTicket,
  Ticket,
  TicketDecision,
  TicketDetail,
} from '@muster/domain/tickets/schemas';
import { isTicketReadOnly } from '@muster/domain/tickets/status';
import type { Actor, AdminActor, EmployeeActor } from '../../core/auth/actors';
import { getCompany } from '../company/queries';
import type { Context } from '../../core/context';
import type { Database } from '../../core/db/query';
import {
  createConflictError,
  createRuleError,
  requireRecord,
} from '../../core/errors';
import { createRecordOnce } from '../../core/writes/create-once';
import { runWrite, type Write } from '../../core/writes/run-write';
import { messageTable } from './message-queries';
import { findTicket, insertTicket, lockTicket, saveTicket } from './queries';

/** Locks the ticket. Throws a 409 when it is closed. */
export async function requireWritableTicket({ db, actor }: Write, id: string) {
  const ticket = requireRecord(await lockTicket(db, actor, id), 'ticket');
  if (isTicketReadOnly(ticket.status)) {
    throw createConflictError({
      code: 'ticket_closed',
      message: 'A closed ticket is read-only.',
    });
  }
  return ticket;
}

async function requireCategory({ db, actor }: Write, name: string) {
  const company = await getCompany(db, actor.companyId);
  const category = findCategory(company.ticket_categories, name);
  if (!category) {
    throw createRuleError({
      code: 'unknown_ticket_category',
      message: `category must be one of: ${company.ticket_categories.join(', ')}.`,
      field: 'category',
    });
  }
  return category;
}

async function findTicketDetail(
  db: Database,
  actor: Actor,
  id: string,
): Promise<TicketDetail | undefined> {
  const ticket = await findTicket(db, actor, id);
  if (!ticket) {
    return undefined;
  }
  const messages = await messageTable.listRows(db, id);
  return {
    ...ticket,
    messages: messages.items.toReversed(),
    messages_next_cursor: messages.next_cursor,
  };
}

export async function getTicketDetail(db: Database, actor: Actor, id: string) {
  return requireRecord(await findTicketDetail(db, actor, id), 'ticket');
}

export function createTicket(
  context: Context,
  actor: EmployeeActor,
  newTicket: NewTicket,
): Promise<TicketDetail> {
  return createRecordOnce(context, actor, {
    id: newTicket.id,
    findRecord: (db, id) => findTicketDetail(db, actor, id),
    async createRecord(write, id) {
      const { db, now } = write;
      const category = await requireCategory(write, newTicket.category);
      await insertTicket(db, actor, { ...newTicket, id, category }, now);
      await messageTable.insertRow(db, {
        id: randomUUID(),
        ticket_id: id,
        author_role: 'employee',
        body: newTicket.message,
        created_at: now.toISOString(),
      });
      write.publishChange('ticket', { id, employee_id: actor.employeeId });
      return getTicketDetail(db, actor, id);
    },
  });
}

export function decideTicket(
  context: Context,
  actor: AdminActor,
  id: string,
  decision: TicketDecision,
): Promise<Ticket> {
  const { status } = decision;
  return runWrite(context, actor, async write => {
    const ticket = await requireWritableTicket(write, id);
    write.recordChange('ticket', ticket, 'update', decision);
    const isFinished = status === 'resolved' || status === 'closed';
    if (isFinished && status !== ticket.status) {
      write.notifyEmployee('ticket', ticket, status);
    }
    const note = decision.reviewer_note || null;
    const updated_at = write.now.toISOString();
    const isRepeat = status === ticket.status && note === ticket.reviewer_note;
    // The next change of status replaces `reviewer_note`, so the thread keeps it.
    const addsMessage = note !== null && !isRepeat;
    if (addsMessage) {
      await messageTable.insertRow(write.db, {
        id: randomUUID(),
        ticket_id: id,
        author_role: 'admin',
        body: note,
        created_at: updated_at,
      });
    }
    return saveTicket(write.db, {
      ...ticket,
      status,
      reviewer_note: note,
      unread_count: ticket.unread_count + Number(addsMessage),
      updated_at,
    });
  });
}

export function markTicketRead(
  context: Context,
  actor: EmployeeActor,
  id: string,
  lastReadId?: string,
): Promise<Ticket> {
  return runWrite(context, actor, async ({ db, publishChange }) => {
    const ticket = requireRecord(await lockTicket(db, actor, id), 'ticket');
    const { items } = await messageTable.listRows(db, id);
    const unread_count = countLaterReplies(items, lastReadId);
    if (ticket.unread_count <= unread_count) {
      return ticket;
    }
    publishChange('ticket', ticket);
    return saveTicket(db, { ...ticket, unread_count });
  });
}
