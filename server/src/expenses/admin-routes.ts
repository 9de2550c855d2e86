import type { Route } from '../http/route';

export const expenseAdminRoutes: Route[] = [];
