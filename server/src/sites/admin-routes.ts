import type { Route } from '../http/route';

export const siteAdminRoutes: Route[] = [];
