import { timesheetEndpoints } from '@muster/domain/timesheets/endpoints';
import { defineRoutes } from '../../core/http/route';
import { confirmTimesheet, getTimesheet } from './service';

export const timesheetRoutes = defineRoutes(timesheetEndpoints, {
  getTimesheet: ({ context, actor, params }) =>
    getTimesheet(context, actor, params.month),
  confirmTimesheet: ({ context, actor, params, body }) =>
    confirmTimesheet(context, actor, params.month, body.figures_digest),
});
