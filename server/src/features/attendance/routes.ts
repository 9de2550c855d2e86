import { attendanceEndpoints } from '@muster/domain/attendance/endpoints';
import { defineRoutes } from '../../core/http/route';
import { getAttendance } from './service';

export const attendanceRoutes = defineRoutes(attendanceEndpoints, {
  getAttendance: ({ context, actor, query }) =>
    getAttendance(context, actor, query),
});
