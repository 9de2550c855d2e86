import { attendanceAdminEndpoints as endpoints } from '@muster/domain/attendance/admin-endpoints';
import { defineRoute } from '../../core/http/route';
import { listAttendance } from './service';

export const attendanceAdminRoutes = [
  defineRoute(endpoints.listAttendance, ({ context, actor, query }) =>
    listAttendance(context, actor, query),
  ),
];
