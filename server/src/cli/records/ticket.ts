import {
  ticketDecisionSchema,
  type TicketStatus,
} from '@muster/domain/tickets/schemas';
import { collectPages } from '../../core/db/iterate-pages';
import { requireRecord } from '../../core/errors';
import { parseInput } from '../../core/parse-input';
import { messageTable } from '../../features/tickets/message-queries';
import { createAdminReply } from '../../features/tickets/message-service';
import { findTicket } from '../../features/tickets/queries';
import { decideTicket } from '../../features/tickets/service';
import { ticketSource } from '../../features/inbox/sources/ticket';
import type { RecordKind } from './record-kind';

export const ticketKind: RecordKind<TicketStatus> = {
  ...ticketSource,
  decisionStatuses: ['resolved', 'closed'],

  async getDetail({ context, actor }, id) {
    const ticket = requireRecord(
      await findTicket(context.db, actor, id),
      'ticket',
    );
    const messages = await collectPages(page =>
      messageTable.getPage(context.db, actor, id, page),
    );
    return {
      record: ticket,
      fields: {
        Status: ticket.status,
        Subject: ticket.subject,
        Category: ticket.category,
        Note: ticket.reviewer_note,
      },
      messages: messages.toReversed(),
    };
  },

  saveDecision: ({ context, actor }, id, decision) =>
    decideTicket(
      context,
      actor,
      id,
      parseInput(ticketDecisionSchema, decision),
    ),

  saveReply: ({ context, actor }, id, body) =>
    createAdminReply(context, actor, id, body),
};
