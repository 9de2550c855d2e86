// The only shipped importer of moment-timezone. Bundled zone data makes the phone
// and the server agree, whatever Hermes's Intl supports.
import moment from 'moment-timezone/moment-timezone.js';
import { memoize } from '../collections/memoize';
import { MINUTE_MS, parseDate, toIsoInstant, toUtcDate } from './calendar';
import zoneData from './zone-data.json';

// Written by `npm run zones`. It is half the size of the library's own data.
moment.tz.load(zoneData);

const getZone = memoize((timeZone: string): moment.MomentZone => {
  const zone = moment.tz.zone(timeZone);
  if (!zone) {
    throw new RangeError(`Unknown time zone "${timeZone}".`);
  }
  return zone;
});

/** The milliseconds from midnight to an `HH:mm` time. */
const parseTimeOfDay = memoize((time: string) =>
  Date.parse(`1970-01-01T${time}:00Z`),
);

function toWallClockMs(epochMs: number, timeZone: string): number {
  const minutesBehindUtc = getZone(timeZone).utcOffset(epochMs);
  return epochMs - minutesBehindUtc * MINUTE_MS;
}

export function isTimeZone(name: string): boolean {
  return moment.tz.names().includes(name);
}

/** The `YYYY-MM-DD` date of an instant in `timeZone`. */
export function toLocalDate(epochMs: number, timeZone: string): string {
  return toUtcDate(toWallClockMs(epochMs, timeZone));
}

/** The `HH:mm` time of an instant in `timeZone`. */
export function toLocalTime(epochMs: number, timeZone: string): string {
  return toIsoInstant(toWallClockMs(epochMs, timeZone)).slice(11, 16);
}

/**
 * The instant at which clocks in `timeZone` show `date` and `time`. A time that
 * daylight saving skips moves forward; a repeated one is its first occurrence.
 */
export function toEpochMs(
  date: string,
  time: string,
  timeZone: string,
): number {
  const wallClockMs = parseDate(date) + parseTimeOfDay(time);
  return wallClockMs + getZone(timeZone).parse(wallClockMs) * MINUTE_MS;
}
