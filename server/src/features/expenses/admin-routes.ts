import { expenseAdminEndpoints as endpoints } from '@muster/domain/expenses/admin-endpoints';
import { defineRoute } from '../../core/http/route';
import { decideClaim, getClaimForReview, listClaimsForReview } from './review';

export const expenseAdminRoutes = [
  defineRoute(endpoints.listClaims, ({ context, actor, query }) =>
    listClaimsForReview(context.db, actor, query),
  ),
  defineRoute(endpoints.getClaim, ({ context, actor, params }) =>
    getClaimForReview(context.db, actor, params.id),
  ),
  defineRoute(endpoints.decideClaim, ({ context, actor, params, body }) =>
    decideClaim(context, actor, params.id, body),
  ),
];
