import type { Route } from '../http/route';

export const changeAdminRoutes: Route[] = [];
