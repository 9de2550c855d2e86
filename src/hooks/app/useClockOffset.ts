import { useSyncExternalStore } from 'react';
import { useServices } from './useServices';

/** Milliseconds to add to a time on the phone's clock before showing it. */
export function useClockOffset(): number {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, clock.getOffsetMs);
}
