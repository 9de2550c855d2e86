import { regularizationAdminEndpoints as endpoints } from '@muster/domain/regularizations/admin-endpoints';
import { defineRoute } from '../../core/http/route';
import { listRegularizations } from './queries';
import { decideRegularization, getRegularization } from './service';

export const regularizationAdminRoutes = [
  defineRoute(endpoints.listRegularizations, ({ context, actor, query }) =>
    listRegularizations(context.db, actor, query),
  ),
  defineRoute(endpoints.getRegularization, ({ context, actor, params }) =>
    getRegularization(context.db, actor, params.id),
  ),
  defineRoute(
    endpoints.decideRegularization,
    ({ context, actor, params, body }) =>
      decideRegularization(context, actor, params.id, body),
  ),
];
