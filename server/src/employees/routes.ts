import type { Route } from '../http/route';

export const employeeRoutes: Route[] = [];
