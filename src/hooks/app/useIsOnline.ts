import { useCallback, useSyncExternalStore } from 'react';
import { useDevice } from './useDevice';

export function useIsOnline(): boolean {
  const { network } = useDevice();
  const subscribe = useCallback(
    (listener: () => void) => network.subscribe(listener),
    [network],
  );
  return useSyncExternalStore(subscribe, () => network.isOnline());
}
