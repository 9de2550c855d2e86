import { timesheetAdminEndpoints as endpoints } from '@muster/domain/timesheets/admin-endpoints';
import { defineRoute } from '../../core/http/route';
import {
  closePayPeriod,
  listPayPeriods,
  reopenPayPeriod,
} from './period-service';
import { listTimesheets } from './service';

export const timesheetAdminRoutes = [
  defineRoute(endpoints.listTimesheets, ({ context, actor, query }) =>
    listTimesheets(context, actor, query),
  ),
  defineRoute(endpoints.listPayPeriods, ({ context, actor }) =>
    listPayPeriods(context, actor),
  ),
  defineRoute(endpoints.closePayPeriod, ({ context, actor, params, body }) =>
    closePayPeriod(context, actor, params.month, body),
  ),
  defineRoute(endpoints.reopenPayPeriod, ({ context, actor, params, body }) =>
    reopenPayPeriod(context, actor, params.month, body.reason),
  ),
];
