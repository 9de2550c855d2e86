import type { Route } from '../http/route';

export const authRoutes: Route[] = [];
