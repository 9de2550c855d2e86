import type { Route } from '../http/route';

export const changeRoutes: Route[] = [];
