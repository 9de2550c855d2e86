import { useMutation } from '@tanstack/react-query';
import { usePermission } from '../app/usePermission';
import { usePreferences } from '../app/usePreferences';

export function usePermissionsPrimer(onFinish: () => void) {
  const { updatePreferences } = usePreferences();
  const permissions = [
    { name: 'camera', ...usePermission('camera') },
    { name: 'location', ...usePermission('location') },
    { name: 'notifications', ...usePermission('notifications') },
  ] as const;

  function finishPrimer(): void {
    updatePreferences({ hasSeenPrimer: true });
    onFinish();
  }

  // The system shows one prompt at a time.
  async function requestInSequence(): Promise<void> {
    for (const { status, requestPermission } of permissions) {
      if (status !== 'granted') {
        await requestPermission();
      }
    }
  }

  const { mutate, isPending } = useMutation({
    mutationFn: requestInSequence,
    onSettled: finishPrimer,
  });
  return {
    permissions,
    requestPermissions: mutate,
    isRequesting: isPending,
    skipPrimer: finishPrimer,
  };
}
