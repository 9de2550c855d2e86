import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { idParamsSchema } from '../api/fields';
import { createPageSchema, datedListQuerySchema } from '../api/pagination';
import {
  newRegularizationSchema,
  newRegularizationsSchema,
  regularizationSchema,
  regularizationStatusSchema,
} from './schemas';

export const regularizationEndpoints = {
  listRegularizations: defineEndpoint({
    method: 'GET',
    path: '/regularizations',
    summary: "List the employee's regularizations, newest first",
    access: 'employee',
    admitsLeavers: true,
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
    admitsLeavers: true,
    reads: ['regularization'],
    params: idParamsSchema,
    response: regularizationSchema,
  }),
  createRegularization: defineEndpoint({
    method: 'POST',
    path: '/regularizations',
    summary: 'Ask to add, replace or remove a punch',
    access: 'approved_employee',
    changes: ['regularization'],
    body: newRegularizationSchema,
    response: regularizationSchema,
    status: 201,
  }),
  createRegularizations: defineEndpoint({
    method: 'POST',
    path: '/regularizations/batch',
    summary:
      'Send up to 12 regularizations as one request; all are stored or none',
    access: 'approved_employee',
    changes: ['regularization'],
    body: z.object({
      regularizations: newRegularizationsSchema,
    }),
    response: z.object({ items: z.array(regularizationSchema) }),
    status: 201,
  }),
  withdrawRegularization: defineEndpoint({
    method: 'POST',
    path: '/regularizations/:id/withdraw',
    summary: 'Withdraw a pending regularization, and those sent with it',
    access: 'approved_employee',
    changes: ['regularization'],
    params: idParamsSchema,
    response: regularizationSchema,
  }),
};
