import type { Violation } from '../api/errors';
import type { PunchHistory } from '../punches/history';
import {
  findDatedEvent,
  pairPunches,
  type DatedEvent,
  type Pairing,
} from '../punches/pairing';
import { getCalendarDate } from '../schedule/work-date';
import type { ProposedPunch } from './schemas';
import {
  checkEmployment,
  checkReplacedPunch,
  describeEvent,
  describeOrderViolation,
  listNewlyUnpaired,
  type FitViolation,
} from './violations';

function findViolation<Item>(
  items: Item[],
  checkItem: (item: Item) => FitViolation | null,
): FitViolation | null {
  return items.map(checkItem).find(Boolean) ?? null;
}

function checkPastTime(
  { proposed_time }: ProposedPunch,
  nowMs: number,
): Violation | null {
  return proposed_time !== null && Date.parse(proposed_time) > nowMs
    ? {
        code: 'regularization_in_future',
        message: 'proposed_time must be in the past.',
        field: 'proposed_time',
      }
    : null;
}

/** The dates over which the interval of `event` is split, or else its one date. */
function listSharedDates(event: DatedEvent, { intervals }: Pairing): string[] {
  const dutyDates = intervals
    .filter(interval => interval.out?.source === 'boundary')
    .map(interval => interval.duty.map(shift => shift.date));
  return dutyDates.find(dates => dates.includes(event.date)) ?? [event.date];
}

/**
 * A request may name the calendar date of a punch instead of its work date, but
 * not to alter a work date that is already complete.
 */
function checkWorkDate(
  date: string,
  event: DatedEvent,
  pairing: Pairing,
  before: Pairing,
): Violation | null {
  const intervals = before.intervals.filter(part => part.date === event.date);
  const isComplete = intervals.length > 0 && intervals.every(part => part.out);
  const belongsToDate =
    listSharedDates(event, pairing).includes(date) ||
    (getCalendarDate(pairing.calendar, event.atMs) === date && !isComplete);
  return belongsToDate
    ? checkEmployment(event.date, pairing.calendar)
    : {
        code: 'regularization_date_mismatch',
        message: `date is ${date}, but ${describeEvent(event, pairing.calendar)} belongs to ${event.date}.`,
        field: 'proposed_time',
      };
}

/**
 * Checks `proposals` on the day that they produce together: each must lie in the
 * past, belong to its date and count, and no punch that counts without them may
 * become unpaired. A proposal that is already pending in `history` is checked as
 * if it were new, which serves both an approval and a form's retry.
 */
export function checkRegularizationFit(
  proposals: ProposedPunch[],
  history: PunchHistory,
  nowMs: number,
): FitViolation | null {
  const otherPending = history.pending_regularizations.filter(
    pending => !proposals.some(proposal => proposal.id === pending.id),
  );
  const proposedHistory = {
    ...history,
    pending_regularizations: [...otherPending, ...proposals],
  };
  const before = pairPunches({
    ...history,
    pending_regularizations: otherPending,
  });
  const after = pairPunches(proposedHistory);

  function checkProposal(proposal: ProposedPunch): Violation | null {
    const { id, date, replaces_punch_id: replacedId } = proposal;
    const added = findDatedEvent(after, id);
    const replaced = replacedId
      ? findDatedEvent(before, replacedId)
      : undefined;
    return (
      checkPastTime(proposal, nowMs) ??
      checkReplacedPunch(proposal, proposedHistory) ??
      (replaced && checkWorkDate(date, replaced, before, before)) ??
      (added && checkWorkDate(date, added, after, before)) ??
      null
    );
  }

  return (
    findViolation(proposals, checkProposal) ??
    findViolation(listNewlyUnpaired(before, after), unpaired =>
      describeOrderViolation(unpaired, after, proposals),
    )
  );
}
