import { defineEndpoint } from '../api/endpoint';
import { idParamsSchema } from '../api/fields';
import { createPageSchema, datedListQuerySchema } from '../api/pagination';
import {
  advanceEligibilitySchema,
  advanceSchema,
  advanceStatusSchema,
  newAdvanceSchema,
} from './schemas';

export const advanceEndpoints = {
  listAdvances: defineEndpoint({
    method: 'GET',
    path: '/advances',
    summary: "List the employee's salary advances, newest first",
    access: 'employee',
    admitsLeavers: true,
    reads: ['advance', 'payslip'],
    query: datedListQuerySchema.extend({
      status: advanceStatusSchema.optional(),
    }),
    response: createPageSchema(advanceSchema),
  }),
  getEligibility: defineEndpoint({
    method: 'GET',
    path: '/advances/eligibility',
    summary:
      'Get the cap on a new advance, the pending one, and those not yet repaid',
    access: 'employee',
    reads: ['advance', 'payslip'],
    response: advanceEligibilitySchema,
  }),
  getAdvance: defineEndpoint({
    method: 'GET',
    path: '/advances/:id',
    summary: 'Get a salary advance',
    access: 'employee',
    admitsLeavers: true,
    reads: ['advance', 'payslip'],
    params: idParamsSchema,
    response: advanceSchema,
  }),
  createAdvance: defineEndpoint({
    method: 'POST',
    path: '/advances',
    summary: 'Request a salary advance',
    access: 'approved_employee',
    changes: ['advance'],
    body: newAdvanceSchema,
    response: advanceSchema,
    status: 201,
  }),
};
