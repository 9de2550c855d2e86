import type { Route } from '../http/route';

export const expenseRoutes: Route[] = [];
