import { subtractIntervals, type Interval } from '../schedule/interval';
import { MAX_BREAK_MS } from '../schedule/work-date';
import {
  isAddedByAdmin,
  listEvents,
  listReportedTimes,
  type PunchHistory,
} from './history';
import { pairPunches } from './pairing';
import type { PunchType } from './schemas';
import { isOpenAt, type WorkInterval } from './work-interval';

export interface PunchState {
  nextType: PunchType;
  /** The time of the open "in"; null when punched out. */
  openSinceMs: number | null;
  /** Like `openSinceMs`, but null until the employee has reported for the interval. */
  onDutySinceMs: number | null;
  /** The time of the latest "in", if it is flagged as a missing punch. */
  overdueInMs: number | null;
}

export interface DutyInterval extends Interval {
  date: string;
}

/** The parts of `intervals` in which, by their own reports, the employee was at work while employed. */
function keepReportedDuty(
  intervals: WorkInterval[],
  history: PunchHistory,
): DutyInterval[] {
  const ownEvents = listEvents(history).filter(event => !isAddedByAdmin(event));
  const inTimes = listReportedTimes('in', ownEvents, history.discarded_punches);
  const outTimes = listReportedTimes(
    'out',
    ownEvents,
    history.discarded_punches,
  );
  const getNextInMs = (fromMs: number) =>
    inTimes.find(inMs => inMs >= fromMs) ?? Infinity;
  const absences = outTimes.map(startMs => ({
    startMs,
    endMs: getNextInMs(startMs),
  }));
  // An admin's "in" may correct the employee's own to a later time.
  const unreported = intervals
    .filter(interval => isAddedByAdmin(interval.in))
    .map(({ in: { atMs } }) => ({
      startMs: atMs,
      endMs: getNextInMs(atMs - MAX_BREAK_MS),
    }));

  const isEmployed = ({ date }: WorkInterval) =>
    history.plans.find(plan => plan.date === date)?.is_employed ?? true;

  return intervals
    .filter(isEmployed)
    .flatMap(({ date, in: first, out, overdueAtMs }) =>
      subtractIntervals(
        { startMs: first.atMs, endMs: out?.atMs ?? overdueAtMs },
        [...absences, ...unreported],
      ).map(part => ({ date, ...part })),
    );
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
