import { useCallback, useSyncExternalStore } from 'react';
import { useDevice } from './useDevice';

export function useIsForeground(): boolean {
  const { lifecycle } = useDevice();
  const subscribe = useCallback(
    (listener: () => void) => lifecycle.subscribe(listener),
    [lifecycle],
  );
  return useSyncExternalStore(
    subscribe,
    () => lifecycle.getState() === 'active',
  );
}
