import { payslipAdminEndpoints } from '@muster/domain/payslips/admin-endpoints';
import { defineRoutes } from '../../core/http/route';
import { publishPayslip, retractPayslip } from './publish';
import { getPayslip, getPayslipPdf, listCheckedPayslips } from './service';

export const payslipAdminRoutes = defineRoutes(payslipAdminEndpoints, {
  listPayslips: ({ context, actor, query }) =>
    listCheckedPayslips(context, actor, query),
  publishPayslip: ({ context, actor, body }) =>
    publishPayslip(context, actor, body),
  getPayslip: ({ context, actor, params }) =>
    getPayslip(context, actor, params.id),
  retractPayslip: ({ context, actor, params, query }) =>
    retractPayslip(context, actor, params.id, query),
  downloadPayslip: ({ context, actor, params }) =>
    getPayslipPdf(context, actor, params.id),
});
