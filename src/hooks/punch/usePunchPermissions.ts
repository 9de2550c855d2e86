import type { AttendanceMode } from '@muster/domain/company/schemas';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { PermissionStatus } from '../../device/permissions';
import { requestPunchPermissions } from '../../services/punch/punch-permissions';
import { usePermission } from '../app/usePermission';
import { useServices } from '../app/useServices';

/**
 * Requests the permissions that `mode` needs, once `isEnabled`. A status other
 * than `granted` stays undefined until the prompts are answered.
 */
export function usePunchPermissions(mode: AttendanceMode, isEnabled: boolean) {
  const services = useServices();
  const camera = usePermission('camera');
  const location = usePermission('location');
  const {
    mutate: requestPermissions,
    variables: requestedMode,
    isPending,
  } = useMutation({
    mutationFn: (attendanceMode: AttendanceMode) =>
      requestPunchPermissions(services, attendanceMode),
  });
  const hasRequested = requestedMode === mode;

  useEffect(() => {
    if (isEnabled && !hasRequested) {
      requestPermissions(mode);
    }
  }, [isEnabled, hasRequested, mode, requestPermissions]);

  const isAnswered = hasRequested && !isPending;
  const getFinalStatus = (status: PermissionStatus | undefined) =>
    isAnswered || status === 'granted' ? status : undefined;

  return {
    camera: getFinalStatus(camera.status),
    location: getFinalStatus(location.status),
    openSettings: camera.openSettings,
  };
}
