import { subtractIntervals, type Interval } from '../schedule/interval';
import { MAX_BREAK_MS, findPlan } from '../schedule/work-date';
import {
  isAddedByAdmin,
  listEvents,
  listReportedTimes,
  type PunchHistory,
} from './history';
import type { PunchType } from './schemas';
import type { WorkInterval } from './work-interval';

export interface DutyInterval extends Interval {
  date: string;
}

/** When the employee themselves punched, or asked for a punch, of `type`. */
function listOwnTimes(type: PunchType, history: PunchHistory): number[] {
  const ownEvents = listEvents(history).filter(event => !isAddedByAdmin(event));
  return listReportedTimes(type, ownEvents, history.discarded_punches);
}

function getNextTimeMs(times: number[], fromMs: number): number {
  return times.find(epochMs => epochMs >= fromMs) ?? Infinity;
}

/** From each "out" that the employee reported to their next "in". */
function listAbsences(history: PunchHistory): Interval[] {
  const inTimes = listOwnTimes('in', history);
  return listOwnTimes('out', history).map(startMs => ({
    startMs,
    endMs: getNextTimeMs(inTimes, startMs),
  }));
}

function toSpan({ in: first, out, overdueAtMs }: WorkInterval): Interval {
  return { startMs: first.atMs, endMs: out?.atMs ?? overdueAtMs };
}

function listEmployedParts(
  intervals: WorkInterval[],
  exclusions: Interval[],
  history: PunchHistory,
): DutyInterval[] {
  return intervals
    .filter(({ date }) => findPlan(history, date)?.is_employed ?? true)
    .flatMap(interval =>
      subtractIntervals(toSpan(interval), exclusions).map(part => ({
        date: interval.date,
        ...part,
      })),
    );
}

/** The parts of `intervals` for which the employee themselves reported being at work. */
export function keepReportedDuty(
  intervals: WorkInterval[],
  history: PunchHistory,
): DutyInterval[] {
  const inTimes = listOwnTimes('in', history);
  // An admin's "in" may correct the employee's own to a later time.
  const unreported = intervals
    .filter(interval => isAddedByAdmin(interval.in))
    .map(({ in: { atMs } }) => ({
      startMs: atMs,
      endMs: getNextTimeMs(inTimes, atMs - MAX_BREAK_MS),
    }));
  return listEmployedParts(
    intervals,
    [...listAbsences(history), ...unreported],
    history,
  );
}

/** `intervals` without the time after the employee said, during one, that they left. */
export function removeDepartures(
  intervals: WorkInterval[],
  history: PunchHistory,
): DutyInterval[] {
  const spans = intervals.map(toSpan);
  const departures = listAbsences(history).filter(absence =>
    spans.some(
      ({ startMs, endMs }) =>
        startMs <= absence.startMs && absence.startMs < endMs,
    ),
  );
  return listEmployedParts(intervals, departures, history);
}
