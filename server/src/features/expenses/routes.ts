import { expenseEndpoints as endpoints } from '@muster/domain/expenses/endpoints';
import { defineRoute } from '../../core/http/route';
import { listClaims } from './queries';
import { createClaim, discardDraft, getClaim, updateDraft } from './service';

export const expenseRoutes = [
  defineRoute(endpoints.listClaims, ({ context, actor, query }) =>
    listClaims(context.db, actor, query),
  ),
  defineRoute(endpoints.getClaim, ({ context, actor, params }) =>
    getClaim(context.db, actor, params.id),
  ),
  defineRoute(endpoints.createClaim, ({ context, actor, body }) =>
    createClaim(context, actor, body),
  ),
  defineRoute(endpoints.updateDraft, ({ context, actor, params, body }) =>
    updateDraft(context, actor, params.id, body),
  ),
  defineRoute(endpoints.discardDraft, ({ context, actor, params }) =>
    discardDraft(context, actor, params.id),
  ),
];
