import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import type {
  PermissionName,
  PermissionStatus,
} from '../../device/permissions';
import {
  buildPermissionQuery,
  requestPermission,
} from '../../services/permissions/permission-query';
import { useServices } from './useServices';

interface Permission {
  /** Undefined until the first check completes. */
  status: PermissionStatus | undefined;
  /** Shows the system's prompt, without locking the app. */
  requestPermission(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

/** A permission's status, checked again at each return to the foreground. */
export function usePermission(name: PermissionName): Permission {
  const services = useServices();
  const { data: status } = useQuery(buildPermissionQuery(services, name));
  return {
    status,
    requestPermission: useCallback(
      () => requestPermission(services, name),
      [services, name],
    ),
    openSettings: useCallback(
      () => services.device.permissions.openSettings(),
      [services],
    ),
  };
}
