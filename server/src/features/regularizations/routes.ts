import { regularizationEndpoints } from '@muster/domain/regularizations/endpoints';
import { defineRoutes } from '../../core/http/route';
import { listRegularizations } from './queries';
import {
  createRegularization,
  createRegularizations,
  getRegularization,
  withdrawRegularization,
} from './service';

export const regularizationRoutes = defineRoutes(regularizationEndpoints, {
  listRegularizations: ({ context, actor, query }) =>
    listRegularizations(context.db, actor, query),
  getRegularization: ({ context, actor, params }) =>
    getRegularization(context.db, actor, params.id),
  createRegularization: ({ context, actor, body }) =>
    createRegularization(context, actor, body),
  createRegularizations: ({ context, actor, body }) =>
    createRegularizations(context, actor, body.regularizations),
  withdrawRegularization: ({ context, actor, params }) =>
    withdrawRegularization(context, actor, params.id),
});
