import { MINUTE_MS } from '../time/calendar';

/** Allows for a dashboard that sends "now" by a clock that is slightly fast. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;

export interface Publication {
  publishedAtMs: number;
  isScheduled: boolean;
}

export function planPublication(
  requestedMs: number,
  nowMs: number,
): Publication {
  const isScheduled = requestedMs > nowMs + CLOCK_TOLERANCE_MS;
  return {
    publishedAtMs: isScheduled ? requestedMs : Math.min(requestedMs, nowMs),
    isScheduled,
  };
}
