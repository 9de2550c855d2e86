import type { Route } from '../http/route';

export const healthRoutes: Route[] = [];
