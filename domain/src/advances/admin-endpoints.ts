import type { z } from 'zod';
import { defineAdminEndpoint, toAdminEndpoint } from '../api/endpoint';
import { idParamsSchema } from '../api/fields';
import { adminListQuerySchema, createPageSchema } from '../api/pagination';
import { advanceEndpoints } from './endpoints';
import {
  advanceDecisionSchema,
  advanceForReviewSchema,
  advanceStatusSchema,
} from './schemas';

const listQuerySchema = adminListQuerySchema.extend({
  status: advanceStatusSchema.optional(),
});

export type AdvanceListQuery = z.output<typeof listQuerySchema>;

export const advanceAdminEndpoints = {
  listAdvances: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/advances',
    summary: 'List salary advances, newest first',
    query: listQuerySchema,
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
