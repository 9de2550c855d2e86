import type { Route } from '../http/route';

export const advanceAdminRoutes: Route[] = [];
