import { useMutation } from '@tanstack/react-query';
import { useServices } from '../app/useServices';

export function useLockActions() {
  const { lock } = useServices();
  return {
    pinCheck: useMutation({ mutationFn: lock.unlockWithPin }),
    pinSave: useMutation({ mutationFn: lock.savePinAndUnlock }),
  };
}
