import { isFaceCountValid } from '@muster/domain/punches/requirements';
import { useCallback, useEffect, useState } from 'react';
import type { Selfie } from '../../device/camera';
import type { PermissionStatus } from '../../device/permissions';
import {
  MAX_SELFIE_AGE_MS,
  type Captured,
} from '../../services/punch/evidence';
import { useCamera, type CameraStatus } from './useCamera';

export type SelfieStatus =
  | CameraStatus
  | 'denied'
  | 'expired'
  | 'no_face'
  | 'multiple_faces'
  | 'accepted';

export type SelfieCheck = ReturnType<typeof useSelfieCheck>;

interface SelfieCheckOptions {
  /** Turning it off closes the camera and expires the selfie. */
  isEnabled: boolean;
  permission: PermissionStatus | undefined;
  deleteSelfie(uri: string): void;
}

function getFaceStatus(faceCount: number): SelfieStatus {
  if (isFaceCountValid(faceCount)) {
    return 'accepted';
  }
  return faceCount === 0 ? 'no_face' : 'multiple_faces';
}

export function useSelfieCheck({
  isEnabled,
  permission,
  deleteSelfie,
}: SelfieCheckOptions) {
  const camera = useCamera(isEnabled && permission === 'granted');
  const [capture, setCapture] = useState<Captured<Selfie> | 'expired' | null>(
    null,
  );
  const selfie = capture === 'expired' ? null : capture;
  const expireSelfie = useCallback(() => setCapture('expired'), []);

  useEffect(() => {
    if (!selfie) {
      return undefined;
    }
    const timer = setTimeout(expireSelfie, MAX_SELFIE_AGE_MS);
    return () => {
      clearTimeout(timer);
      deleteSelfie(selfie.uri);
    };
  }, [selfie, expireSelfie, deleteSelfie]);

  useEffect(() => {
    if (selfie && !isEnabled) {
      expireSelfie();
    }
  }, [selfie, isEnabled, expireSelfie]);

  function getStatus(): SelfieStatus {
    if (permission === 'denied' || permission === 'blocked') {
      return 'denied';
    }
    if (selfie) {
      return getFaceStatus(selfie.faceCount);
    }
    return capture === 'expired' && camera.status === 'ready'
      ? 'expired'
      : camera.status;
  }

  return {
    status: getStatus(),
    selfie,
    viewfinderProps: camera.viewfinderProps,
    takeSelfie: async () => setCapture(await camera.captureSelfie()),
    discardSelfie: () => setCapture(null),
    expireSelfie,
    restartCamera: camera.restartCamera,
  };
}
