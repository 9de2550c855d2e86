import type { Route } from '../http/route';

export const scheduleRoutes: Route[] = [];
