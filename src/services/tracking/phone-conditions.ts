import type { LocationAccess } from '@muster/domain/tracking/policy';
import { QueryObserver } from '@tanstack/query-core';
import type { Device } from '../../device/device';
import type { PermissionStatus } from '../../device/permissions';
import type { TrackerHealth } from '../../device/tracker';
import type { Unsubscribe } from '../../device/types';
import { combineSubscriptions } from '../events/subscriptions';
import { buildPermissionQuery } from '../permissions/permission-query';
import type { Services } from '../types';

const TRACKING_PERMISSIONS = [
  'location',
  'backgroundLocation',
  'notifications',
] as const;

export interface PhoneConditions {
  locationAccess: LocationAccess;
  isApproximate: boolean;
  canNotify: boolean;
  batteryPercent: number | null;
}

export function isLocationAllowed(status: PermissionStatus): boolean {
  return status === 'granted' || status === 'approximate';
}

/** Asks the system each time, since a permission can change in the background. */
export async function readPhoneConditions({
  permissions,
  system,
}: Device): Promise<PhoneConditions> {
  const [foreground, background, notifications, batteryPercent] =
    await Promise.all([
      permissions.checkPermission('location'),
      permissions.checkPermission('backgroundLocation'),
      permissions.checkPermission('notifications'),
      system.getBatteryPercent(),
    ]);
  const grantedAccess = background === 'granted' ? 'always' : 'while_in_use';
  return {
    locationAccess: isLocationAllowed(foreground) ? grantedAccess : 'none',
    isApproximate: foreground === 'approximate',
    canNotify: notifications === 'granted',
    batteryPercent,
  };
}

/** Null when the tracker fails, which the status must still be able to report. */
export function readTrackerHealth({
  tracker,
}: Device): Promise<TrackerHealth | null> {
  return tracker.getHealth().catch(error => {
    console.warn('Reading the tracker health failed.', error);
    return null;
  });
}

export function onTrackingPermissionChange(
  services: Services,
  listener: () => void,
): Unsubscribe {
  return combineSubscriptions(
    TRACKING_PERMISSIONS.map(name =>
      new QueryObserver(services.queryClient, {
        ...buildPermissionQuery(services, name),
        notifyOnChangeProps: ['data'],
      }).subscribe(() => listener()),
    ),
  );
}
