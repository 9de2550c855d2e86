import { punchAdminEndpoints } from '@muster/domain/punches/admin-endpoints';
import { defineRoute } from '../../core/http/route';
import { listPunches, reviewPunches } from './review-service';

export const punchAdminRoutes = [
  defineRoute(punchAdminEndpoints.listPunches, ({ context, actor, query }) =>
    listPunches(context, actor, query),
  ),
  defineRoute(punchAdminEndpoints.reviewPunches, ({ context, actor, body }) =>
    reviewPunches(context, actor, body.ids),
  ),
];
