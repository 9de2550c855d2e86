import { expenseEndpoints } from '@muster/domain/expenses/endpoints';
import { defineRoutes } from '../../core/http/route';
import { listClaims } from './queries';
import { createClaim, discardDraft, getClaim, updateDraft } from './service';

export const expenseRoutes = defineRoutes(expenseEndpoints, {
  listClaims: ({ context, actor, query }) =>
    listClaims(context.db, actor, query),
  getClaim: ({ context, actor, params }) =>
    getClaim(context.db, actor, params.id),
  createClaim: ({ context, actor, body }) => createClaim(context, actor, body),
  updateDraft: ({ context, actor, params, body }) =>
    updateDraft(context, actor, params.id, body),
  discardDraft: ({ context, actor, params }) =>
    discardDraft(context, actor, params.id),
});
