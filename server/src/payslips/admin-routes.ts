import type { Route } from '../http/route';

export const payslipAdminRoutes: Route[] = [];
