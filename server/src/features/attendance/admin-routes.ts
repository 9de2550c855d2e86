import { attendanceAdminEndpoints } from '@muster/domain/attendance/admin-endpoints';
import { defineRoutes } from '../../core/http/route';
import { listAttendance } from './service';

export const attendanceAdminRoutes = defineRoutes(attendanceAdminEndpoints, {
  listAttendance: ({ context, actor, query }) =>
    listAttendance(context, actor, query),
});
