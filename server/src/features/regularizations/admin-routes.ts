import { punchCorrectionEndpoints } from '@muster/domain/punches/admin-endpoints';
import { regularizationAdminEndpoints } from '@muster/domain/regularizations/admin-endpoints';
import { defineRoutes } from '../../core/http/route';
import {
  acceptRefusedPunches,
  createPunch,
  voidPunch,
} from './correction-service';
import { listRegularizations } from './queries';
import { decideRegularization, getRegularization } from './service';

export const regularizationAdminRoutes = [
  ...defineRoutes(regularizationAdminEndpoints, {
    listRegularizations: ({ context, actor, query }) =>
      listRegularizations(context.db, actor, query),
    getRegularization: ({ context, actor, params }) =>
      getRegularization(context.db, actor, params.id),
    decideRegularization: ({ context, actor, params, body }) =>
      decideRegularization(context, actor, params.id, body),
  }),
  ...defineRoutes(punchCorrectionEndpoints, {
    createPunch: ({ context, actor, body }) =>
      createPunch(context, actor, body),
    voidPunch: ({ context, actor, params, body }) =>
      voidPunch(context, actor, params.id, body),
    acceptPunches: ({ context, actor, body }) =>
      acceptRefusedPunches(context, actor, body),
  }),
];
