import { timesheetAdminEndpoints } from '@muster/domain/timesheets/admin-endpoints';
import { defineRoutes } from '../../core/http/route';
import {
  closePayPeriod,
  listPayPeriods,
  reopenPayPeriod,
} from './period-service';
import { listTimesheets } from './service';

export const timesheetAdminRoutes = defineRoutes(timesheetAdminEndpoints, {
  listTimesheets: ({ context, actor, query }) =>
    listTimesheets(context, actor, query),
  listPayPeriods: ({ context, actor }) => listPayPeriods(context, actor),
  closePayPeriod: ({ context, actor, params, body }) =>
    closePayPeriod(context, actor, params.month, body),
  reopenPayPeriod: ({ context, actor, params, body }) =>
    reopenPayPeriod(context, actor, params.month, body.reason),
});
