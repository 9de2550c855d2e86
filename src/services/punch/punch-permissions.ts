import type { AttendanceMode } from '@muster/domain/company/schemas';
import {
  requiresLocation,
  requiresSelfie,
} from '@muster/domain/punches/requirements';
import { requestPermission } from '../permissions/permission-query';
import type { Services } from '../types';

/** The system shows one prompt at a time, and none for a settled permission. */
export async function requestPunchPermissions(
  services: Services,
  mode: AttendanceMode,
): Promise<void> {
  if (requiresSelfie(mode)) {
    await requestPermission(services, 'camera');
  }
  if (requiresLocation(mode)) {
    await requestPermission(services, 'location');
  }
}
