import type { z } from 'zod';
import { defineAdminEndpoint, toAdminEndpoint } from '../api/endpoint';
import { idParamsSchema } from '../api/fields';
import { adminListQuerySchema, createPageSchema } from '../api/pagination';
import { expenseEndpoints } from './endpoints';
import {
  claimDecisionSchema,
  claimStatusSchema,
  claimForReviewSchema,
} from './schemas';

const listQuerySchema = adminListQuerySchema.extend({
  status: claimStatusSchema.optional(),
});

export type ClaimListQuery = z.output<typeof listQuerySchema>;

export const expenseAdminEndpoints = {
  listClaims: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/expense-claims',
    summary: 'List expense claims other than drafts, last submitted first',
    query: listQuerySchema,
    response: createPageSchema(claimForReviewSchema),
  }),
  getClaim: toAdminEndpoint({
    ...expenseEndpoints.getClaim,
    response: claimForReviewSchema,
  }),
  decideClaim: defineAdminEndpoint({
    method: 'PATCH',
    path: '/admin/expense-claims/:id',
    summary: 'Approve or reject an expense claim, or mark it reimbursed',
    params: idParamsSchema,
    body: claimDecisionSchema,
    response: claimForReviewSchema,
  }),
};
