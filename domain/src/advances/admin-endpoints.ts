import { defineAdminEndpoint, toAdminEndpoint } from '../api/endpoint';
import { idParamsSchema } from '../api/fields';
import { createPageSchema, createStatusQuerySchema } from '../api/pagination';
import { advanceEndpoints } from './endpoints';
import {
  advanceDecisionSchema,
  advanceForReviewSchema,
  advanceStatusSchema,
} from './schemas';

export const advanceAdminEndpoints = {
  listAdvances: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/advances',
    summary: 'List salary advances, newest first',
    query: createStatusQuerySchema(advanceStatusSchema),
    response: createPageSchema(advanceForReviewSchema),
  }),
  getAdvance: toAdminEndpoint({
    ...advanceEndpoints.getAdvance,
    response: advanceForReviewSchema,
  }),
  decideAdvance: defineAdminEndpoint({
    method: 'PATCH',
    path: '/admin/advances/:id',
    summary: 'Move a salary advance to its next status',
    params: idParamsSchema,
    body: advanceDecisionSchema,
    response: advanceForReviewSchema,
  }),
};
