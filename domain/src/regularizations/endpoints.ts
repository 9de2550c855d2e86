import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { idParamsSchema } from '../api/fields';
import { createPageSchema, datedListQuerySchema } from '../api/pagination';
import {
  newRegularizationSchema,
  regularizationSchema,
  regularizationStatusSchema,
} from './schemas';

export const regularizationEndpoints = {
  listRegularizations: defineEndpoint({
    method: 'GET',
    path: '/regularizations',
    summary: "List the employee's regularizations, newest first",
    access: 'employee',
    reads: ['regularization'],
    query: datedListQuerySchema.extend({
      status: regularizationStatusSchema.optional(),
    }),
    response: createPageSchema(regularizationSchema),
  }),
  getRegularization: defineEndpoint({
    method: 'GET',
    path: '/regularizations/:id',
    summary: "Get one of the employee's regularizations",
    access: 'employee',
    reads: ['regularization'],
    params: idParamsSchema,
    response: regularizationSchema,
  }),
  createRegularization: defineEndpoint({
    method: 'POST',
    path: '/regularizations',
    summary: 'Request a missed punch',
    access: 'approved_employee',
    changes: ['regularization'],
    body: newRegularizationSchema,
    response: regularizationSchema,
    status: 201,
  }),
  createRegularizations: defineEndpoint({
    method: 'POST',
    path: '/regularizations/batch',
    summary: 'Request one or two missed punches; all are stored or none',
    access: 'approved_employee',
    changes: ['regularization'],
    body: z.object({
      regularizations: z.array(newRegularizationSchema).min(1).max(2),
    }),
    response: z.object({ items: z.array(regularizationSchema) }),
    status: 201,
  }),
};
