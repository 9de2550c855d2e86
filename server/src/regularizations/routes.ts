import type { Route } from '../http/route';

export const regularizationRoutes: Route[] = [];
