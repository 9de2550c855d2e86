import { z } from 'zod';
import { defineAdminEndpoint } from '../api/endpoint';
import { idSchema, instantSchema } from '../api/fields';
import { adminListQuerySchema, createPageSchema } from '../api/pagination';

const inboxKindSchema = z.enum([
  'profile',
  'leave',
  'cancellation',
  'regularization',
  'claim',
  'advance',
  'ticket',
  'task',
  'punch',
]);

const inboxItemSchema = z
  .object({
    kind: inboxKindSchema,
    id: idSchema,
    employee_id: idSchema,
    status: z.string(),
    /** Null where the time of submission is not stored. */
    received_at: instantSchema.nullable(),
    summary: z.string(),
  })
  .meta({ id: 'InboxItem' });

export type InboxItem = z.infer<typeof inboxItemSchema>;

const inboxQuerySchema = adminListQuerySchema.extend({
  cursor: z
    .string()
    .regex(/^\d{1,2}\.[\w-]{0,1000}$/, 'Expected a next_cursor of this list.')
    .optional(),
  kind: inboxKindSchema.optional(),
});

export type InboxQuery = z.output<typeof inboxQuerySchema>;

export const inboxAdminEndpoints = {
  listInbox: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/inbox',
    summary: 'List all that awaits an answer, by kind and status, newest first',
    query: inboxQuerySchema,
    response: createPageSchema(inboxItemSchema),
  }),
};
