import { advanceAdminEndpoints as endpoints } from '@muster/domain/advances/admin-endpoints';
import { defineRoute } from '../../core/http/route';
import {
  decideAdvance,
  getAdvanceForReview,
  listAdvancesForReview,
} from './review';

export const advanceAdminRoutes = [
  defineRoute(endpoints.listAdvances, ({ context, actor, query }) =>
    listAdvancesForReview(context, actor, query),
  ),
  defineRoute(endpoints.getAdvance, ({ context, actor, params }) =>
    getAdvanceForReview(context.db, actor, params.id),
  ),
  defineRoute(endpoints.decideAdvance, ({ context, actor, params, body }) =>
    decideAdvance(context, actor, params.id, body),
  ),
];
