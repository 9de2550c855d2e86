import { useMutation } from '@tanstack/react-query';
import { useServices } from '../app/useServices';

export function useLockActions() {
  const { auth, lock } = useServices();
  return {
    pinCheck: useMutation({ mutationFn: lock.unlockWithPin }),
    pinSave: useMutation({ mutationFn: lock.savePinAndUnlock }),
    /** The way back in without the PIN or the phone's lock. Keeps the outbox. */
    signOut: useMutation({ mutationFn: () => auth.signOut() }),
  };
}
