import { advanceAdminEndpoints } from '@muster/domain/advances/admin-endpoints';
import { defineRoutes } from '../../core/http/route';
import {
  decideAdvance,
  getAdvanceForReview,
  listAdvancesForReview,
} from './review';

export const advanceAdminRoutes = defineRoutes(advanceAdminEndpoints, {
  listAdvances: ({ context, actor, query }) =>
    listAdvancesForReview(context, actor, query),
  getAdvance: ({ context, actor, params }) =>
    getAdvanceForReview(context.db, actor, params.id),
  decideAdvance: ({ context, actor, params, body }) =>
    decideAdvance(context, actor, params.id, body),
});
