import { useCallback, useEffect, useRef, useState } from 'react';
import type { Selfie, ViewfinderHandle } from '../../device/camera';
import type { Captured } from '../../services/punch/evidence';
import { useDevice } from '../app/useDevice';

const CAMERA_TIMEOUT_MS = 20_000;

export type CameraStatus = 'starting' | 'ready' | 'capturing' | 'camera_error';

/** `viewfinderProps` is null while the viewfinder must be unmounted. */
export function useCamera(isEnabled: boolean) {
  const { clock, files } = useDevice();
  const ref = useRef<ViewfinderHandle>(null);
  const [status, setStatus] = useState<CameraStatus>('starting');
  const onReady = useCallback(() => setStatus('ready'), []);
  const onError = useCallback(() => setStatus('camera_error'), []);

  useEffect(() => {
    if (!isEnabled) {
      setStatus('starting');
    }
  }, [isEnabled]);

  useEffect(() => {
    if (!isEnabled || status === 'ready' || status === 'camera_error') {
      return undefined;
    }
    const timer = setTimeout(onError, CAMERA_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isEnabled, status, onError]);

  /** Resolves null on failure, and when the viewfinder closed meanwhile. */
  async function captureSelfie(): Promise<Captured<Selfie> | null> {
    if (!ref.current) {
      return null;
    }
    const capturedAtMs = clock.takeReading().uptimeMs;
    setStatus('capturing');
    try {
      const selfie = await ref.current.captureSelfie();
      if (ref.current) {
        onReady();
        return { ...selfie, capturedAtMs };
      }
      await files.deleteTemporaryFile(selfie.uri);
    } catch {
      if (ref.current) {
        onError();
      }
    }
    return null;
  }

  const isActive = isEnabled && status !== 'camera_error';
  return {
    status,
    viewfinderProps: isActive ? { ref, isActive, onReady, onError } : null,
    captureSelfie,
    restartCamera: () => setStatus('starting'),
  };
}
