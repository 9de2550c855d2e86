import type { Route } from '../http/route';

export const importAdminRoutes: Route[] = [];
