import type {
  PermissionName,
  PermissionStatus,
} from '../../device/permissions';
import type { Services } from '../types';

/** Options for `useQuery` or, outside React, for a `QueryObserver`. */
export function buildPermissionQuery(
  { device, queryClient }: Services,
  name: PermissionName,
) {
  const queryKey = ['permission', name];
  return {
    queryKey,
    staleTime: 0,
    async queryFn(): Promise<PermissionStatus> {
      const status = await device.permissions.checkPermission(name);
      // Android's check reports a blocked permission as `denied`.
      const wasBlocked = queryClient.getQueryData(queryKey) === 'blocked';
      return status === 'denied' &&
        wasBlocked &&
        device.system.platform === 'android'
        ? 'blocked'
        : status;
    },
  };
}

/** Shows the system's prompt, and publishes the result to every observer. */
export async function requestPermission(
  services: Services,
  name: PermissionName,
): Promise<PermissionStatus> {
  const { device, lock, queryClient } = services;
  const status = await lock.runWithoutLocking(() =>
    device.permissions.requestPermission(name),
  );
  queryClient.setQueryData(
    buildPermissionQuery(services, name).queryKey,
    status,
  );
  return status;
}
