import { isAccuracySufficient } from '@muster/domain/punches/requirements';
import { useEffect, useState } from 'react';
import type { PermissionStatus } from '../../device/permissions';
import type { PositionFailure } from '../../device/position';
import {
  watchFreshPosition,
  type PositionReading,
} from '../../services/punch/position-watch';
import { useDevice } from '../app/useDevice';

export type LocationStatus =
  PositionFailure | 'approximate' | 'searching' | 'inaccurate' | 'accepted';

export type LocationCheck = ReturnType<typeof useLocationCheck>;

interface LocationCheckOptions {
  /** Turning it off stops the GPS and discards the fix. */
  isEnabled: boolean;
  permission: PermissionStatus | undefined;
}

function getStatus(
  permission: PermissionStatus | undefined,
  reading: PositionReading | 'searching',
): LocationStatus {
  if (permission === 'denied' || permission === 'blocked') {
    return 'permission_denied';
  }
  if (permission === 'approximate') {
    return 'approximate';
  }
  if (typeof reading === 'string') {
    return reading;
  }
  return isAccuracySufficient(reading.accuracyMeters)
    ? 'accepted'
    : 'inaccurate';
}

export function useLocationCheck({
  isEnabled,
  permission,
}: LocationCheckOptions) {
  const device = useDevice();
  const [reading, setReading] = useState<PositionReading | 'searching'>(
    'searching',
  );
  const [restartCount, setRestartCount] = useState(0);
  const isWatching = isEnabled && permission === 'granted';

  useEffect(() => {
    if (!isWatching) {
      return undefined;
    }
    const stopWatching = watchFreshPosition(device, setReading);
    return () => {
      stopWatching();
      setReading('searching');
    };
  }, [device, isWatching, restartCount]);

  return {
    status: getStatus(permission, reading),
    fix: typeof reading === 'string' ? null : reading,
    restartWatch: () => setRestartCount(count => count + 1),
  };
}
