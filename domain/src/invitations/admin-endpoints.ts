import { z } from 'zod';
import { defineAdminEndpoint } from '../api/endpoint';
import { createTextSchema, idSchema } from '../api/fields';
import { createPageSchema, pageQuerySchema } from '../api/pagination';

const statusSchema = z.enum(['uninvited', 'invited', 'signed_in']);

const querySchema = pageQuerySchema.extend({ status: statusSchema.optional() });

export type InvitationQuery = z.output<typeof querySchema>;

const invitationSchema = z.object({
  employee_id: idSchema,
  status: statusSchema,
});

export type Invitation = z.infer<typeof invitationSchema>;

export const invitationAdminEndpoints = {
  listInvitations: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/invitations',
    summary: 'List who can be invited, and whether they have been',
    query: querySchema,
    response: createPageSchema(invitationSchema),
  }),
  sendInvitations: defineAdminEndpoint({
    method: 'POST',
    path: '/admin/invitations',
    summary: 'Mail employees how to sign in',
    body: z.object({
      employee_ids: z.array(idSchema).min(1).max(100),
      message: createTextSchema(2000).optional(),
    }),
    response: z.object({
      sent: z.array(z.string()),
      failed: z.array(z.object({ email: z.string(), reason: z.string() })),
    }),
  }),
};
