import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  reviewerNoteSchema,
} from '../api/fields';
import { companySchema } from '../company/schemas';
import { messageBodySchema, messageSchema } from '../messages/schemas';

export const ticketStatusSchema = z.enum([
  'open',
  'in_progress',
  'resolved',
  'closed',
]);

export type TicketStatus = z.infer<typeof ticketStatusSchema>;

export const newTicketSchema = z.object({
  id: idSchema.optional(),
  subject: createTextSchema(200),
  category: companySchema.shape.ticket_categories.element,
  message: messageBodySchema,
});

export type NewTicket = z.infer<typeof newTicketSchema>;

export const ticketSchema = z
  .object({
    id: idSchema,
    employee_id: idSchema,
    subject: z.string(),
    category: z.string(),
    status: ticketStatusSchema,
    /** The note of the admin's latest change of status. */
    reviewer_note: z.string().nullable(),
    /** The admin replies that the employee has not read. */
    unread_count: z.number().int(),
    /** The first 200 characters of the newest message. */
    last_message_preview: z.string(),
    created_at: instantSchema,
    /** The time of the newest message or change of status. */
    updated_at: instantSchema,
  })
  .meta({ id: 'Ticket' });

export type Ticket = z.infer<typeof ticketSchema>;

export const ticketMessageSchema = messageSchema
  .extend({ ticket_id: idSchema })
  .meta({ id: 'TicketMessage' });

export type TicketMessage = z.infer<typeof ticketMessageSchema>;

export const ticketDetailSchema = ticketSchema
  .extend({
    /** The newest page, oldest first. */
    messages: z.array(ticketMessageSchema),
    /** Leads to older messages in the ticket's message list. */
    messages_next_cursor: z.string().nullable(),
  })
  .meta({ id: 'TicketDetail' });

export type TicketDetail = z.infer<typeof ticketDetailSchema>;

export const ticketDecisionSchema = z.object({
  status: ticketStatusSchema,
  reviewer_note: reviewerNoteSchema.nullish(),
});

export type TicketDecision = z.infer<typeof ticketDecisionSchema>;
