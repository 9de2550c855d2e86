import type { Route } from '../http/route';

export const homeRoutes: Route[] = [];
