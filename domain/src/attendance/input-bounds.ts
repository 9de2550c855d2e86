import type { DateRange } from '../api/fields';
import { MAX_STRETCH_MS } from '../punches/pairing';
import type { Interval } from '../schedule/interval';
import { addDays } from '../time/calendar';

// A 24-hour shift that starts at 23:00 claims an "in" until 03:00 two dates on.
const PLAN_MARGIN_DAYS = 2;

/** The dates whose shifts compete for an "in" with those of `range`. */
export function getPlanRange(range: DateRange): DateRange {
  return {
    from: addDays(range.from, -PLAN_MARGIN_DAYS),
    to: addDays(range.to, PLAN_MARGIN_DAYS),
  };
}

/** When the punches of the days of `range` can be taken, in any time zone. */
export function getPunchInterval(range: DateRange): Interval {
  const firstInMs = Date.parse(addDays(range.from, -1));
  const lastInMs = Date.parse(addDays(range.to, PLAN_MARGIN_DAYS + 1));
  return { startMs: firstInMs, endMs: lastInMs + MAX_STRETCH_MS };
}
