import { groupBy } from '../collections/group-by';
import type { PunchEvent } from '../punches/history';
import { pairPunches, type Pairing } from '../punches/pairing';
import type { Punch, VoidedPunch } from '../punches/schemas';
import {
  isOpenAt,
  listIntervalEvents,
  splitAtShiftChanges,
  type WorkInterval,
} from '../punches/work-interval';
import type { ProposedPunch } from '../regularizations/schemas';
import type { AttendanceInputs } from './schemas';

/** The records that belong to one date, each list oldest first. */
export interface DayRecords {
  intervals: WorkInterval[];
  punches: Punch[];
  unpairedPunches: Punch[];
  voidedPunches: VoidedPunch[];
  proposals: ProposedPunch[];
}

type PairedRecords = Pick<
  DayRecords,
  'intervals' | 'punches' | 'unpairedPunches'
>;

/** An interval that is still open has reached the later shifts of its duty too. */
export function listIntervalsAt(
  { intervals }: Pairing,
  nowMs: number,
): WorkInterval[] {
  const latest = intervals.at(-1);
  return latest && isOpenAt(latest, nowMs)
    ? [...intervals.slice(0, -1), ...splitAtShiftChanges(latest, nowMs)]
    : intervals;
}

function createPairedLookup(inputs: AttendanceInputs, nowMs: number) {
  const pairing = pairPunches(inputs);
  const punchesById = new Map(inputs.punches.map(punch => [punch.id, punch]));
  const getDate = ({ date }: { date: string }) => date;
  const intervals = groupBy(listIntervalsAt(pairing, nowMs), getDate);
  const paired = groupBy(pairing.intervals, getDate);
  const unpaired = groupBy(pairing.unpaired, getDate);
  // A pending request and the boundary between two shifts are no punches.
  const listPunches = (events: PunchEvent[] = []) =>
    events
      .map(({ id }) => punchesById.get(id))
      .filter(punch => punch !== undefined);

  return (date: string): PairedRecords => ({
    intervals: intervals.get(date) ?? [],
    punches: listPunches(paired.get(date)?.flatMap(listIntervalEvents)),
    unpairedPunches: listPunches(unpaired.get(date)),
  });
}

function isClosed({ intervals }: PairedRecords): boolean {
  return intervals.every(interval => interval.out !== null);
}

/** Whether the date has punches, and every one of them is part of a pair. */
function isFullyPaired(records: PairedRecords): boolean {
  return (
    records.intervals.length > 0 &&
    records.unpairedPunches.length === 0 &&
    isClosed(records)
  );
}

function hasInterval({ intervals }: PairedRecords, interval: WorkInterval) {
  return intervals.some(
    other =>
      other.in.id === interval.in.id && other.out?.id === interval.out?.id,
  );
}

/**
 * A fully paired date keeps its figures until a request is approved. On any
 * other, the request stands in for its punches, and what it changes counts 0.
 */
function applyProposals(
  recorded: PairedRecords,
  proposed: PairedRecords,
  proposals: ProposedPunch[],
): PairedRecords {
  if (isFullyPaired(recorded) && isClosed(proposed)) {
    return recorded;
  }
  const replacedPunches = [
    ...recorded.punches,
    ...recorded.unpairedPunches,
  ].filter(({ id }) =>
    proposals.some(proposal => proposal.replaces_punch_id === id),
  );
  if (replacedPunches.length === 0) {
    return proposed;
  }
  return {
    intervals: proposed.intervals.map(interval => ({
      ...interval,
      isPending: !hasInterval(recorded, interval),
    })),
    punches: proposed.punches,
    unpairedPunches: [...proposed.unpairedPunches, ...replacedPunches].sort(
      (a, b) => Date.parse(a.taken_at) - Date.parse(b.taken_at),
    ),
  };
}

function createCountedLookup(inputs: AttendanceInputs, nowMs: number) {
  const proposals = inputs.pending_regularizations;
  const getProposed = createPairedLookup(inputs, nowMs);
  if (proposals.length === 0) {
    return getProposed;
  }
  const getRecorded = createPairedLookup(
    { ...inputs, pending_regularizations: [] },
    nowMs,
  );
  return (date: string) =>
    applyProposals(getRecorded(date), getProposed(date), proposals);
}

/** Pairs the punches once, and returns a function that gives each date's records. */
export function createDayRecordsLookup(
  inputs: AttendanceInputs,
  nowMs: number,
): (date: string) => DayRecords {
  const proposals = inputs.pending_regularizations;
  const getCounted = createCountedLookup(inputs, nowMs);

  return date => {
    const { intervals, punches, unpairedPunches } = getCounted(date);
    return {
      intervals,
      punches,
      unpairedPunches,
      voidedPunches: inputs.voided_punches.filter(
        punch => punch.work_date === date,
      ),
      proposals: proposals.filter(proposal => proposal.date === date),
    };
  };
}
