import { z } from 'zod';
import { getDistanceMeters } from '../sites/distance';
import { MINUTE_MS } from '../time/calendar';

const MIN_DISPLACEMENT_METERS = 50;
const STILL_AFTER_MS = 5 * MINUTE_MS;

const fixSchema = z.object({
  /** Corrected for clock skew. */
  atMs: z.number(),
  lat: z.number(),
  lng: z.number(),
  accuracyMeters: z.number(),
});

export type Fix = z.infer<typeof fixSchema>;

export const movementSchema = z.object({
  /** Where and when the phone last moved. Slow progress accumulates against it. */
  origin: fixSchema,
  isStill: z.boolean(),
});

export type Movement = z.infer<typeof movementSchema>;

/** The distance between two fixes, or 0 when GPS jitter can explain it. */
export function getDisplacementMeters(from: Fix, to: Fix): number {
  const distanceMeters = getDistanceMeters(from, to);
  const jitterMeters = Math.max(
    MIN_DISPLACEMENT_METERS,
    from.accuracyMeters + to.accuracyMeters,
  );
  return distanceMeters > jitterMeters ? distanceMeters : 0;
}

export function updateMovement(movement: Movement | null, fix: Fix): Movement {
  if (!movement || getDisplacementMeters(movement.origin, fix) > 0) {
    return { origin: fix, isStill: false };
  }
  const { origin } = movement;
  // An inaccurate origin would mask real movement, so a far better fix refines it.
  const isRefinement = fix.accuracyMeters < origin.accuracyMeters / 2;
  return {
    origin: isRefinement ? { ...fix, atMs: origin.atMs } : origin,
    isStill: fix.atMs - origin.atMs >= STILL_AFTER_MS,
  };
}
