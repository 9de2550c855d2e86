import type { Route } from '../http/route';

export const punchAdminRoutes: Route[] = [];
