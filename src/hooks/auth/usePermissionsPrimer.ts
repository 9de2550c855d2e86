import { useMutation } from '@tanstack/react-query';
import { usePermission } from '../app/usePermission';
import { usePreferences } from '../app/usePreferences';
import { useProfile } from './useProfile';

/** Someone who becomes a field employee sees the primer again, with its text on tracking. */
export function useNeedsPrimer(): boolean {
  const { preferences } = usePreferences();
  return useProfile().is_field
    ? !preferences.hasSeenTrackingPrimer
    : !preferences.hasSeenPrimer;
}

export function usePermissionsPrimer(onFinish: () => void) {
  const { updatePreferences } = usePreferences();
  const { is_field: isField } = useProfile();
  const permissions = [
    { name: 'camera', ...usePermission('camera') },
    { name: 'location', ...usePermission('location') },
    { name: 'notifications', ...usePermission('notifications') },
  ] as const;

  function finishPrimer(): void {
    updatePreferences({ hasSeenPrimer: true, hasSeenTrackingPrimer: isField });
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
