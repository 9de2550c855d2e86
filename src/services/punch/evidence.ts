import { MINUTE_MS } from '@muster/domain/time/calendar';
import type { Selfie } from '../../device/camera';
import type { PositionFix } from '../../device/position';

export const MAX_SELFIE_AGE_MS = 2 * MINUTE_MS;
export const MAX_FIX_AGE_MS = 30_000;

/** `capturedAtMs` is on the since-boot clock, which the user cannot set back. */
export type Captured<Value> = Value & { capturedAtMs: number };

/** A member is null when the attendance mode does not need it. */
export interface PunchEvidence {
  selfie: Captured<Selfie> | null;
  fix: Captured<PositionFix> | null;
  /** The site that the screen showed as holding `fix`. */
  siteId?: string;
}

export function isExpired(
  capture: Captured<unknown> | null,
  maxAgeMs: number,
  uptimeMs: number,
): boolean {
  return capture !== null && uptimeMs - capture.capturedAtMs > maxAgeMs;
}
