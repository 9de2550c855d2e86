import { defineAdminEndpoint, toAdminEndpoint } from '../api/endpoint';
import { idParamsSchema } from '../api/fields';
import { createPageSchema, createStatusQuerySchema } from '../api/pagination';
import { expenseEndpoints } from './endpoints';
import {
  claimDecisionSchema,
  claimStatusSchema,
  claimForReviewSchema,
} from './schemas';

export const expenseAdminEndpoints = {
  listClaims: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/expense-claims',
    summary: 'List expense claims other than drafts, last submitted first',
    query: createStatusQuerySchema(claimStatusSchema),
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
