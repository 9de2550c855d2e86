import type { Route } from '../http/route';

export const employeeAdminRoutes: Route[] = [];
