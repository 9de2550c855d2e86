import type { Route } from '../http/route';

export const scheduleAdminRoutes: Route[] = [];
