import type { Route } from '../http/route';

export const mediaAdminRoutes: Route[] = [];
