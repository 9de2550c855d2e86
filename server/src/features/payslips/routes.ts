import { payslipEndpoints } from '@muster/domain/payslips/endpoints';
import { defineRoutes } from '../../core/http/route';
import {
  getPayslip,
  getPayslipPdf,
  getYearToDate,
  listPayslips,
} from './service';

export const payslipRoutes = defineRoutes(payslipEndpoints, {
  listPayslips: ({ context, actor, query }) =>
    listPayslips(context, actor, query),
  // Precedes getPayslip, whose `:id` would match "ytd".
  getYearToDate: ({ context, actor, query }) =>
    getYearToDate(context, actor, query.month),
  getPayslip: ({ context, actor, params }) =>
    getPayslip(context, actor, params.id),
  downloadPayslip: ({ context, actor, params }) =>
    getPayslipPdf(context, actor, params.id),
});
