import type { Route } from '../http/route';

export const trackingRoutes: Route[] = [];
