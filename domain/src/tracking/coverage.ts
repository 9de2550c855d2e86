import {
  containsInstant,
  subtractIntervals,
  type Interval,
} from '../schedule/interval';
import { MINUTE_MS } from '../time/calendar';

/** Exceeds the longest recording interval, so normal operation has no gaps. */
const GAP_THRESHOLD_MS = 20 * MINUTE_MS;

/** Adds a fix to `coverage`, the periods during which fixes kept arriving. */
export function extendCoverage(
  coverage: Interval[],
  fixAtMs: number,
): Interval[] {
  const latest = coverage[coverage.length - 1];
  const isContinuation =
    latest &&
    containsInstant(
      { ...latest, endMs: latest.endMs + GAP_THRESHOLD_MS },
      fixAtMs,
    );
  if (!isContinuation) {
    return [...coverage, { startMs: fixAtMs, endMs: fixAtMs }];
  }
  const endMs = Math.max(latest.endMs, fixAtMs);
  return [...coverage.slice(0, -1), { ...latest, endMs }];
}

/** The periods of over 20 minutes on duty without a fix. */
export function listGaps(duty: Interval[], coverage: Interval[]): Interval[] {
  return duty
    .flatMap(interval => subtractIntervals(interval, coverage))
    .filter(({ startMs, endMs }) => endMs - startMs > GAP_THRESHOLD_MS);
}
