import { payslipAdminEndpoints as endpoints } from '@muster/domain/payslips/admin-endpoints';
import { defineRoute } from '../../core/http/route';
import { publishPayslip, retractPayslip } from './publish';
import { getPayslip, getPayslipPdf, listCheckedPayslips } from './service';

export const payslipAdminRoutes = [
  defineRoute(endpoints.listPayslips, ({ context, actor, query }) =>
    listCheckedPayslips(context, actor, query),
  ),
  defineRoute(endpoints.publishPayslip, ({ context, actor, body }) =>
    publishPayslip(context, actor, body),
  ),
  defineRoute(endpoints.getPayslip, ({ context, actor, params }) =>
    getPayslip(context, actor, params.id),
  ),
  defineRoute(
    endpoints.retractPayslip,
    async ({ context, actor, params, query }) => {
      await retractPayslip(context, actor, params.id, query);
    },
  ),
  defineRoute(endpoints.downloadPayslip, ({ context, actor, params }) =>
    getPayslipPdf(context, actor, params.id),
  ),
];
