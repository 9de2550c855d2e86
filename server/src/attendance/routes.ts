import { attendanceEndpoints } from '@muster/domain/attendance/endpoints';
import { defineRoute } from '../http/route';
import { getAttendance } from './service';

export const attendanceRoutes = [
  defineRoute(attendanceEndpoints.getAttendance, ({ context, actor, query }) =>
    getAttendance(context, actor, query),
  ),
];
