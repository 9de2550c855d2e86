import type { Violation } from '../api/errors';
import type { PunchEvent, PunchHistory } from '../punches/history';
import {
  listPairedEvents,
  type DatedEvent,
  type Pairing,
} from '../punches/pairing';
import {
  findPlan,
  getCalendarDate,
  getPlanTimeZone,
  type Schedule,
} from '../schedule/work-date';
import { truncateToMinute } from '../time/calendar';
import { toLocalTime } from '../time/zone';
import type { ProposedPunch } from './schemas';

export interface FitViolation extends Violation {
  /** The punch in the way, for the app to name. */
  obstacle?: PunchEvent;
}

/** `the "out" at 2027-02-08 09:02` */
export function describeEvent(event: PunchEvent, schedule: Schedule): string {
  const date = getCalendarDate(schedule, event.atMs);
  const time = toLocalTime(event.atMs, getPlanTimeZone(schedule, date));
  const article = event.source === 'pending' ? 'the requested' : 'the';
  return `${article} "${event.type}" at ${date} ${time}`;
}

/** The counting event of the same type that `unpaired` repeats. */
function findRepeatedEvent(
  unpaired: DatedEvent,
  pairing: Pairing,
): PunchEvent | undefined {
  const previous = listPairedEvents(pairing)
    .filter(({ type, atMs }) => type === unpaired.type && atMs <= unpaired.atMs)
    .pop();
  return unpaired.type === 'in' || previous?.date === unpaired.date
    ? previous
    : undefined;
}

/** Explains why `unpaired` does not count once `proposals` are part of `pairing`. */
export function describeOrderViolation(
  unpaired: DatedEvent,
  pairing: Pairing,
  proposals: ProposedPunch[],
): FitViolation {
  const repeated = findRepeatedEvent(unpaired, pairing);
  const subject = describeEvent(unpaired, pairing.calendar);
  const cause = repeated
    ? `${subject} would follow ${describeEvent(repeated, pairing.calendar)}`
    : `${subject} would have no "in" before it`;
  const isProposed = proposals.some(({ id }) => id === unpaired.id);
  return {
    code: 'regularization_order',
    message: `"in" and "out" must alternate, but ${cause}.`,
    field: 'proposed_time',
    obstacle: isProposed ? repeated : unpaired,
  };
}

/** The events that are unpaired in `after` and were not so in `before`. */
export function listNewlyUnpaired(
  before: Pairing,
  after: Pairing,
): DatedEvent[] {
  const unpairedIds = new Set(before.unpaired.map(event => event.id));
  return after.unpaired.filter(event => !unpairedIds.has(event.id));
}

export function checkEmployment(
  date: string,
  schedule: Schedule,
): Violation | null {
  return findPlan(schedule, date)?.is_employed === false
    ? {
        code: 'outside_employment',
        message: `The work date ${date} is outside the employment.`,
        field: 'date',
      }
    : null;
}

/** Checks the punch that `proposal` replaces or removes, if any. */
export function checkReplacedPunch(
  proposal: ProposedPunch,
  history: PunchHistory,
): Violation | null {
  const { id, punch_type, proposed_time, replaces_punch_id } = proposal;
  if (replaces_punch_id === null) {
    return null;
  }
  const field = 'replaces_punch_id';
  const punch = history.punches.find(stored => stored.id === replaces_punch_id);
  if (!punch) {
    return {
      code: 'regularization_punch_not_found',
      message: `The employee has no punch ${replaces_punch_id} around ${proposal.date}, or it is already voided.`,
      field,
    };
  }
  const isClaimed = history.pending_regularizations.some(
    other => other.id !== id && other.replaces_punch_id === replaces_punch_id,
  );
  if (isClaimed) {
    return {
      code: 'regularization_punch_pending',
      message: `Another pending regularization already changes the punch ${replaces_punch_id}.`,
      field,
    };
  }
  const isUnchanged =
    punch.type === punch_type &&
    proposed_time !== null &&
    truncateToMinute(Date.parse(proposed_time)) ===
      truncateToMinute(Date.parse(punch.taken_at));
  return isUnchanged
    ? {
        code: 'regularization_no_change',
        message: `The punch ${replaces_punch_id} already has this type and time.`,
        field,
      }
    : null;
}
