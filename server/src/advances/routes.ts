import type { Route } from '../http/route';

export const advanceRoutes: Route[] = [];
