import type { Route } from '../http/route';

export const trackingAdminRoutes: Route[] = [];
