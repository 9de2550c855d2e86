import type { Route } from '../http/route';

export const punchRoutes: Route[] = [];
