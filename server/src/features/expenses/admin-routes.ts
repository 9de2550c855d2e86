import { expenseAdminEndpoints as endpoints } from '@muster/domain/expenses/admin-endpoints';
import { defineRoute } from '../../core/http/route';
import { listClaims } from './queries';
import { decideClaim, getClaim } from './service';

export const expenseAdminRoutes = [
  defineRoute(endpoints.listClaims, ({ context, actor, query }) =>
    listClaims(context.db, actor, query),
  ),
  defineRoute(endpoints.getClaim, ({ context, actor, params }) =>
    getClaim(context.db, actor, params.id),
  ),
  defineRoute(endpoints.decideClaim, ({ context, actor, params, body }) =>
    decideClaim(context, actor, params.id, body),
  ),
];
