import type { Route } from '../http/route';

export const taskAdminRoutes: Route[] = [];
