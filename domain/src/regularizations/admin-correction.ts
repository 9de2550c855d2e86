import type { Violation } from '../api/errors';
import { isInFuture } from '../punches/clock-skew';
import type { PairablePunch, PunchHistory } from '../punches/history';
import { findDatedEvent, pairPunches } from '../punches/pairing';
import { getCalendarDate } from '../schedule/work-date';
import type { ProposedPunch } from './schemas';
import {
  checkEmployment,
  checkReplacedPunch,
  describeOrderViolation,
  listNewlyUnpaired,
} from './violations';

/** An admin's correction as a regularization, and why it is refused, if it is. */
export interface AssessedCorrection {
  proposal: ProposedPunch;
  violation: Violation | null;
}

function getPunchWorkDate(punch: PairablePunch, history: PunchHistory): string {
  return (
    findDatedEvent(pairPunches(history), punch.id)?.date ??
    getCalendarDate(history, Date.parse(punch.taken_at))
  );
}

/**
 * `punch` must count. An added one may leave another unpaired, since an admin
 * corrects one punch at a time: a break is an "out" and then an "in".
 */
export function assessAdminPunch(
  punch: PairablePunch,
  replacedPunchId: string | null,
  history: PunchHistory,
  nowMs: number,
): AssessedCorrection {
  const keptPunches = history.punches.filter(
    ({ id }) => id !== replacedPunchId,
  );
  const corrected = { ...history, punches: [...keptPunches, punch] };
  const proposal = {
    id: punch.id,
    date: getPunchWorkDate(punch, corrected),
    punch_type: punch.type,
    proposed_time: punch.taken_at,
    replaces_punch_id: replacedPunchId,
  };

  function checkTime(): Violation | null {
    if (isInFuture(Date.parse(punch.taken_at), nowMs)) {
      const message = 'taken_at must not be in the future.';
      return { code: 'punch_in_future', message };
    }
    const after = pairPunches(corrected);
    const unpaired = listNewlyUnpaired(pairPunches(history), after).find(
      ({ id }) => id === punch.id || replacedPunchId !== null,
    );
    return (
      checkEmployment(proposal.date, history) ??
      (unpaired ? describeOrderViolation(unpaired, after, [proposal]) : null)
    );
  }

  const timeViolation = checkTime();
  return {
    proposal,
    violation:
      checkReplacedPunch(proposal, history) ??
      (timeViolation && { ...timeViolation, field: 'taken_at' }),
  };
}

/** Any punch can be voided, unless it already is or a pending request changes it. */
export function assessAdminVoid(
  punch: PairablePunch,
  history: PunchHistory,
): AssessedCorrection {
  const proposal = {
    id: punch.id,
    date: getPunchWorkDate(punch, history),
    punch_type: punch.type,
    proposed_time: null,
    replaces_punch_id: punch.id,
  };
  const violation = checkReplacedPunch(proposal, history);
  return {
    proposal,
    violation: violation && { ...violation, field: undefined },
  };
}
