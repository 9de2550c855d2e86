import type { Route } from '../http/route';

export const leaveAdminRoutes: Route[] = [];
