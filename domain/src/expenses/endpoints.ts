import { defineEndpoint } from '../api/endpoint';
import { idParamsSchema } from '../api/fields';
import { createPageSchema, datedListQuerySchema } from '../api/pagination';
import {
  claimPatchSchema,
  claimStatusSchema,
  expenseClaimSchema,
  newClaimSchema,
} from './schemas';

export const expenseEndpoints = {
  listClaims: defineEndpoint({
    method: 'GET',
    path: '/expense-claims',
    summary: "List the employee's expense claims and drafts, newest first",
    access: 'employee',
    admitsLeavers: true,
    reads: ['expense_claim'],
    query: datedListQuerySchema.extend({
      status: claimStatusSchema.optional(),
    }),
    response: createPageSchema(expenseClaimSchema),
  }),
  getClaim: defineEndpoint({
    method: 'GET',
    path: '/expense-claims/:id',
    summary: 'Get an expense claim',
    access: 'employee',
    admitsLeavers: true,
    reads: ['expense_claim'],
    params: idParamsSchema,
    response: expenseClaimSchema,
  }),
  createClaim: defineEndpoint({
    method: 'POST',
    path: '/expense-claims',
    summary: 'Submit an expense claim, or save it as a draft',
    access: 'approved_employee',
    changes: ['expense_claim'],
    body: newClaimSchema,
    response: expenseClaimSchema,
    status: 201,
  }),
  updateDraft: defineEndpoint({
    method: 'PATCH',
    path: '/expense-claims/:id',
    summary: 'Edit or submit a draft; a repeated submit answers with the claim',
    access: 'approved_employee',
    changes: ['expense_claim'],
    params: idParamsSchema,
    body: claimPatchSchema,
    response: expenseClaimSchema,
  }),
  discardDraft: defineEndpoint({
    method: 'DELETE',
    path: '/expense-claims/:id',
    summary: 'Discard a draft',
    access: 'approved_employee',
    changes: ['expense_claim'],
    params: idParamsSchema,
  }),
};
