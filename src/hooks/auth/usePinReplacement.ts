import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../app/useServices';
import { useStoreSelector } from '../app/useStoreSelector';
import { useToast } from '../feedback/useToast';

/** Lets the owner of a PIN choose the phone's lock instead. */
export function usePinReplacement() {
  const { t } = useTranslation('auth');
  const { lock } = useServices();
  const showToast = useToast();
  const isLocked = useStoreSelector(state => state.auth.isLocked);
  const availability = useQuery({
    queryKey: ['can-replace-pin', isLocked],
    queryFn: lock.canReplacePin,
    gcTime: 0,
  });
  const { mutate } = useMutation({
    mutationFn: lock.replacePin,
    onSettled(result) {
      if (result === 'unlocked') {
        showToast(t('deviceLock.done'));
      } else if (result !== 'cancelled') {
        showToast(t('lock.failed'), 'bad');
      }
      void availability.refetch();
    },
  });
  return {
    canReplacePin: availability.data === true,
    replacePin: () => mutate(),
  };
}
