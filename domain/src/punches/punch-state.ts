import type { Interval } from '../schedule/interval';
import {
  getOverdueAtMs,
  isStretchOpen,
  pairPunches,
  type PunchHistory,
} from './pairing';
import type { PunchType } from './schemas';

export interface PunchState {
  nextType: PunchType;
  /** The time of the open "in"; null when punched out. */
  openSinceMs: number | null;
  /** The time of the latest "in", if it has had no "out" for 20 hours. */
  overdueInMs: number | null;
}

export function getPunchState(
  history: PunchHistory,
  nowMs: number,
): PunchState {
  const latest = pairPunches(history).stretches.pop();
  if (latest && isStretchOpen(latest, nowMs)) {
    return {
      nextType: 'out',
      openSinceMs: latest.in.atMs,
      overdueInMs: null,
    };
  }
  return {
    nextType: 'in',
    openSinceMs: null,
    overdueInMs: latest && !latest.out ? latest.in.atMs : null,
  };
}

/** From each "in" to its "out" or, without one, to its 20-hour flag. */
export function listDutyIntervals(history: PunchHistory): Interval[] {
  return pairPunches(history).stretches.map(stretch => ({
    startMs: stretch.in.atMs,
    endMs: stretch.out?.atMs ?? getOverdueAtMs(stretch),
  }));
}
