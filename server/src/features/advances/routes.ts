import { advanceEndpoints } from '@muster/domain/advances/endpoints';
import { defineRoutes } from '../../core/http/route';
import {
  createAdvance,
  getAdvance,
  getEligibility,
  listAdvances,
} from './service';

export const advanceRoutes = defineRoutes(advanceEndpoints, {
  listAdvances: ({ context, actor, query }) =>
    listAdvances(context, actor, query),
  // Precedes getAdvance, whose `:id` would match "eligibility".
  getEligibility: ({ context, actor }) => getEligibility(context.db, actor),
  getAdvance: ({ context, actor, params }) =>
    getAdvance(context.db, actor, params.id),
  createAdvance: ({ context, actor, body }) =>
    createAdvance(context, actor, body),
});
