import type { Route } from '../http/route';

export const regularizationAdminRoutes: Route[] = [];
