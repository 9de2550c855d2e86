import { attendanceEndpoints } from '@muster/domain/attendance/endpoints';
import { defineRoute } from '../../core/http/route';
import { getAttendance } from './service';

export const attendanceRoutes = [
  defineRoute(attendanceEndpoints.getAttendance, ({ context, actor, query }) =>
    getAttendance(context, actor, query),
  ),
];
