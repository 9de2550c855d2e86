import type { Route } from '../http/route';

export const leaveRoutes: Route[] = [];
