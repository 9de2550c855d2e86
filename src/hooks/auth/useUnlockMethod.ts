import { useQuery } from '@tanstack/react-query';
import { useServices } from '../app/useServices';
import { useStoreSelector } from '../app/useStoreSelector';

/** Checked once each time the app locks, since the phone's lock can change. */
export function useUnlockMethod() {
  const { lock } = useServices();
  const lockCount = useStoreSelector(state => state.auth.lockCount);
  return useQuery({
    queryKey: ['unlock-method', lockCount],
    queryFn: lock.getUnlockMethod,
    staleTime: Infinity,
    gcTime: 0,
  });
}
