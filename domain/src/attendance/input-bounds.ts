import type { DateRange } from '../api/fields';
import { MAX_INTERVAL_MS } from '../punches/work-interval';
import type { Interval } from '../schedule/interval';
import { DAY_MS, toUtcDate } from '../time/calendar';

// Dates are compared in UTC, since the bounds are needed before any zone is
// known. The earliest "in" of a date comes 18 hours before its UTC midnight: 4
// before a 00:00 shift at UTC+14. The latest comes under 3 days after it: 4
// hours after a 24-hour shift that starts at 23:59, at UTC-12.
const EARLIEST_IN_MS = -DAY_MS;
const LATEST_IN_MS = 3 * DAY_MS;

/** What pairing reads: the punches of an interval, and the plans of some dates. */
export type HistoryBounds = Interval & DateRange;

/** What to read in order to pair the punches that were taken within `interval`. */
export function getIntervalBounds(interval: Interval): HistoryBounds {
  const startMs = interval.startMs - MAX_INTERVAL_MS;
  const { endMs } = interval;
  return {
    startMs,
    endMs,
    from: toUtcDate(startMs - LATEST_IN_MS + DAY_MS),
    to: toUtcDate(endMs - EARLIEST_IN_MS),
  };
}

/** What to read in order to compute the days of `range`. */
export function getRangeBounds(range: DateRange): HistoryBounds {
  return getIntervalBounds({
    startMs: Date.parse(range.from) + EARLIEST_IN_MS,
    endMs: Date.parse(range.to) + LATEST_IN_MS + MAX_INTERVAL_MS,
  });
}
