import { z } from 'zod';
import { DAY_MS, MINUTE_MS } from '../time/calendar';

const SKEW_TOLERANCE_MS = 2 * MINUTE_MS;
const SKEW_WARNING_MS = 5 * MINUTE_MS;
const FUTURE_TOLERANCE_MS = 5 * MINUTE_MS;
/** The span of the supported years. A phone's clock can fall back to 1970. */
const MAX_OFFSET_MS = 300 * 366 * DAY_MS;

/** What an uploaded punch or point says about its own time. */
export const recordTimingSchema = z.object({
  /** What to add to the record's time. Without it, the batch's `sent_at` decides. */
  clock_offset_ms: z.number().min(-MAX_OFFSET_MS).max(MAX_OFFSET_MS).nullish(),
  /** True when the offset came from the phone's since-boot clock. */
  time_verified: z.boolean().nullish(),
});

export type RecordTiming = z.infer<typeof recordTimingSchema>;

/** Null for a record that states nothing, as those of app version 1.0 do. */
export function isTimeVerified(timing: RecordTiming): boolean | null {
  if (typeof timing.clock_offset_ms === 'number') {
    return timing.time_verified === true;
  }
  return typeof timing.time_verified === 'boolean' ? false : null;
}

export function isClockSkewed(offsetMs: number): boolean {
  return Math.abs(offsetMs) > SKEW_TOLERANCE_MS;
}

/** What to add to the phone's times; 0 when the clocks are within 2 minutes. */
export function getClockCorrectionMs(
  deviceNowMs: number,
  serverNowMs: number,
): number {
  const differenceMs = serverNowMs - deviceNowMs;
  return isClockSkewed(differenceMs) ? differenceMs : 0;
}

export function shouldWarnOfClockSkew(correctionMs: number): boolean {
  return Math.abs(correctionMs) > SKEW_WARNING_MS;
}

/** Whether a corrected time is over 5 minutes ahead of the server's clock. */
export function isInFuture(epochMs: number, serverNowMs: number): boolean {
  return epochMs - serverNowMs > FUTURE_TOLERANCE_MS;
}
