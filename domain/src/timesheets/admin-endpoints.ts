import { z } from 'zod';
import { defineAdminEndpoint } from '../api/endpoint';
import { createTextSchema, idSchema, monthSchema } from '../api/fields';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import {
  monthParamsSchema,
  periodStateSchema,
  timesheetSchema,
} from './schemas';

const listQuerySchema = pageQuerySchema.extend({
  month: monthSchema,
  employee_id: idSchema.optional(),
});

export type TimesheetListQuery = z.output<typeof listQuerySchema>;

export const timesheetAdminEndpoints = {
  listTimesheets: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/timesheets',
    summary:
      "List a pay period's timesheets, with their exceptions and confirmations",
    query: listQuerySchema,
    response: createPageSchema(timesheetSchema),
  }),
  listPayPeriods: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/pay-periods',
    summary:
      'List the pay periods, from the current one back to the first that was closed',
    response: z.object({ items: z.array(periodStateSchema) }),
  }),
  closePayPeriod: defineAdminEndpoint({
    method: 'POST',
    path: '/admin/pay-periods/:month/close',
    summary:
      'Store every timesheet of a pay period; with exceptions, a 409 lists them in its details',
    params: monthParamsSchema,
    body: z.object({ accept_exceptions: z.boolean().optional() }).default({}),
    response: periodStateSchema,
  }),
  reopenPayPeriod: defineAdminEndpoint({
    method: 'POST',
    path: '/admin/pay-periods/:month/reopen',
    summary: 'Reopen the latest closed pay period',
    params: monthParamsSchema,
    body: z.object({ reason: createTextSchema(1000) }),
    response: periodStateSchema,
  }),
};
