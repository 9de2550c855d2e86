import type { Violation } from '../api/errors';
import { pairPunches, type PunchHistory } from '../punches/pairing';
import { countDaysBetween } from '../time/calendar';
import { toLocalDate } from '../time/zone';
import type { ProposedPunch } from './schemas';

function checkProposedTime(
  proposal: ProposedPunch,
  timeZone: string,
  nowMs: number,
): Violation | null {
  const proposedMs = Date.parse(proposal.proposed_time);
  if (proposedMs > nowMs) {
    return {
      code: 'regularization_in_future',
      message: 'proposed_time must be in the past.',
      field: 'proposed_time',
    };
  }
  // A shift's punches can fall on the date before or after the shift's own.
  const proposedDate = toLocalDate(proposedMs, timeZone);
  if (Math.abs(countDaysBetween(proposal.date, proposedDate)) > 1) {
    return {
      code: 'regularization_date_mismatch',
      message: 'proposed_time must be within one day of date.',
      field: 'proposed_time',
    };
  }
  return null;
}

/**
 * Checks `proposals` together: each must lie in the past and count, and no
 * punch that counts without them may become an extra. A proposal that is
 * already pending in `history` is checked as if it were new, which serves both
 * an approval and a form's retry.
 */
export function checkRegularizationFit(
  proposals: ProposedPunch[],
  history: PunchHistory,
  nowMs: number,
): Violation | null {
  for (const proposal of proposals) {
    const violation = checkProposedTime(proposal, history.timezone, nowMs);
    if (violation) {
      return violation;
    }
  }

  const listExtraIds = (pending: ProposedPunch[]) =>
    pairPunches({ ...history, pending_regularizations: pending }).extras.map(
      extra => extra.id,
    );
  const otherPending = history.pending_regularizations.filter(
    pending => !proposals.some(proposal => proposal.id === pending.id),
  );
  const extraIdsBefore = new Set(listExtraIds(otherPending));
  const extraIdsAfter = listExtraIds([...otherPending, ...proposals]);
  if (extraIdsAfter.every(id => extraIdsBefore.has(id))) {
    return null;
  }
  return {
    code: 'regularization_order',
    message:
      'proposed_time does not fit between the neighbouring punches: "in" and "out" must alternate.',
    field: 'proposed_time',
  };
}
