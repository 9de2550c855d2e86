import type { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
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
  listRegularizations: defineEndpoint({
    method: 'GET',
    path: '/admin/regularizations',
    summary: 'List regularizations, newest first',
    access: 'admin',
    query: listQuerySchema,
    response: createPageSchema(regularizationSchema),
  }),
  getRegularization: defineEndpoint({
    ...regularizationEndpoints.getRegularization,
    path: '/admin/regularizations/:id',
    summary: 'Get a regularization',
    access: 'admin',
  }),
  decideRegularization: defineEndpoint({
    method: 'PATCH',
    path: '/admin/regularizations/:id',
    summary:
      'Approve or reject a regularization and those sent with it, or reverse that decision',
    access: 'admin',
    params: idParamsSchema,
    body: regularizationDecisionSchema,
    response: regularizationSchema,
  }),
};
