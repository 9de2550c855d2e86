import type { Route } from '../http/route';

export const taskRoutes: Route[] = [];
