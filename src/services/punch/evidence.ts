import { MINUTE_MS } from '@muster/domain/time/calendar';
import type { Selfie } from '../../device/camera';
import type { PositionFix } from '../../device/position';

export const MAX_SELFIE_AGE_MS = 2 * MINUTE_MS;
export const MAX_FIX_AGE_MS = 30_000;

/** `capturedAtMs` is on the phone's own clock. */
export type Captured<Value> = Value & { capturedAtMs: number };

/** A member is null when the attendance mode does not need it. */
export interface PunchEvidence {
  selfie: Captured<Selfie> | null;
  fix: Captured<PositionFix> | null;
}

/** Also true after the phone's clock is set back by more than `maxAgeMs`. */
export function isExpired(
  capture: Captured<unknown> | null,
  maxAgeMs: number,
  nowMs: number,
): boolean {
  return capture !== null && Math.abs(nowMs - capture.capturedAtMs) > maxAgeMs;
}
