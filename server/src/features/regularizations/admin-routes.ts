import { punchAdminEndpoints } from '@muster/domain/punches/admin-endpoints';
import { regularizationAdminEndpoints as endpoints } from '@muster/domain/regularizations/admin-endpoints';
import { defineRoute } from '../../core/http/route';
import {
  acceptRefusedPunches,
  createPunch,
  voidPunch,
} from './correction-service';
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
  defineRoute(punchAdminEndpoints.createPunch, ({ context, actor, body }) =>
    createPunch(context, actor, body),
  ),
  defineRoute(
    punchAdminEndpoints.voidPunch,
    ({ context, actor, params, body }) =>
      voidPunch(context, actor, params.id, body),
  ),
  defineRoute(punchAdminEndpoints.acceptPunches, ({ context, actor, body }) =>
    acceptRefusedPunches(context, actor, body),
  ),
];
