import type { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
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
  listAdvances: defineEndpoint({
    method: 'GET',
    path: '/admin/advances',
    summary: 'List salary advances, newest first',
    access: 'admin',
    query: listQuerySchema,
    response: createPageSchema(advanceForReviewSchema),
  }),
  getAdvance: defineEndpoint({
    ...advanceEndpoints.getAdvance,
    path: '/admin/advances/:id',
    access: 'admin',
    response: advanceForReviewSchema,
  }),
  decideAdvance: defineEndpoint({
    method: 'PATCH',
    path: '/admin/advances/:id',
    summary: 'Move a salary advance to its next status',
    access: 'admin',
    params: idParamsSchema,
    body: advanceDecisionSchema,
    response: advanceForReviewSchema,
  }),
};
