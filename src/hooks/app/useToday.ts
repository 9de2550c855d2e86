import { toLocalDate } from '@muster/domain/time/zone';
import { useClockValue } from './useClockValue';
import { useTimeZone } from './useTimeZone';

/** Today's `YYYY-MM-DD` date in the company's time zone. */
export function useToday(): string {
  const timeZone = useTimeZone();
  return useClockValue(now => toLocalDate(now, timeZone));
}
