import { punchReviewEndpoints } from '@muster/domain/punches/admin-endpoints';
import { defineRoutes } from '../../core/http/route';
import { listPunches, reviewPunches } from './review-service';

export const punchAdminRoutes = defineRoutes(punchReviewEndpoints, {
  listPunches: ({ context, actor, query }) =>
    listPunches(context, actor, query),
  reviewPunches: ({ context, actor, body }) =>
    reviewPunches(context, actor, body.ids),
});
