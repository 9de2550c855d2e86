import { z } from 'zod';
import { defineAdminEndpoint } from '../api/endpoint';
import { idParamsSchema, idSchema, instantSchema } from '../api/fields';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import { sessionSchema } from './schemas';

export const activationCodeTermsSchema = z.object({
  valid_days: z.number().int().min(1).max(366).default(7),
  max_uses: z.number().int().min(1).max(1000).default(1),
});

export type ActivationCodeTerms = z.infer<typeof activationCodeTermsSchema>;

export const sessionAdminEndpoints = {
  listEmployeeSessions: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/employees/:id/sessions',
    summary: "List an employee's signed-in phones, newest sign-in first",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(sessionSchema),
  }),
  deleteEmployeeSession: defineAdminEndpoint({
    method: 'DELETE',
    path: '/admin/sessions/:id',
    summary: "Sign an employee's phone out",
    params: idParamsSchema,
  }),
  issueActivationCode: defineAdminEndpoint({
    method: 'POST',
    path: '/admin/employees/:id/activation-codes',
    summary: "Issue an activation code, which replaces the employee's last one",
    params: idParamsSchema,
    body: activationCodeTermsSchema.prefault({}),
    response: z.object({
      employee_id: idSchema,
      /** Shown once; only its hash is stored. */
      code: z.string(),
      expires_at: instantSchema,
      max_uses: z.number(),
    }),
    status: 201,
  }),
};
