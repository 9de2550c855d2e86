import type { Violation } from '../api/errors';
import type { PairablePunch, PunchHistory } from '../punches/history';
import { pairPunches } from '../punches/pairing';
import type { Regularization } from './schemas';
import { describeOrderViolation, listNewlyUnpaired } from './violations';

interface Approval extends Pick<Regularization, 'created_at'> {
  addedPunchIds: string[];
  voidedPunches: PairablePunch[];
}

/**
 * Checks that the punches still alternate with `approval` undone. A punch that
 * predates the request only returns to the state that it had then.
 */
export function checkReversal(
  { addedPunchIds, voidedPunches, created_at }: Approval,
  history: PunchHistory,
): Violation | null {
  const isSuperseded = addedPunchIds.some(
    id =>
      !history.punches.some(punch => punch.id === id) ||
      history.pending_regularizations.some(
        proposal => proposal.replaces_punch_id === id,
      ),
  );
  if (isSuperseded) {
    return {
      code: 'regularization_superseded',
      message:
        'A later regularization changes a punch that this one added. Reject that one first.',
    };
  }

  const keptPunches = history.punches.filter(
    punch => !addedPunchIds.includes(punch.id),
  );
  const after = pairPunches({
    ...history,
    punches: [...keptPunches, ...voidedPunches],
  });
  const unpaired = listNewlyUnpaired(pairPunches(history), after).find(
    event => event.syncedAtMs > Date.parse(created_at),
  );
  return unpaired
    ? { ...describeOrderViolation(unpaired, after, []), field: undefined }
    : null;
}
