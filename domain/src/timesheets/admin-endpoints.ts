import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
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
  listTimesheets: defineEndpoint({
    method: 'GET',
    path: '/admin/timesheets',
    summary:
      "List a pay period's timesheets, with their exceptions and confirmations",
    access: 'admin',
    query: listQuerySchema,
    response: createPageSchema(timesheetSchema),
  }),
  listPayPeriods: defineEndpoint({
    method: 'GET',
    path: '/admin/pay-periods',
    summary:
      'List the pay periods, from the current one back to the first that was closed',
    access: 'admin',
    response: z.object({ items: z.array(periodStateSchema) }),
  }),
  closePayPeriod: defineEndpoint({
    method: 'POST',
    path: '/admin/pay-periods/:month/close',
    summary:
      'Store every timesheet of a pay period; with exceptions, a 409 lists them in its details',
    access: 'admin',
    params: monthParamsSchema,
    body: z.object({ accept_exceptions: z.boolean().optional() }).default({}),
    response: periodStateSchema,
  }),
  reopenPayPeriod: defineEndpoint({
    method: 'POST',
    path: '/admin/pay-periods/:month/reopen',
    summary: 'Reopen the latest closed pay period',
    access: 'admin',
    params: monthParamsSchema,
    body: z.object({ reason: createTextSchema(1000) }),
    response: periodStateSchema,
  }),
};
