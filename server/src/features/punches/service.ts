import { randomUUID } from 'node:crypto';
import { isInFuture } from '@muster/domain/punches/clock-skew';
import type { AdminPunch, NewAdminPunch } from '@muster/domain/punches/schemas';
import { toIsoInstant } from '@muster/domain/time/calendar';
import type { AdminActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { lockEmployee } from '../employees/queries';
import { createRuleError, requireRecord } from '../../core/errors';
import { runWrite, type Write } from '../../core/writes/run-write';
import { buildPunchRow } from './punch-row';
import { insertPunches } from './queries';

export async function addRegularizedPunch(
  write: Write,
  fields: NewAdminPunch & Pick<AdminPunch, 'regularized_date'>,
): Promise<AdminPunch> {
  const punch = buildPunchRow({
    ...fields,
    id: randomUUID(),
    taken_at: toIsoInstant(Date.parse(fields.taken_at)),
    source: 'regularized',
    synced_at: write.now.toISOString(),
  });
  await insertPunches(write.db, [
    { ...punch, company_id: write.actor.companyId },
  ]);
  return punch;
}

/**
 * An admin's punch need not fit between its neighbours: an earlier "in" is how
 * an admin supersedes a late one.
 */
export function createPunch(
  context: Context,
  actor: AdminActor,
  fields: NewAdminPunch,
): Promise<AdminPunch> {
  return runWrite(context, actor, async write => {
    requireRecord(
      await lockEmployee(write.db, actor.companyId, fields.employee_id),
      'employee',
    );
    if (isInFuture(Date.parse(fields.taken_at), write.now.getTime())) {
      throw createRuleError({
        code: 'punch_in_future',
        message: 'taken_at must not be in the future.',
        field: 'taken_at',
      });
    }
    const punch = await addRegularizedPunch(write, {
      ...fields,
      regularized_date: null,
    });
    write.recordAudit({
      entity: 'punch',
      id: punch.id,
      employeeId: punch.employee_id,
      action: 'create',
      details: fields,
    });
    return punch;
  });
}
