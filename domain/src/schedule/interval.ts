import { MINUTE_MS, truncateToMinute } from '../time/calendar';

/** A span of real time, in epoch milliseconds. */
export interface Interval {
  startMs: number;
  endMs: number;
}

/** Elapsed minutes, with both instants truncated to the minute first. */
export function countMinutesBetween(startMs: number, endMs: number): number {
  return (truncateToMinute(endMs) - truncateToMinute(startMs)) / MINUTE_MS;
}

/** Both ends are inclusive. */
export function containsInstant(interval: Interval, epochMs: number): boolean {
  return interval.startMs <= epochMs && epochMs <= interval.endMs;
}

/** The non-empty parts of `interval` that no `exclusions` cover, in order. */
export function subtractIntervals(
  interval: Interval,
  exclusions: Interval[],
): Interval[] {
  let remainder = [interval];
  for (const exclusion of exclusions) {
    remainder = remainder
      .flatMap(({ startMs, endMs }) => [
        { startMs, endMs: Math.min(endMs, exclusion.startMs) },
        { startMs: Math.max(startMs, exclusion.endMs), endMs },
      ])
      .filter(part => part.startMs < part.endMs);
  }
  return remainder;
}
