import { scheduleEndpoints } from '@muster/domain/schedule/endpoints';
import { defineRoutes } from '../../core/http/route';
import { markReadUpTo } from '../notifications/service';
import { getUnseenChanges } from '../plan-changes/service';
import { listHolidaysOfYear } from './holiday-service';
import { listRoster } from './roster-service';

export const scheduleRoutes = defineRoutes(scheduleEndpoints, {
  listRoster: ({ context, actor, query }) => listRoster(context, actor, query),
  getUnseenChanges: ({ context, actor }) => getUnseenChanges(context, actor),
  markChangesSeen: ({ context, actor, params }) =>
    markReadUpTo(context, actor, 'plan_change', params.id),
  listHolidays: ({ context, actor, query }) =>
    listHolidaysOfYear(context, actor, query),
});
