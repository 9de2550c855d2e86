import { scheduleEndpoints } from '@muster/domain/schedule/endpoints';
import { defineRoute } from '../../core/http/route';
import { getUnseenChanges, markChangesSeen } from '../plan-changes/service';
import { listHolidaysOfYear } from './holiday-service';
import { listRoster } from './roster-service';

export const scheduleRoutes = [
  defineRoute(scheduleEndpoints.listRoster, ({ context, actor, query }) =>
    listRoster(context, actor, query),
  ),
  defineRoute(scheduleEndpoints.getUnseenChanges, ({ context, actor }) =>
    getUnseenChanges(context, actor),
  ),
  defineRoute(scheduleEndpoints.markChangesSeen, ({ context, actor, params }) =>
    markChangesSeen(context, actor, params.id),
  ),
  defineRoute(scheduleEndpoints.listHolidays, ({ context, actor, query }) =>
    listHolidaysOfYear(context, actor, query),
  ),
];
