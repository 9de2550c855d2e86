import { ticketEndpoints } from '@muster/domain/tickets/endpoints';
import { defineRoute } from '../../core/http/route';
import { messageTable } from './message-queries';
import { createEmployeeReply } from './message-service';
import { listTickets } from './queries';
import { createTicket, getTicketDetail, markTicketRead } from './service';

export const ticketRoutes = [
  defineRoute(ticketEndpoints.listTickets, ({ context, actor, query }) =>
    listTickets(context.db, actor, query),
  ),
  defineRoute(ticketEndpoints.createTicket, ({ context, actor, body }) =>
    createTicket(context, actor, body),
  ),
  defineRoute(ticketEndpoints.getTicket, ({ context, actor, params }) =>
    getTicketDetail(context.db, actor, params.id),
  ),
  defineRoute(ticketEndpoints.markRead, ({ context, actor, params }) =>
    markTicketRead(context, actor, params.id),
  ),
  defineRoute(
    ticketEndpoints.listMessages,
    ({ context, actor, params, query }) =>
      messageTable.getPage(context.db, actor, params.id, query),
  ),
  defineRoute(
    ticketEndpoints.createMessage,
    ({ context, actor, params, body }) =>
      createEmployeeReply(context, actor, params.id, body),
  ),
];
