import type { Route } from '../http/route';

export const announcementRoutes: Route[] = [];
