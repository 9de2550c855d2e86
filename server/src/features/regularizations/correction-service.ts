import { randomUUID } from 'node:crypto';
import { getRangeBounds } from '@muster/domain/attendance/input-bounds';
import type { PunchHistory } from '@muster/domain/punches/history';
import type { AdminPunch, NewAdminPunch } from '@muster/domain/punches/schemas';
import {
  assessAdminPunch,
  assessAdminVoid,
  type AssessedCorrection,
} from '@muster/domain/regularizations/admin-correction';
import type { Regularization } from '@muster/domain/regularizations/schemas';
import { toLocalDate } from '@muster/domain/time/zone';
import type { AdminActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import {
  assertNoViolation,
  createRuleError,
  requireRecord,
} from '../../core/errors';
import { lockEmployeeRecords } from '../../core/writes/locks';
import { runWrite, type Write } from '../../core/writes/run-write';
import { loadPunchHistory } from '../attendance/history-queries';
import { listStoredPunches, updatePosition } from '../punches/queries';
import { getPunches, saveReview } from '../punches/review-service';
import { applyDecision } from './apply-decision';
import { insertRegularizations, listRequestItems } from './queries';
import { getRegularization } from './service';

async function getStoredPunch({ db, actor }: Write, id: string | null) {
  const [punch] = await listStoredPunches(db, actor.companyId, id ? [id] : []);
  return requireRecord(punch, 'punch');
}

async function lockHistory(
  write: Write,
  { employee_id, taken_at }: Pick<NewAdminPunch, 'employee_id' | 'taken_at'>,
): Promise<PunchHistory> {
  await lockEmployeeRecords(write, employee_id);
  const date = toLocalDate(Date.parse(taken_at), write.actor.timeZone);
  const bounds = getRangeBounds({ from: date, to: date });
  return loadPunchHistory(write.db, employee_id, bounds);
}

/**
 * Stores an admin's correction as an approved regularization, so that it is
 * shown, and can be reversed, like any other.
 */
async function saveCorrection(
  write: Write,
  { proposal, violation }: AssessedCorrection,
  { employee_id: employeeId, reason }: { employee_id: string; reason: string },
): Promise<Regularization> {
  assertNoViolation(violation);
  const { db, actor } = write;
  const id = randomUUID();
  await insertRegularizations(write, employeeId, [{ ...proposal, id, reason }]);
  await applyDecision(
    write,
    employeeId,
    await listRequestItems(db, actor, id),
    {
      status: 'approved',
      reviewer_note: null,
      earlier_notes: [],
    },
  );
  write.publishChange('regularization', { id, employee_id: employeeId });
  return getRegularization(db, actor, id);
}

/** Sends each employee one notification, for the last of their `corrections`. */
function notifyEmployees(write: Write, corrections: Regularization[]): void {
  const lastByEmployee = new Map(
    corrections.map(correction => [correction.employee_id, correction]),
  );
  for (const correction of lastByEmployee.values()) {
    write.notifyEmployee('regularization', correction, 'revised');
  }
}

async function addPunch(write: Write, fields: NewAdminPunch) {
  const assessed = assessAdminPunch(
    {
      ...fields,
      id: randomUUID(),
      source: 'regularized',
      regularized_date: null,
      synced_at: null,
    },
    fields.replaces_punch_id ?? null,
    await lockHistory(write, fields),
    write.now.getTime(),
  );
  const correction = await saveCorrection(write, assessed, fields);
  const punch = await getStoredPunch(write, correction.punch_id);
  write.recordAudit('punch', punch, 'create', fields);
  return { correction, punch };
}

/** Adds a punch, in place of the punch `replaces_punch_id` if that is given. */
export function createPunch(
  context: Context,
  actor: AdminActor,
  fields: NewAdminPunch,
): Promise<AdminPunch> {
  return runWrite(context, actor, async write => {
    const { correction, punch } = await addPunch(write, fields);
    notifyEmployees(write, [correction]);
    return punch;
  });
}

function toNewPunch(refused: AdminPunch, reason: string): NewAdminPunch {
  const { id, employee_id, type, taken_at, rejection_code } = refused;
  if (!rejection_code || !type || !taken_at) {
    throw createRuleError({
      code: 'punch_not_acceptable',
      message: `The punch ${id} ${rejection_code ? 'has no readable type and time' : 'was not refused'}.`,
      field: 'ids',
    });
  }
  return { employee_id, type, taken_at, reason };
}

/** Adds a punch for each refused one, in time order, and marks those as reviewed. */
export function acceptRefusedPunches(
  context: Context,
  actor: AdminActor,
  { ids, reason }: { ids: string[]; reason: string },
): Promise<{ items: AdminPunch[] }> {
  return runWrite(context, actor, async write => {
    const refusedPunches = await getPunches(write.db, actor.companyId, ids);
    // Employees are locked in id order, so that two such calls cannot deadlock.
    const newPunches = refusedPunches
      .map(refused => ({ refused, ...toNewPunch(refused, reason) }))
      .sort(
        (a, b) =>
          a.employee_id.localeCompare(b.employee_id) ||
          Date.parse(a.taken_at) - Date.parse(b.taken_at),
      );
    const results = [];
    for (const { refused, ...fields } of newPunches) {
      const { correction, punch } = await addPunch(write, fields);
      // The duty is billed to the site of its punches.
      await updatePosition(write.db, punch.id, refused);
      results.push({
        correction,
        punch: await getStoredPunch(write, punch.id),
      });
    }
    await saveReview(write, refusedPunches);
    notifyEmployees(
      write,
      results.map(result => result.correction),
    );
    return { items: results.map(result => result.punch) };
  });
}

export function voidPunch(
  context: Context,
  actor: AdminActor,
  id: string,
  details: { reason: string },
): Promise<AdminPunch> {
  return runWrite(context, actor, async write => {
    const punch = await getStoredPunch(write, id);
    const correction = assessAdminVoid(punch, await lockHistory(write, punch));
    notifyEmployees(write, [
      await saveCorrection(write, correction, { ...punch, ...details }),
    ]);
    write.recordAudit('punch', punch, 'void', details);
    return getStoredPunch(write, id);
  });
}
