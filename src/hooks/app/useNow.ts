import { truncateToMinute } from '@muster/domain/time/calendar';
import { useClockValue } from './useClockValue';

/** The start of the current minute on the corrected clock, in epoch milliseconds. */
export function useNow(): number {
  return useClockValue(truncateToMinute);
}
