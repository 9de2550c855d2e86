import {
  buildWorkCalendar,
  findShiftAt,
  getWorkDate,
  listDutyShifts,
  type LatestWork,
  type WorkCalendar,
  type WorkShift,
} from '../schedule/work-date';
import { truncateToMinute } from '../time/calendar';
import {
  listDepartureTimes,
  listEvents,
  type PunchEvent,
  type PunchHistory,
} from './history';
import {
  canClose,
  getDeadlineMs,
  isOpenAt,
  listIntervalEvents,
  splitAtShiftChanges,
  type WorkInterval,
} from './work-interval';

export interface DatedEvent extends PunchEvent {
  /** The work date on which the event is shown. */
  date: string;
}

export interface Pairing {
  calendar: WorkCalendar;
  /** Oldest first. */
  intervals: WorkInterval[];
  /** Events that do not count. A late arrival can make one count. */
  unpaired: DatedEvent[];
}

function getLatestWork(intervals: WorkInterval[]): LatestWork | undefined {
  const latest = intervals.at(-1);
  const first = intervals.find(interval => interval.date === latest?.date);
  return (
    latest &&
    first && {
      date: latest.date,
      firstInMs: first.in.atMs,
      lastOutMs: latest.out?.atMs ?? null,
    }
  );
}

/** The work date of an "in" at `epochMs` that follows all of `intervals`. */
export function getNextWorkDate(
  { calendar, intervals }: Omit<Pairing, 'unpaired'>,
  epochMs: number,
): string {
  return getWorkDate(calendar, epochMs, getLatestWork(intervals));
}

/** The later shift that an "in" at `epochMs` starts although `open` has no "out". */
export function findLaterShift(
  { shifts }: WorkCalendar,
  open: WorkInterval,
  epochMs: number,
): WorkShift | undefined {
  const [ownShift] = open.duty;
  const hasOwnShiftEnded = !ownShift || ownShift.endMs <= epochMs;
  const shift = findShiftAt(shifts, epochMs);
  return hasOwnShiftEnded && shift && shift.date > open.date
    ? shift
    : undefined;
}

/**
 * Walks punches and pending regularizations in time order, pairs them into work
 * intervals, and gives each its work date. Of two "in"s or two "out"s in a row
 * the first counts, unless the second "in" starts a later shift.
 */
export function pairPunches(history: PunchHistory): Pairing {
  const calendar = buildWorkCalendar(history);
  const events = listEvents(history);
  const departureTimes = listDepartureTimes(events, history.discarded_punches);
  const intervals: WorkInterval[] = [];
  const unpaired: DatedEvent[] = [];

  function canOpen(latest: WorkInterval | undefined, atMs: number): boolean {
    return (
      !latest ||
      !isOpenAt(latest, atMs) ||
      findLaterShift(calendar, latest, atMs) !== undefined
    );
  }

  function openInterval(
    latest: WorkInterval | undefined,
    event: PunchEvent,
  ): void {
    if (latest && !latest.out) {
      latest.overdueAtMs = Math.min(
        latest.overdueAtMs,
        truncateToMinute(event.atMs),
      );
    }
    const date = getNextWorkDate({ calendar, intervals }, event.atMs);
    const duty = listDutyShifts(calendar.shifts, date, event.atMs);
    intervals.push({
      date,
      in: event,
      out: null,
      duty,
      isPending: event.source === 'pending',
      overdueAtMs: Math.min(
        getDeadlineMs(event.atMs, duty),
        ...departureTimes.filter(leftMs => leftMs > event.atMs),
      ),
    });
  }

  function closeInterval(latest: WorkInterval, out: PunchEvent): void {
    const isPending = latest.isPending || out.source === 'pending';
    const parts = splitAtShiftChanges({ ...latest, out, isPending }, out.atMs);
    intervals.splice(-1, 1, ...parts);
  }

  for (const event of events) {
    const latest = intervals.at(-1);
    if (event.type === 'in' && canOpen(latest, event.atMs)) {
      openInterval(latest, event);
    } else if (event.type === 'out' && latest && canClose(latest, event)) {
      closeInterval(latest, event);
    } else {
      const date = getNextWorkDate({ calendar, intervals }, event.atMs);
      unpaired.push({ ...event, date });
    }
  }
  return { calendar, intervals, unpaired };
}

/** The events that count, oldest first. */
export function listPairedEvents({ intervals }: Pairing): DatedEvent[] {
  return intervals.flatMap(interval =>
    listIntervalEvents(interval)
      .filter(event => event.source !== 'boundary')
      .map(event => ({ date: interval.date, ...event })),
  );
}

/** The punch or pending regularization `id`, whether it counts or not. */
export function findDatedEvent(
  pairing: Pairing,
  id: string,
): DatedEvent | undefined {
  return [...listPairedEvents(pairing), ...pairing.unpaired].find(
    event => event.id === id,
  );
}
