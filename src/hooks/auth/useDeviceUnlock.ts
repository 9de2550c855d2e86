import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsForeground } from '../app/useIsForeground';
import { useServices } from '../app/useServices';

/** Opens the phone's unlock prompt once by itself, and again on request. */
export function useDeviceUnlock() {
  const { lock } = useServices();
  const isForeground = useIsForeground();
  const {
    mutate: openPrompt,
    data: result,
    isIdle,
    isPending,
    isError,
  } = useMutation({ mutationFn: lock.unlockWithDevice });

  useEffect(() => {
    if (isForeground && isIdle) {
      openPrompt();
    }
  }, [isForeground, isIdle, openPrompt]);

  return {
    openPrompt,
    isPromptOpen: isPending,
    hasFailed: isError || result === 'failed',
  };
}
