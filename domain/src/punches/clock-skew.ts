import { MINUTE_MS } from '../time/calendar';

const SKEW_TOLERANCE_MS = 2 * MINUTE_MS;
const SKEW_WARNING_MS = 5 * MINUTE_MS;
const FUTURE_TOLERANCE_MS = 5 * MINUTE_MS;

/** What to add to the phone's times; 0 when the clocks are within 2 minutes. */
export function getClockCorrectionMs(
  deviceNowMs: number,
  serverNowMs: number,
): number {
  const differenceMs = serverNowMs - deviceNowMs;
  return Math.abs(differenceMs) > SKEW_TOLERANCE_MS ? differenceMs : 0;
}

export function shouldWarnOfClockSkew(correctionMs: number): boolean {
  return Math.abs(correctionMs) > SKEW_WARNING_MS;
}

/** Whether a corrected time is over 5 minutes ahead of the server's clock. */
export function isInFuture(epochMs: number, serverNowMs: number): boolean {
  return epochMs - serverNowMs > FUTURE_TOLERANCE_MS;
}
