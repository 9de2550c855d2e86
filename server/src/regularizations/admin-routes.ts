import { regularizationAdminEndpoints as endpoints } from '@muster/domain/regularizations/admin-endpoints';
import { defineRoute } from '../http/route';
import { listRegularizations } from './queries';
import { decideRegularization } from './service';

export const regularizationAdminRoutes = [
  defineRoute(endpoints.listRegularizations, ({ context, actor, query }) =>
    listRegularizations(context.db, actor, query),
  ),
  defineRoute(
    endpoints.decideRegularization,
    ({ context, actor, params, body }) =>
      decideRegularization(context, actor, params.id, body),
  ),
];
