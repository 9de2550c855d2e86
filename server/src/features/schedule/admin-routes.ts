import { scheduleAdminEndpoints } from '@muster/domain/schedule/admin-endpoints';
import { defineRoutes } from '../../core/http/route';
import { listHolidays } from './holiday-queries';
import { createHoliday, deleteHoliday, updateHoliday } from './holiday-service';
import { listEmployeeRoster } from './roster-service';
import { listShifts } from './shift-queries';
import { deleteShift, putShifts } from './shift-service';

export const scheduleAdminRoutes = defineRoutes(scheduleAdminEndpoints, {
  putShifts: ({ context, actor, body }) =>
    putShifts(context, actor, body.shifts),
  listShifts: ({ context, actor, query }) =>
    listShifts(context.db, actor.companyId, query),
  deleteShift: ({ context, actor, params }) =>
    deleteShift(context, actor, params.id, params.date),
  listEmployeeRoster: ({ context, actor, params, query }) =>
    listEmployeeRoster(context, actor, params.id, query),
  createHoliday: ({ context, actor, body }) =>
    createHoliday(context, actor, body),
  updateHoliday: ({ context, actor, params, body }) =>
    updateHoliday(context, actor, params.id, body),
  deleteHoliday: ({ context, actor, params }) =>
    deleteHoliday(context, actor, params.id),
  listHolidays: ({ context, actor, query }) =>
    listHolidays(context.db, actor.companyId, query),
});
