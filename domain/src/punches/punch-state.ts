import type { ProposedPunch } from '../regularizations/schemas';
import type { PunchHistory } from './history';
import { pairPunches } from './pairing';
import {
  keepReportedDuty,
  removeDepartures,
  type DutyInterval,
} from './reported-duty';
import type { PunchType } from './schemas';
import { isOpenAt } from './work-interval';

export interface PunchState {
  nextType: PunchType;
  /** The time of the open "in"; null when punched out. */
  openSinceMs: number | null;
  /** Like `openSinceMs`, but null until the employee has reported for the interval. */
  onDutySinceMs: number | null;
  /** The time of the latest "in", if it is flagged as a missing punch. */
  overdueInMs: number | null;
}

export function getPunchState(
  history: PunchHistory,
  nowMs: number,
): PunchState {
  const latest = pairPunches(history).intervals.pop();
  if (latest && isOpenAt(latest, nowMs)) {
    const currentDuty = keepReportedDuty([latest], history).find(
      ({ endMs }) => endMs === latest.overdueAtMs,
    );
    return {
      nextType: 'out',
      openSinceMs: latest.in.atMs,
      onDutySinceMs: currentDuty?.startMs ?? null,
      overdueInMs: null,
    };
  }
  return {
    nextType: 'in',
    openSinceMs: null,
    onDutySinceMs: null,
    overdueInMs: latest && !latest.out ? latest.in.atMs : null,
  };
}

/**
 * When a field employee may be tracked: from each "in" to its "out" or its
 * missing-punch flag. No decision of an admin starts or extends one.
 */
export function listDutyIntervals(history: PunchHistory): DutyInterval[] {
  return keepReportedDuty(pairPunches(history).intervals, history);
}

/** When a stored point is shown. Who punched in no longer matters once it is stored. */
export function listTrailIntervals(history: PunchHistory): DutyInterval[] {
  return removeDepartures(pairPunches(history).intervals, history);
}

/** Whether asking for `proposals` takes the employee from punched in to punched out. */
export function endsOpenInterval(
  proposals: ProposedPunch[],
  history: PunchHistory,
  nowMs: number,
): boolean {
  const proposedHistory = {
    ...history,
    pending_regularizations: [...history.pending_regularizations, ...proposals],
  };
  return (
    getPunchState(history, nowMs).nextType === 'out' &&
    getPunchState(proposedHistory, nowMs).nextType === 'in'
  );
}
