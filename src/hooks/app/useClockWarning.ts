import { MINUTE_MS } from '@muster/domain/time/calendar';
import { useSyncExternalStore } from 'react';
import { useServices } from './useServices';

const WARNING_THRESHOLD_MS = 5 * MINUTE_MS;

interface ClockWarning {
  direction: 'slow' | 'fast';
  minutes: number;
}

/** Null unless the phone's clock is over 5 minutes from the server's. */
export function useClockWarning(): ClockWarning | null {
  const { clock } = useServices();
  const offsetMs = useSyncExternalStore(clock.subscribe, clock.getOffsetMs);
  if (Math.abs(offsetMs) <= WARNING_THRESHOLD_MS) {
    return null;
  }
  return {
    direction: offsetMs > 0 ? 'slow' : 'fast',
    minutes: Math.round(Math.abs(offsetMs) / MINUTE_MS),
  };
}
