import { timesheetEndpoints as endpoints } from '@muster/domain/timesheets/endpoints';
import { defineRoute } from '../../core/http/route';
import { confirmTimesheet, getTimesheet } from './service';

export const timesheetRoutes = [
  defineRoute(endpoints.getTimesheet, ({ context, actor, params }) =>
    getTimesheet(context, actor, params.month),
  ),
  defineRoute(endpoints.confirmTimesheet, ({ context, actor, params, body }) =>
    confirmTimesheet(context, actor, params.month, body.figures_digest),
  ),
];
