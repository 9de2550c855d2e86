import type { Route } from '../http/route';

export const announcementAdminRoutes: Route[] = [];
