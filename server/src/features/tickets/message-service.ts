import { randomUUID } from 'node:crypto';
import type { NewMessage } from '@muster/domain/messages/schemas';
import type { Ticket, TicketMessage } from '@muster/domain/tickets/schemas';
import { getStatusAfterReply } from '@muster/domain/tickets/status';
import type { AdminActor, EmployeeActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { createRecordOnce } from '../../core/writes/create-once';
import { runWrite, type Write } from '../../core/writes/run-write';
import { messageTable } from './message-queries';
import { saveTicket } from './queries';
import { requireWritableTicket } from './service';

/** Stores the reply, and saves `ticket` with the status that follows it. */
async function appendReply(
  write: Write,
  ticket: Ticket,
  reply: Required<NewMessage>,
): Promise<TicketMessage> {
  const message = await messageTable.insertRow(write.db, {
    ...reply,
    ticket_id: ticket.id,
    author_role: write.actor.kind,
    created_at: write.now.toISOString(),
  });
  await saveTicket(write.db, {
    ...ticket,
    status: getStatusAfterReply(ticket.status, message.author_role),
    updated_at: message.created_at,
  });
  write.recordChange('ticket', ticket, 'reply', { message_id: message.id });
  return message;
}

export function createEmployeeReply(
  context: Context,
  actor: EmployeeActor,
  ticketId: string,
  { id: clientId, body }: NewMessage,
): Promise<TicketMessage> {
  return createRecordOnce(context, actor, {
    id: clientId,
    findRecord: (db, id) => messageTable.findRow(db, actor, ticketId, id),
    async createRecord(write, id) {
      const ticket = await requireWritableTicket(write, ticketId);
      return appendReply(write, ticket, { id, body });
    },
  });
}

export function createAdminReply(
  context: Context,
  actor: AdminActor,
  ticketId: string,
  body: string,
): Promise<TicketMessage> {
  return runWrite(context, actor, async write => {
    const ticket = await requireWritableTicket(write, ticketId);
    write.notifyEmployee('ticket', ticket, 'replied');
    return appendReply(
      write,
      { ...ticket, unread_count: ticket.unread_count + 1 },
      { id: randomUUID(), body },
    );
  });
}
