import { z } from 'zod';
import { defineAdminEndpoint, toAdminEndpoint } from '../api/endpoint';
import { createTextSchema, idParamsSchema, monthSchema } from '../api/fields';
import { adminListQuerySchema, createPageSchema } from '../api/pagination';
import { payslipEndpoints } from './endpoints';
import {
  checkedPayslipSchema,
  comparedPayslipSchema,
  newPayslipSchema,
} from './schemas';

const listQuerySchema = adminListQuerySchema.extend({
  month: monthSchema.optional(),
});

export type PayslipListQuery = z.output<typeof listQuerySchema>;

export const retractionSchema = z.object({
  /** For the audit log; the employee does not see it. */
  reason: createTextSchema(1000).optional(),
});

export type Retraction = z.output<typeof retractionSchema>;

export const payslipAdminEndpoints = {
  listPayslips: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/payslips',
    summary: 'List payslips, latest month first',
    query: listQuerySchema,
    response: createPageSchema(checkedPayslipSchema),
  }),
  publishPayslip: defineAdminEndpoint({
    method: 'PUT',
    path: '/admin/payslips',
    summary: "Publish or replace an employee's payslip for a month",
    body: newPayslipSchema,
    response: checkedPayslipSchema,
  }),
  getPayslip: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/payslips/:id',
    summary: "Get any employee's payslip",
    params: idParamsSchema,
    response: comparedPayslipSchema,
  }),
  retractPayslip: defineAdminEndpoint({
    method: 'DELETE',
    path: '/admin/payslips/:id',
    summary: 'Retract a payslip, which then remains only in the audit log',
    params: idParamsSchema,
    query: retractionSchema,
  }),
  downloadPayslip: toAdminEndpoint(payslipEndpoints.downloadPayslip),
};
