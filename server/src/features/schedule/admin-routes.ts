import { scheduleAdminEndpoints as endpoints } from '@muster/domain/schedule/admin-endpoints';
import { defineRoute } from '../../core/http/route';
import { listHolidays } from './holiday-queries';
import { createHoliday, deleteHoliday } from './holiday-service';
import { listShifts } from './shift-queries';
import { putShifts } from './shift-service';

export const scheduleAdminRoutes = [
  defineRoute(endpoints.putShifts, ({ context, actor, body }) =>
    putShifts(context, actor, body.shifts),
  ),
  defineRoute(endpoints.listShifts, ({ context, actor, query }) =>
    listShifts(context.db, actor.companyId, query),
  ),
  defineRoute(endpoints.createHoliday, ({ context, actor, body }) =>
    createHoliday(context, actor, body),
  ),
  defineRoute(endpoints.deleteHoliday, ({ context, actor, params }) =>
    deleteHoliday(context, actor, params.id),
  ),
  defineRoute(endpoints.listHolidays, ({ context, actor, query }) =>
    listHolidays(context.db, actor.companyId, query),
  ),
];
