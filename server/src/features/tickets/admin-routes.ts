import { ticketAdminEndpoints } from '@muster/domain/tickets/admin-endpoints';
import { defineRoute } from '../../core/http/route';
import { messageTable } from './message-queries';
import { createAdminReply } from './message-service';
import { listTickets } from './queries';
import { decideTicket, getTicketDetail } from './service';

export const ticketAdminRoutes = [
  defineRoute(ticketAdminEndpoints.listTickets, ({ context, actor, query }) =>
    listTickets(context.db, actor, query),
  ),
  defineRoute(ticketAdminEndpoints.getTicket, ({ context, actor, params }) =>
    getTicketDetail(context.db, actor, params.id),
  ),
  defineRoute(
    ticketAdminEndpoints.decideTicket,
    ({ context, actor, params, body }) =>
      decideTicket(context, actor, params.id, body),
  ),
  defineRoute(
    ticketAdminEndpoints.listMessages,
    ({ context, actor, params, query }) =>
      messageTable.getPage(context.db, actor, params.id, query),
  ),
  defineRoute(
    ticketAdminEndpoints.createMessage,
    ({ context, actor, params, body: reply }) =>
      createAdminReply(context, actor, params.id, reply.body),
  ),
];
