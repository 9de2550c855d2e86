import { defineAdminEndpoint, toAdminEndpoint } from '../api/endpoint';
import { idParamsSchema } from '../api/fields';
import { createPageSchema, createStatusQuerySchema } from '../api/pagination';
import { newAdminMessageSchema } from '../messages/schemas';
import { ticketEndpoints } from './endpoints';
import {
  ticketDecisionSchema,
  ticketSchema,
  ticketStatusSchema,
} from './schemas';

export const ticketAdminEndpoints = {
  listTickets: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/tickets',
    summary: 'List tickets, newest first; from and to filter by creation date',
    query: createStatusQuerySchema(ticketStatusSchema),
    response: createPageSchema(ticketSchema),
  }),
  getTicket: toAdminEndpoint(ticketEndpoints.getTicket),
  decideTicket: defineAdminEndpoint({
    method: 'PATCH',
    path: '/admin/tickets/:id',
    summary: "Change a ticket's status; closed is final",
    params: idParamsSchema,
    body: ticketDecisionSchema,
    response: ticketSchema,
  }),
  listMessages: toAdminEndpoint(ticketEndpoints.listMessages),
  createMessage: toAdminEndpoint({
    ...ticketEndpoints.createMessage,
    summary: 'Reply to a ticket, which moves an open one to in_progress',
    body: newAdminMessageSchema,
  }),
};
