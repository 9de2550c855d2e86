import { ticketAdminEndpoints } from '@muster/domain/tickets/admin-endpoints';
import { defineRoutes } from '../../core/http/route';
import { messageTable } from './message-queries';
import { createAdminReply } from './message-service';
import { listTickets } from './queries';
import { decideTicket, getTicketDetail } from './service';

export const ticketAdminRoutes = defineRoutes(ticketAdminEndpoints, {
  listTickets: ({ context, actor, query }) =>
    listTickets(context.db, actor, query),
  getTicket: ({ context, actor, params }) =>
    getTicketDetail(context.db, actor, params.id),
  decideTicket: ({ context, actor, params, body }) =>
    decideTicket(context, actor, params.id, body),
  listMessages: ({ context, actor, params, query }) =>
    messageTable.getPage(context.db, actor, params.id, query),
  createMessage: ({ context, actor, params, body: reply }) =>
    createAdminReply(context, actor, params.id, reply.body),
});
