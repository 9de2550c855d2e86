import type { Route } from '../http/route';

export const auditAdminRoutes: Route[] = [];
