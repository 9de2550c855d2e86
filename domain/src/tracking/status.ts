import type { AttendanceInputs } from '../attendance/schemas';
import { listDutyIntervals } from '../punches/punch-state';
import type { Interval } from '../schedule/interval';
import { listGaps } from './coverage';
import {
  decideTracking,
  type TrackingDecision,
  type TrackingFacts,
} from './policy';
import type { TrackingLog } from './tracking-log';

export type TrackingProblem =
  | 'no_permission'
  | 'location_off'
  | 'tracker_failed'
  | 'no_background'
  | 'approximate'
  | 'no_signal'
  | 'battery_restricted'
  | 'no_notifications';

export interface TrackingDay extends Pick<
  TrackingLog,
  'distanceMeters' | 'pointCount' | 'lastPoint'
> {
  decision: TrackingDecision;
  /** The work day's time on duty so far, since tracking was enabled. */
  duty: Interval[];
  gaps: Interval[];
  hasOpenGap: boolean;
}

export interface TrackingStatus extends TrackingDay {
  /** Most severe first. */
  problems: TrackingProblem[];
}

interface PhoneHealth extends Pick<TrackingFacts, 'locationAccess'> {
  isApproximate: boolean;
  canNotify: boolean;
  /** Null when the tracker has failed. */
  tracker: {
    isLocationServiceOn: boolean;
    isBatteryRestricted: boolean;
  } | null;
}

export function summarizeTrackingDay(
  facts: TrackingFacts,
  log: TrackingLog,
  inputs: AttendanceInputs,
  nowMs: number,
): TrackingDay {
  const duty = listDutyIntervals(inputs)
    .filter(({ date }) => date === log.workDate)
    .map(({ startMs, endMs }) => ({
      startMs: Math.max(startMs, log.enabledAtMs),
      endMs: Math.min(endMs, nowMs),
    }))
    .filter(({ startMs, endMs }) => startMs < endMs);
  const gaps = listGaps(duty, log.coverage);
  return {
    decision: decideTracking(facts, log.movement),
    distanceMeters: log.distanceMeters,
    pointCount: log.pointCount,
    lastPoint: log.lastPoint,
    duty,
    gaps,
    hasOpenGap: gaps.some(gap => gap.endMs === nowMs),
  };
}

export function listTrackingProblems(
  { hasOpenGap }: Pick<TrackingDay, 'hasOpenGap'>,
  { locationAccess, isApproximate, canNotify, tracker }: PhoneHealth,
): TrackingProblem[] {
  if (locationAccess === 'none') {
    return ['no_permission'];
  }
  if (!tracker) {
    return ['tracker_failed'];
  }
  const hasBackgroundAccess = locationAccess === 'always';
  const shouldReceiveFixes = hasBackgroundAccess && tracker.isLocationServiceOn;
  const checks: [TrackingProblem, boolean][] = [
    ['location_off', !tracker.isLocationServiceOn],
    ['no_background', !hasBackgroundAccess],
    ['no_signal', hasOpenGap && shouldReceiveFixes],
    ['approximate', isApproximate],
    ['battery_restricted', tracker.isBatteryRestricted],
    ['no_notifications', !canNotify],
  ];
  return checks.filter(([, isPresent]) => isPresent).map(([name]) => name);
}

/** `interrupted` means on duty without points; `limited`, only while the app is open. */
export type TrackingState = 'on' | 'limited' | 'interrupted' | 'off';

const INTERRUPTING_PROBLEMS: TrackingProblem[] = [
  'no_permission',
  'location_off',
  'tracker_failed',
  'no_signal',
];

export function isInterruptingProblem(problem: TrackingProblem): boolean {
  return INTERRUPTING_PROBLEMS.includes(problem);
}

export function getTrackingState({
  decision,
  problems,
}: Pick<TrackingStatus, 'decision' | 'problems'>): TrackingState {
  if (!decision.isTracking) {
    return decision.reason === 'no_permission' ? 'interrupted' : 'off';
  }
  if (problems.some(isInterruptingProblem)) {
    return 'interrupted';
  }
  return decision.runsInBackground ? 'on' : 'limited';
}
