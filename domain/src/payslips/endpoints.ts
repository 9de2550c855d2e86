import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { idParamsSchema, monthSchema } from '../api/fields';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import { PDF_MIME_TYPE } from '../media/mime-types';
import { comparedPayslipSchema, yearToDateSchema } from './schemas';

export function getPayslipFileName(month: string): string {
  return `payslip-${month}.pdf`;
}

export const payslipEndpoints = {
  listPayslips: defineEndpoint({
    method: 'GET',
    path: '/payslips',
    summary: "List the employee's payslips, latest month first",
    access: 'employee',
    admitsLeavers: true,
    reads: ['payslip', 'timesheet'],
    query: pageQuerySchema,
    response: createPageSchema(comparedPayslipSchema),
  }),
  getYearToDate: defineEndpoint({
    method: 'GET',
    path: '/payslips/ytd',
    summary: 'Total the fiscal year up to a month, by default the current one',
    access: 'employee',
    admitsLeavers: true,
    reads: ['company', 'payslip'],
    query: z.object({ month: monthSchema.optional() }),
    response: yearToDateSchema,
  }),
  getPayslip: defineEndpoint({
    method: 'GET',
    path: '/payslips/:id',
    summary: 'Get a payslip, with its changes since the previous one',
    access: 'employee',
    admitsLeavers: true,
    reads: ['payslip', 'timesheet'],
    params: idParamsSchema,
    response: comparedPayslipSchema,
  }),
  downloadPayslip: defineEndpoint({
    method: 'GET',
    path: '/payslips/:id/pdf',
    summary: 'Download a payslip as a PDF',
    access: 'employee',
    admitsLeavers: true,
    params: idParamsSchema,
    download: { mimeTypes: [PDF_MIME_TYPE] },
  }),
};
