import {
  getTimeZoneAt,
  type ZoneHistory,
} from '@muster/domain/company/zone-history';
import { toLocalDate, toLocalTime } from '@muster/domain/time/zone';

/** In the zone that the company had at `instant`. */
export function formatInstant(
  instant: string | null,
  zoneHistory: ZoneHistory,
): string {
  if (!instant) {
    return '';
  }
  const epochMs = Date.parse(instant);
  const timeZone = getTimeZoneAt(zoneHistory, epochMs);
  return `${toLocalDate(epochMs, timeZone)} ${toLocalTime(epochMs, timeZone)}`;
}
