import { scheduleAdminEndpoints as endpoints } from '@muster/domain/schedule/admin-endpoints';
import { defineRoute } from '../../core/http/route';
import { listHolidays } from './holiday-queries';
import { createHoliday, deleteHoliday, updateHoliday } from './holiday-service';
import { listEmployeeRoster } from './roster-service';
import { listShifts } from './shift-queries';
import { deleteShift, putShifts } from './shift-service';

export const scheduleAdminRoutes = [
  defineRoute(endpoints.putShifts, ({ context, actor, body }) =>
    putShifts(context, actor, body.shifts),
  ),
  defineRoute(endpoints.listShifts, ({ context, actor, query }) =>
    listShifts(context.db, actor.companyId, query),
  ),
  defineRoute(endpoints.deleteShift, ({ context, actor, params }) =>
    deleteShift(context, actor, params.id, params.date),
  ),
  defineRoute(
    endpoints.listEmployeeRoster,
    ({ context, actor, params, query }) =>
      listEmployeeRoster(context, actor, params.id, query),
  ),
  defineRoute(endpoints.createHoliday, ({ context, actor, body }) =>
    createHoliday(context, actor, body),
  ),
  defineRoute(endpoints.updateHoliday, ({ context, actor, params, body }) =>
    updateHoliday(context, actor, params.id, body),
  ),
  defineRoute(endpoints.deleteHoliday, ({ context, actor, params }) =>
    deleteHoliday(context, actor, params.id),
  ),
  defineRoute(endpoints.listHolidays, ({ context, actor, query }) =>
    listHolidays(context.db, actor.companyId, query),
  ),
];
