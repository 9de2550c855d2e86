import { scheduleEndpoints } from '@muster/domain/schedule/endpoints';
import { defineRoute } from '../../core/http/route';
import { listHolidaysOfYear } from './holiday-service';
import { listRoster } from './roster-service';

export const scheduleRoutes = [
  defineRoute(scheduleEndpoints.listRoster, ({ context, actor, query }) =>
    listRoster(context, actor, query),
  ),
  defineRoute(scheduleEndpoints.listHolidays, ({ context, actor, query }) =>
    listHolidaysOfYear(context, actor, query),
  ),
];
