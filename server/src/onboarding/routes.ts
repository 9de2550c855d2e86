import type { Route } from '../http/route';

export const onboardingRoutes: Route[] = [];
