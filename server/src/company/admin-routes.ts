import type { Route } from '../http/route';

export const companyAdminRoutes: Route[] = [];
