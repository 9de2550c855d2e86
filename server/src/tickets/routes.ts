import type { Route } from '../http/route';

export const ticketRoutes: Route[] = [];
