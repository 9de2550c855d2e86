import { randomUUID } from 'node:crypto';
import { listPairedEvents, pairPunches } from '@muster/domain/punches/pairing';
import type { Regularization } from '@muster/domain/regularizations/schemas';
import type { Write } from '../../core/writes/run-write';
import { buildPunchRow } from '../punches/punch-row';
import {
  clearRejectionCodes,
  insertPunches,
  updateVoidedAt,
} from '../punches/queries';
import {
  loadRequestHistory,
  saveDecision,
  type RequestDecision,
} from './queries';

/** Returns the new punch's id, or null for a regularization that only removes one. */
async function addProposedPunch(
  { db, actor, now }: Write,
  item: Regularization,
): Promise<string | null> {
  if (item.proposed_time === null) {
    return null;
  }
  const punch = buildPunchRow({
    id: randomUUID(),
    employee_id: item.employee_id,
    type: item.punch_type,
    taken_at: item.proposed_time,
    source: 'regularized',
    reason: item.reason,
    regularized_date: item.created_by === null ? item.date : null,
    synced_at: now.toISOString(),
  });
  await insertPunches(db, [{ ...punch, company_id: actor.companyId }]);
  return punch.id;
}

/** Spares every later read of the inbox from pairing the punches that now count. */
async function clearResolvedRefusals(
  { db }: Write,
  employeeId: string,
  items: Regularization[],
): Promise<void> {
  const history = await loadRequestHistory(db, employeeId, items);
  const events = listPairedEvents(pairPunches(history));
  await clearRejectionCodes(
    db,
    events.filter(event => event.source === 'app').map(event => event.id),
  );
}

/**
 * Stores `decision` on every item of a request. Afterwards, the punches that the
 * request adds count only if it is approved, and those that it replaces only if
 * it is not.
 */
export async function applyDecision(
  write: Write,
  employeeId: string,
  items: Regularization[],
  decision: RequestDecision,
): Promise<void> {
  const isApproval = decision.status === 'approved';
  for (const item of items) {
    const setVoided = async (id: string | null, isVoided: boolean) => {
      if (id) {
        await updateVoidedAt(write.db, id, isVoided ? write.now : null);
        write.publishChange('punch', { id, employee_id: employeeId });
      }
    };
    if (isApproval || item.status === 'approved') {
      await setVoided(item.replaces_punch_id, isApproval);
      await setVoided(item.punch_id, !isApproval);
    }
    const punchId =
      item.punch_id ??
      (isApproval ? await addProposedPunch(write, item) : null);
    await saveDecision(write, item.id, decision, punchId);
  }
  if (isApproval) {
    await clearResolvedRefusals(write, employeeId, items);
  }
}
