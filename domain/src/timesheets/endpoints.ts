import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { monthParamsSchema, timesheetSchema } from './schemas';

export const timesheetEndpoints = {
  getTimesheet: defineEndpoint({
    method: 'GET',
    path: '/timesheets/:month',
    summary:
      'Get the paid days and overtime of the pay period that ends in a month',
    access: 'employee',
    admitsLeavers: true,
    reads: [
      'company',
      'employee',
      'holiday',
      'leave_request',
      'punch',
      'regularization',
      'shift',
      'timesheet',
    ],
    params: monthParamsSchema,
    response: timesheetSchema,
  }),
  confirmTimesheet: defineEndpoint({
    method: 'POST',
    path: '/timesheets/:month/confirm',
    summary: 'Confirm the figures of a pay period that has ended',
    access: 'approved_employee',
    changes: ['timesheet'],
    params: monthParamsSchema,
    // With the digest, figures that the employee has not seen are refused.
    body: z.object({ figures_digest: z.string().optional() }).default({}),
    response: timesheetSchema,
  }),
};
