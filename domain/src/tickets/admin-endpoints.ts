import type { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { idParamsSchema } from '../api/fields';
import { adminListQuerySchema, createPageSchema } from '../api/pagination';
import { newAdminMessageSchema } from '../messages/schemas';
import { ticketEndpoints } from './endpoints';
import {
  ticketDecisionSchema,
  ticketSchema,
  ticketStatusSchema,
} from './schemas';

const listQuerySchema = adminListQuerySchema.extend({
  status: ticketStatusSchema.optional(),
});

export type TicketAdminListQuery = z.output<typeof listQuerySchema>;

export const ticketAdminEndpoints = {
  listTickets: defineEndpoint({
    method: 'GET',
    path: '/admin/tickets',
    summary: 'List tickets, newest first; from and to filter by creation date',
    access: 'admin',
    query: listQuerySchema,
    response: createPageSchema(ticketSchema),
  }),
  getTicket: defineEndpoint({
    ...ticketEndpoints.getTicket,
    path: '/admin/tickets/:id',
    access: 'admin',
  }),
  decideTicket: defineEndpoint({
    method: 'PATCH',
    path: '/admin/tickets/:id',
    summary: "Change a ticket's status; closed is final",
    access: 'admin',
    params: idParamsSchema,
    body: ticketDecisionSchema,
    response: ticketSchema,
  }),
  listMessages: defineEndpoint({
    ...ticketEndpoints.listMessages,
    path: '/admin/tickets/:id/messages',
    access: 'admin',
  }),
  createMessage: defineEndpoint({
    ...ticketEndpoints.createMessage,
    path: '/admin/tickets/:id/messages',
    summary: 'Reply to a ticket, which moves an open one to in_progress',
    access: 'admin',
    body: newAdminMessageSchema,
  }),
};
