import type { PunchState } from '../punches/punch-state';
import type { Movement } from './movement';

export const LOW_BATTERY_PERCENT = 20;

export const INTERVAL_MINUTES = { moving: 2, still: 10, low_battery: 15 };

type IntervalReason = keyof typeof INTERVAL_MINUTES;

type OffReason =
  'not_field' | 'punched_out' | 'punch_overdue' | 'no_permission';

export type LocationAccess = 'always' | 'while_in_use' | 'none';

export interface TrackingFacts {
  isField: boolean;
  punchState: Pick<PunchState, 'onDutySinceMs' | 'overdueInMs'>;
  locationAccess: LocationAccess;
  /** Null when the level is unknown. */
  batteryPercent: number | null;
}

export type TrackingDecision =
  | { isTracking: false; reason: OffReason }
  | {
      isTracking: true;
      reason: IntervalReason;
      intervalMinutes: number;
      runsInBackground: boolean;
    };

/** Whether `epochMs` lies in the duty that is under way. */
export function isInCurrentDuty(
  { punchState: { onDutySinceMs } }: TrackingFacts,
  epochMs: number,
): boolean {
  return onDutySinceMs !== null && epochMs >= onDutySinceMs;
}

/** Discards the movement of an earlier work interval, so that a break leaves no trace. */
export function getCurrentMovement(
  facts: TrackingFacts,
  movement: Movement | null,
): Movement | null {
  return movement && isInCurrentDuty(facts, movement.origin.atMs)
    ? movement
    : null;
}

function findOffReason({
  isField,
  punchState,
  locationAccess,
}: TrackingFacts): OffReason | null {
  if (!isField) {
    return 'not_field';
  }
  if (punchState.onDutySinceMs === null) {
    return punchState.overdueInMs === null ? 'punched_out' : 'punch_overdue';
  }
  return locationAccess === 'none' ? 'no_permission' : null;
}

function getIntervalReason(
  facts: TrackingFacts,
  movement: Movement | null,
): IntervalReason {
  const { batteryPercent } = facts;
  if (batteryPercent !== null && batteryPercent < LOW_BATTERY_PERCENT) {
    return 'low_battery';
  }
  return getCurrentMovement(facts, movement)?.isStill ? 'still' : 'moving';
}

/** Whether to track, at what interval, and why. */
export function decideTracking(
  facts: TrackingFacts,
  movement: Movement | null,
): TrackingDecision {
  const offReason = findOffReason(facts);
  if (offReason) {
    return { isTracking: false, reason: offReason };
  }
  const reason = getIntervalReason(facts, movement);
  return {
    isTracking: true,
    reason,
    intervalMinutes: INTERVAL_MINUTES[reason],
    runsInBackground: facts.locationAccess === 'always',
  };
}
