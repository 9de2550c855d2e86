import type { z } from 'zod';
import { defineAdminEndpoint, toAdminEndpoint } from '../api/endpoint';
import { idParamsSchema } from '../api/fields';
import { adminListQuerySchema, createPageSchema } from '../api/pagination';
import { regularizationEndpoints } from './endpoints';
import {
  regularizationDecisionSchema,
  regularizationSchema,
  regularizationStatusSchema,
} from './schemas';

const listQuerySchema = adminListQuerySchema.extend({
  status: regularizationStatusSchema.optional(),
});

export type RegularizationListQuery = z.output<typeof listQuerySchema>;

export const regularizationAdminEndpoints = {
  listRegularizations: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/regularizations',
    summary: 'List regularizations, newest first',
    query: listQuerySchema,
    response: createPageSchema(regularizationSchema),
  }),
  getRegularization: toAdminEndpoint({
    ...regularizationEndpoints.getRegularization,
    summary: 'Get a regularization',
  }),
  decideRegularization: defineAdminEndpoint({
    method: 'PATCH',
    path: '/admin/regularizations/:id',
    summary:
      'Approve or reject a regularization and those sent with it, or reverse that decision',
    params: idParamsSchema,
    body: regularizationDecisionSchema,
    response: regularizationSchema,
  }),
};
