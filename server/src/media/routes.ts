import type { Route } from '../http/route';

export const mediaRoutes: Route[] = [];
