import type { ProposedPunch } from '../regularizations/schemas';
import { DAY_MS, HOUR_MS, truncateToMinute } from '../time/calendar';
import { toLocalDate } from '../time/zone';
import type { Punch, PunchType } from './schemas';

/** An "in" without an "out" for this long is flagged as a missing punch. */
const OVERDUE_AFTER_MS = 20 * HOUR_MS;

/** The longest stretch that a regularized "out" can close. */
export const MAX_STRETCH_MS = 48 * HOUR_MS;

type PairablePunch = Pick<
  Punch,
  'id' | 'type' | 'taken_at' | 'source' | 'regularized_date' | 'synced_at'
>;

/** One employee's records, in any order. */
export interface PunchHistory {
  timezone: string;
  punches: PairablePunch[];
  pending_regularizations: ProposedPunch[];
}

/** A punch, or the pending regularization that stands in for one. */
export interface PunchEvent {
  id: string;
  type: PunchType;
  atMs: number;
  source: Punch['source'] | 'pending';
  regularizedDate: string | null;
  /** Infinity for an event that is not a stored punch. */
  syncedAtMs: number;
}

export interface Stretch {
  in: PunchEvent;
  out: PunchEvent | null;
}

interface Pairing {
  /** Oldest first. */
  stretches: Stretch[];
  /** Events that do not count. A late arrival can make one count. */
  extras: PunchEvent[];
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

function listEvents(history: PunchHistory): PunchEvent[] {
  const punches = history.punches.map((punch): PunchEvent => ({
    id: punch.id,
    type: punch.type,
    atMs: Date.parse(punch.taken_at),
    source: punch.source,
    regularizedDate: punch.regularized_date,
    syncedAtMs: punch.synced_at ? Date.parse(punch.synced_at) : Infinity,
  }));
  const proposals = history.pending_regularizations.map(
    (proposal): PunchEvent => ({
      id: proposal.id,
      type: proposal.punch_type,
      atMs: Date.parse(proposal.proposed_time),
      source: 'pending',
      regularizedDate: proposal.date,
      syncedAtMs: Infinity,
    }),
  );
  return [...punches, ...proposals].sort(compareEvents);
}

export function listStretchEvents(stretch: Stretch): PunchEvent[] {
  return stretch.out ? [stretch.in, stretch.out] : [stretch.in];
}

/** The instant from which `stretch`, if it has no "out", is a missing punch. */
export function getOverdueAtMs(stretch: Stretch): number {
  return truncateToMinute(stretch.in.atMs) + OVERDUE_AFTER_MS;
}

export function isStretchOpen(stretch: Stretch, epochMs: number): boolean {
  return stretch.out === null && epochMs < getOverdueAtMs(stretch);
}

function canCloseStretch(
  stretch: Stretch,
  out: PunchEvent,
  timeZone: string,
): boolean {
  if (stretch.out) {
    return false;
  }
  const elapsedMs =
    truncateToMinute(out.atMs) - truncateToMinute(stretch.in.atMs);
  if (out.source === 'app') {
    return elapsedMs <= OVERDUE_AFTER_MS;
  }
  // An "out" requested for Tuesday evening must not pay for the whole night
  // since Monday's forgotten "in".
  const isForLaterDate =
    out.regularizedDate !== null &&
    out.regularizedDate > toLocalDate(stretch.in.atMs, timeZone);
  return elapsedMs <= (isForLaterDate ? DAY_MS : MAX_STRETCH_MS);
}

/**
 * Walks punches and pending regularizations in time order and pairs them. Of
 * two "in"s or two "out"s in a row, the first counts.
 */
export function pairPunches(history: PunchHistory): Pairing {
  const stretches: Stretch[] = [];
  const extras: PunchEvent[] = [];
  for (const event of listEvents(history)) {
    const latest = stretches[stretches.length - 1];
    if (event.type === 'in') {
      if (latest && isStretchOpen(latest, event.atMs)) {
        extras.push(event);
      } else {
        stretches.push({ in: event, out: null });
      }
    } else if (latest && canCloseStretch(latest, event, history.timezone)) {
      latest.out = event;
    } else {
      extras.push(event);
    }
  }
  return { stretches, extras };
}

/**
 * Bounds a read of history. Pairing the events from the last "out" punch before
 * the returned instant gives the full-history result from `fromMs` onwards.
 *
 * No fixed lookback would do, because in a chain of "in"s each depends on the
 * one before. An "out", even an extra, ends the chain: the stretch is then
 * closed or overdue, so the next "in" counts. An overdue stretch can still be
 * closed later, but not after MAX_STRETCH_MS.
 */
export function getHistoryCutoffMs(fromMs: number): number {
  return truncateToMinute(fromMs) - MAX_STRETCH_MS;
}
