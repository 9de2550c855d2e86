import { ticketEndpoints } from '@muster/domain/tickets/endpoints';
import { defineRoutes } from '../../core/http/route';
import { messageTable } from './message-queries';
import { createEmployeeReply } from './message-service';
import { listTickets } from './queries';
import { createTicket, getTicketDetail, markTicketRead } from './service';

export const ticketRoutes = defineRoutes(ticketEndpoints, {
  listTickets: ({ context, actor, query }) =>
    listTickets(context.db, actor, query),
  createTicket: ({ context, actor, body }) =>
    createTicket(context, actor, body),
  getTicket: ({ context, actor, params }) =>
    getTicketDetail(context.db, actor, params.id),
  markRead: ({ context, actor, params, query }) =>
    markTicketRead(context, actor, params.id, query.last_read_id),
  listMessages: ({ context, actor, params, query }) =>
    messageTable.getPage(context.db, actor, params.id, query),
  createMessage: ({ context, actor, params, body }) =>
    createEmployeeReply(context, actor, params.id, body),
});
