import { defineEndpoint } from '../api/endpoint';
import { idParamsSchema } from '../api/fields';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import { readPositionSchema } from '../messages/read-position';
import { newMessageSchema } from '../messages/schemas';
import {
  newTicketSchema,
  ticketDetailSchema,
  ticketMessageSchema,
  ticketSchema,
  ticketStatusSchema,
} from './schemas';

export const ticketEndpoints = {
  listTickets: defineEndpoint({
    method: 'GET',
    path: '/tickets',
    summary: "List the employee's tickets, most recently updated first",
    access: 'employee',
    admitsLeavers: true,
    reads: ['ticket'],
    query: pageQuerySchema.extend({ status: ticketStatusSchema.optional() }),
    response: createPageSchema(ticketSchema),
  }),
  createTicket: defineEndpoint({
    method: 'POST',
    path: '/tickets',
    summary: 'Raise a ticket with its first message',
    access: 'approved_employee',
    admitsLeavers: true,
    changes: ['ticket'],
    body: newTicketSchema,
    response: ticketDetailSchema,
    status: 201,
  }),
  getTicket: defineEndpoint({
    method: 'GET',
    path: '/tickets/:id',
    summary: 'Get a ticket with its newest messages',
    access: 'employee',
    admitsLeavers: true,
    reads: ['ticket'],
    params: idParamsSchema,
    response: ticketDetailSchema,
  }),
  markRead: defineEndpoint({
    method: 'POST',
    path: '/tickets/:id/read',
    summary: "Mark a ticket's replies as read",
    access: 'employee',
    admitsLeavers: true,
    changes: ['ticket'],
    params: idParamsSchema,
    query: readPositionSchema,
    response: ticketSchema,
  }),
  listMessages: defineEndpoint({
    method: 'GET',
    path: '/tickets/:id/messages',
    summary: "List a ticket's messages, newest first",
    access: 'employee',
    admitsLeavers: true,
    reads: ['ticket'],
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(ticketMessageSchema),
  }),
  createMessage: defineEndpoint({
    method: 'POST',
    path: '/tickets/:id/messages',
    summary: 'Reply to a ticket, which reopens a resolved one',
    access: 'approved_employee',
    admitsLeavers: true,
    changes: ['ticket'],
    embeddedIn: 'messages',
    params: idParamsSchema,
    body: newMessageSchema,
    response: ticketMessageSchema,
    status: 201,
  }),
};
