import { expenseAdminEndpoints } from '@muster/domain/expenses/admin-endpoints';
import { defineRoutes } from '../../core/http/route';
import { decideClaim, getClaimForReview, listClaimsForReview } from './review';

export const expenseAdminRoutes = defineRoutes(expenseAdminEndpoints, {
  listClaims: ({ context, actor, query }) =>
    listClaimsForReview(context.db, actor, query),
  getClaim: ({ context, actor, params }) =>
    getClaimForReview(context.db, actor, params.id),
  decideClaim: ({ context, actor, params, body }) =>
    decideClaim(context, actor, params.id, body),
});
