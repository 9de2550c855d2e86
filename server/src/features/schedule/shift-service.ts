import { groupBy } from '@muster/domain/collections/group-by';
import type { NewShift, Shift } from '@muster/domain/schedule/schemas';
import type { AdminActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { assertEmployeesExist, findUnknownId } from '../../core/db/references';
import {
  createRuleError,
  createUnknownReferenceError,
  requireRecord,
} from '../../core/errors';
import { runWrite, type Write } from '../../core/writes/run-write';
import { changePlans } from '../plan-changes/change-plans';
import { buildShiftScope } from '../plan-changes/scopes';
import { assertSitesExist } from '../sites/service';
import {
  deleteShiftRow,
  listMatchingShifts,
  upsertShifts,
  type ChangedShift,
} from './shift-queries';

function assertDistinctDates(shifts: NewShift[]): void {
  const keys = new Set<string>();
  for (const [index, { employee_id, date }] of shifts.entries()) {
    const key = `${employee_id} ${date}`;
    if (keys.has(key)) {
      throw createRuleError({
        code: 'shift_repeated',
        message: `Employee ${employee_id} has more than one shift on ${date}.`,
        field: `shifts.${index}.date`,
      });
    }
    keys.add(key);
  }
}

async function assertReferencesExist(
  write: Write,
  shifts: NewShift[],
): Promise<void> {
  const { db, actor } = write;
  const ids = shifts.map(shift => shift.employee_id);
  const unknownId = await findUnknownId(db, actor.companyId, 'employees', ids);
  if (unknownId) {
    throw createUnknownReferenceError('employee', unknownId, 'employee_id');
  }
  const siteIds = shifts.flatMap(shift => shift.site_id ?? []);
  await assertSitesExist(write, siteIds, 'site_id');
}

/** One change per employee, so that a month's roster refreshes a phone once. */
function recordShiftChanges(
  write: Write,
  shifts: Shift[],
  action: string,
): void {
  const shiftsByEmployee = groupBy(shifts, shift => shift.employee_id);
  for (const employeeShifts of shiftsByEmployee.values()) {
    const values = employeeShifts.map(shift => ({
      date: shift.date,
      kind: shift.kind,
      start_time: shift.start_time,
      end_time: shift.end_time,
      site_id: shift.site_id,
      works_on_holiday: shift.works_on_holiday,
    }));
    write.recordChange('shift', employeeShifts[0], action, { shifts: values });
  }
}

/**
 * Creates or replaces any number of shifts in one statement, and returns those
 * that changed. An unchanged row records no change.
 */
export async function saveShifts(
  write: Write,
  shifts: NewShift[],
): Promise<ChangedShift[]> {
  if (shifts.length === 0) {
    return [];
  }
  assertDistinctDates(shifts);
  await assertReferencesExist(write, shifts);
  const changedShifts = await changePlans(write, buildShiftScope(shifts), () =>
    upsertShifts(write.db, write.actor.companyId, shifts),
  );
  recordShiftChanges(write, changedShifts, 'update');
  return changedShifts;
}

export function putShifts(
  context: Context,
  actor: AdminActor,
  shifts: NewShift[],
): Promise<{ items: Shift[] }> {
  return runWrite(context, actor, async write => {
    await saveShifts(write, shifts);
    return { items: await listMatchingShifts(write.db, shifts) };
  });
}

export function deleteShift(
  context: Context,
  actor: AdminActor,
  employeeId: string,
  date: string,
): Promise<void> {
  return runWrite(context, actor, async write => {
    await assertEmployeesExist(write.db, actor.companyId, [employeeId]);
    const scope = buildShiftScope([{ employee_id: employeeId, date }]);
    const shift = await changePlans(write, scope, () =>
      deleteShiftRow(write.db, employeeId, date),
    );
    recordShiftChanges(
      write,
      [requireRecord(shift, `shift on ${date}`)],
      'delete',
    );
  });
}
