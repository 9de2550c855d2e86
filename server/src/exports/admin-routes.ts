import type { Route } from '../http/route';

export const exportAdminRoutes: Route[] = [];
