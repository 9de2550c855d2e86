import { payslipEndpoints } from '@muster/domain/payslips/endpoints';
import { defineRoute } from '../../core/http/route';
import {
  getPayslip,
  getPayslipPdf,
  getYearToDate,
  listPayslips,
} from './service';

export const payslipRoutes = [
  defineRoute(payslipEndpoints.listPayslips, ({ context, actor, query }) =>
    listPayslips(context, actor, query),
  ),
  // Precedes getPayslip, whose `:id` would match "ytd".
  defineRoute(payslipEndpoints.getYearToDate, ({ context, actor, query }) =>
    getYearToDate(context, actor, query.month),
  ),
  defineRoute(payslipEndpoints.getPayslip, ({ context, actor, params }) =>
    getPayslip(context, actor, params.id),
  ),
  defineRoute(payslipEndpoints.downloadPayslip, ({ context, actor, params }) =>
    getPayslipPdf(context, actor, params.id),
  ),
];
