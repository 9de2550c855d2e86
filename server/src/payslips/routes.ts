import type { Route } from '../http/route';

export const payslipRoutes: Route[] = [];
