import { z } from 'zod';
import { MINUTE_MS } from '../time/calendar';
import { extendCoverage } from './coverage';
import {
  getDisplacementMeters,
  movementSchema,
  updateMovement,
  type Fix,
} from './movement';
import {
  decideTracking,
  getCurrentMovement,
  isInCurrentDuty,
  type TrackingFacts,
} from './policy';

/** Without it, a fix that is a second early would double the interval. */
const INTERVAL_TOLERANCE_MS = 15_000;

/** What one phone has recorded during one work day. */
export const trackingLogSchema = z.object({
  workDate: z.string(),
  /** When tracking was enabled on this phone. Earlier duty is not a gap. */
  enabledAtMs: z.number(),
  movement: movementSchema.nullable(),
  coverage: z.array(z.object({ startMs: z.number(), endMs: z.number() })),
  distanceMeters: z.number(),
  pointCount: z.number(),
  lastPoint: z
    .object({
      atMs: z.number(),
      accuracyMeters: z.number(),
      intervalMinutes: z.number(),
    })
    .nullable(),
});

export type TrackingLog = z.infer<typeof trackingLogSchema>;

/** Returns `storedLog` if it is for `workDate`, and otherwise an empty log. */
export function getLogForDate(
  storedLog: TrackingLog | undefined,
  workDate: string,
  nowMs: number,
): TrackingLog {
  if (storedLog?.workDate === workDate) {
    return storedLog;
  }
  return {
    workDate,
    enabledAtMs: storedLog?.enabledAtMs ?? nowMs,
    movement: null,
    coverage: [],
    distanceMeters: 0,
    pointCount: 0,
    lastPoint: null,
  };
}

/** A shorter interval applies at once, and a longer one after the next point. */
function isPointDue(
  facts: TrackingFacts,
  { lastPoint }: TrackingLog,
  atMs: number,
  intervalMinutes: number,
): boolean {
  if (!lastPoint || !isInCurrentDuty(facts, lastPoint.atMs)) {
    return true;
  }
  const intervalMs =
    Math.min(intervalMinutes, lastPoint.intervalMinutes) * MINUTE_MS;
  // The absolute value keeps a clock that was set back from stalling tracking.
  return Math.abs(atMs - lastPoint.atMs) >= intervalMs - INTERVAL_TOLERANCE_MS;
}

/** `isPoint` tells whether to upload the fix. An off-duty fix changes nothing. */
export function applyFix(
  facts: TrackingFacts,
  log: TrackingLog,
  fix: Fix,
): { log: TrackingLog; isPoint: boolean } {
  const previousMovement = getCurrentMovement(facts, log.movement);
  const movement = updateMovement(previousMovement, fix);
  const decision = decideTracking(facts, movement);
  if (!decision.isTracking || !isInCurrentDuty(facts, fix.atMs)) {
    return { log, isPoint: false };
  }

  const { atMs, accuracyMeters } = fix;
  const { intervalMinutes } = decision;
  const isPoint = isPointDue(facts, log, atMs, intervalMinutes);
  const displacementMeters = previousMovement
    ? getDisplacementMeters(previousMovement.origin, fix)
    : 0;
  return {
    isPoint,
    log: {
      ...log,
      movement,
      coverage: extendCoverage(log.coverage, atMs),
      distanceMeters: log.distanceMeters + displacementMeters,
      ...(isPoint && {
        pointCount: log.pointCount + 1,
        lastPoint: { atMs, accuracyMeters, intervalMinutes },
      }),
    },
  };
}
