import { defineAdminEndpoint, toAdminEndpoint } from '../api/endpoint';
import { idParamsSchema } from '../api/fields';
import { createPageSchema, createStatusQuerySchema } from '../api/pagination';
import { regularizationEndpoints } from './endpoints';
import {
  regularizationDecisionSchema,
  regularizationSchema,
  regularizationStatusSchema,
} from './schemas';

export const regularizationAdminEndpoints = {
  listRegularizations: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/regularizations',
    summary: 'List regularizations, newest first',
    query: createStatusQuerySchema(regularizationStatusSchema),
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
