import { regularizationEndpoints as endpoints } from '@muster/domain/regularizations/endpoints';
import { defineRoute } from '../../core/http/route';
import { listRegularizations } from './queries';
import {
  createRegularization,
  createRegularizations,
  getRegularization,
  withdrawRegularization,
} from './service';

export const regularizationRoutes = [
  defineRoute(endpoints.listRegularizations, ({ context, actor, query }) =>
    listRegularizations(context.db, actor, query),
  ),
  defineRoute(endpoints.getRegularization, ({ context, actor, params }) =>
    getRegularization(context.db, actor, params.id),
  ),
  defineRoute(endpoints.createRegularization, ({ context, actor, body }) =>
    createRegularization(context, actor, body),
  ),
  defineRoute(endpoints.createRegularizations, ({ context, actor, body }) =>
    createRegularizations(context, actor, body.regularizations),
  ),
  defineRoute(endpoints.withdrawRegularization, ({ context, actor, params }) =>
    withdrawRegularization(context, actor, params.id),
  ),
];
