import type { ProposedPunch } from '../regularizations/schemas';
import type { Schedule } from '../schedule/work-date';
import type { DiscardedPunch, Punch, PunchType } from './schemas';

export type PairablePunch = Pick<
  Punch,
  'id' | 'type' | 'taken_at' | 'source' | 'regularized_date' | 'synced_at'
>;

/** One employee's stored records, each list in any order. */
export interface PunchRecords {
  /** Excludes voided punches. */
  punches: PairablePunch[];
  pending_regularizations: ProposedPunch[];
  discarded_punches: DiscardedPunch[];
}

/** Everything that pairing reads. */
export type PunchHistory = PunchRecords & Schedule;

export interface PunchEvent {
  id: string;
  type: PunchType;
  atMs: number;
  /**
   * `pending` is a regularization that stands in for its punch, and `boundary`
   * the instant at which one shift of a duty hands over to the next.
   */
  source: Punch['source'] | 'pending' | 'boundary';
  /** The date that the employee asked to correct; null for any other punch. */
  regularizedDate: string | null;
  /** Infinity for an event that is not a stored punch. */
  syncedAtMs: number;
}

/** At one instant, an "out" precedes an "in", and the first stored comes first. */
function compareEvents(a: PunchEvent, b: PunchEvent): number {
  if (a.atMs !== b.atMs) {
    return a.atMs - b.atMs;
  }
  if (a.type !== b.type) {
    return a.type === 'out' ? -1 : 1;
  }
  if (a.syncedAtMs !== b.syncedAtMs) {
    return a.syncedAtMs < b.syncedAtMs ? -1 : 1;
  }
  return a.id < b.id ? -1 : 1;
}

function toPunchEvent(punch: PairablePunch): PunchEvent {
  return {
    id: punch.id,
    type: punch.type,
    atMs: Date.parse(punch.taken_at),
    source: punch.source,
    regularizedDate: punch.regularized_date,
    syncedAtMs: punch.synced_at ? Date.parse(punch.synced_at) : Infinity,
  };
}

/** The punches in time order, as they would be if every pending request were approved. */
export function listEvents(records: PunchRecords): PunchEvent[] {
  const proposals = records.pending_regularizations;
  const keptPunches = records.punches.filter(
    ({ id }) => !proposals.some(proposal => proposal.replaces_punch_id === id),
  );
  const proposedEvents = proposals.flatMap(
    ({ id, date, punch_type, proposed_time }): PunchEvent[] =>
      proposed_time === null
        ? []
        : [
            {
              id,
              type: punch_type,
              atMs: Date.parse(proposed_time),
              source: 'pending',
              regularizedDate: date,
              syncedAtMs: Infinity,
            },
          ],
  );
  return [...keptPunches.map(toPunchEvent), ...proposedEvents].sort(
    compareEvents,
  );
}

export function isAddedByAdmin(event: PunchEvent): boolean {
  return event.source === 'regularized' && event.regularizedDate === null;
}

/** The instants of `events` and of the discarded punches of one type, ascending. */
export function listReportedTimes(
  type: PunchType,
  events: PunchEvent[],
  discardedPunches: DiscardedPunch[],
): number[] {
  return [
    ...events.filter(event => event.type === type).map(event => event.atMs),
    ...discardedPunches
      .filter(punch => punch.type === type)
      .map(punch => Date.parse(punch.taken_at)),
  ].sort((a, b) => a - b);
}

/**
 * The instants at which the employee said that they left, in an "out" that does
 * not count. One that an "in" had already followed marks a break instead.
 */
export function listDepartureTimes(
  events: PunchEvent[],
  discardedPunches: DiscardedPunch[],
): number[] {
  return discardedPunches
    .filter(punch => punch.type === 'out')
    .filter(
      ({ taken_at, reported_at }) =>
        !listReportedTimes('in', events, discardedPunches).some(
          inMs =>
            Date.parse(taken_at) <= inMs && inMs <= Date.parse(reported_at),
        ),
    )
    .map(punch => Date.parse(punch.taken_at));
}
