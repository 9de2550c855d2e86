import { shouldWarnOfClockSkew } from '@muster/domain/punches/clock-skew';
import { MINUTE_MS } from '@muster/domain/time/calendar';
import { useClockOffset } from './useClockOffset';

interface ClockWarning {
  direction: 'slow' | 'fast';
  minutes: number;
}

/** Null unless the phone's clock is over 5 minutes from the server's. */
export function useClockWarning(): ClockWarning | null {
  const offsetMs = useClockOffset();
  if (!shouldWarnOfClockSkew(offsetMs)) {
    return null;
  }
  return {
    direction: offsetMs > 0 ? 'slow' : 'fast',
    minutes: Math.round(Math.abs(offsetMs) / MINUTE_MS),
  };
}
