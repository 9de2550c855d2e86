import type { Route } from '../http/route';

export const attendanceAdminRoutes: Route[] = [];
