import type { Route } from '../http/route';

export const ticketAdminRoutes: Route[] = [];
