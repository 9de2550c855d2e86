import { advanceEndpoints } from '@muster/domain/advances/endpoints';
import { defineRoute } from '../../core/http/route';
import {
  createAdvance,
  getAdvance,
  getEligibility,
  listAdvances,
} from './service';

export const advanceRoutes = [
  defineRoute(advanceEndpoints.listAdvances, ({ context, actor, query }) =>
    listAdvances(context, actor, query),
  ),
  // Precedes getAdvance, whose `:id` would match "eligibility".
  defineRoute(advanceEndpoints.getEligibility, ({ context, actor }) =>
    getEligibility(context.db, actor),
  ),
  defineRoute(advanceEndpoints.getAdvance, ({ context, actor, params }) =>
    getAdvance(context.db, actor, params.id),
  ),
  defineRoute(advanceEndpoints.createAdvance, ({ context, actor, body }) =>
    createAdvance(context, actor, body),
  ),
];
