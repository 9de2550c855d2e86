import { toLocalDate, toLocalTime } from '@muster/domain/time/zone';

export function formatInstant(
  instant: string | null,
  timeZone: string,
): string {
  if (!instant) {
    return '';
  }
  const epochMs = Date.parse(instant);
  return `${toLocalDate(epochMs, timeZone)} ${toLocalTime(epochMs, timeZone)}`;
}
