import type { Route } from '../http/route';

export const attendanceRoutes: Route[] = [];
