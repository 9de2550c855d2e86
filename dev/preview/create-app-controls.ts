import type { Device } from '../../src/device/device';
import { navigationRef } from '../../src/navigation/navigation-ref';
import { loadServices } from '../../src/services/services';
import type { AppControls } from './app-controls';

function getStackState() {
  const state = navigationRef.getRootState();
  if (!state) {
    throw new Error('navigationRef has no mounted navigator.');
  }
  return state;
}

export function createAppControls(device: Device): AppControls {
  return {
    openRoute(name, params) {
      const state = getStackState();
      const route = { key: crypto.randomUUID(), name, params };
      const baseRoutes = state.routes
        .slice(0, 1)
        .filter(firstRoute => firstRoute.name !== name);
      navigationRef.resetRoot({
        ...state,
        index: baseRoutes.length,
        routes: [...baseRoutes, route],
      });
      return getStackState().routes.at(-1)?.key === route.key;
    },
    listRouteNames() {
      const { routeNames, routes } = getStackState();
      const tabsRoute = routes.find(route => route.name === 'Tabs');
      return [...routeNames, ...(tabsRoute?.state?.routeNames ?? [])];
    },
    async isFetching() {
      const { queryClient } = await loadServices(device);
      return queryClient.isFetching() > 0;
    },
    async clearQueryCache() {
      const { queries } = await loadServices(device);
      queries.clearCache();
    },
  };
}
