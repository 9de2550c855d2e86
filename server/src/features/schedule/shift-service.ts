import { groupBy } from '@muster/domain/collections/group-by';
import type { NewShift, Shift } from '@muster/domain/schedule/schemas';
import { getEnclosingRange } from '@muster/domain/time/date-range';
import type { AdminActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { createNotFoundError, createRuleError } from '../../core/errors';
import { recountLeave } from '../leave/recount';
import { runWrite, type Write } from '../../core/writes/run-write';
import {
  findUnknownEmployee,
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

async function assertEmployeesExist(
  { db, actor }: Write,
  shifts: NewShift[],
): Promise<void> {
  const employeeIds = [...new Set(shifts.map(shift => shift.employee_id))];
  const unknown = await findUnknownEmployee(db, actor.companyId, employeeIds);
  if (unknown) {
    throw createNotFoundError(`employee ${unknown.id}`);
  }
}

/**
 * Creates or replaces any number of shifts in one statement, and returns those
 * that changed. An unchanged row records no change and recounts no leave.
 */
export async function saveShifts(
  write: Write,
  shifts: NewShift[],
): Promise<ChangedShift[]> {
  assertDistinctDates(shifts);
  await assertEmployeesExist(write, shifts);
  const changedShifts = await upsertShifts(
    write.db,
    write.actor.companyId,
    shifts,
  );

  // One change per employee, so that a month's roster refreshes a phone once.
  const shiftsByEmployee = groupBy(changedShifts, shift => shift.employee_id);
  for (const [employeeId, employeeShifts] of shiftsByEmployee) {
    const values = employeeShifts.map(shift => ({
      date: shift.date,
      kind: shift.kind,
      start_time: shift.start_time,
      end_time: shift.end_time,
      works_on_holiday: shift.works_on_holiday,
    }));
    write.recordChange({
      entity: 'shift',
      id: employeeShifts[0].id,
      employeeId,
      action: 'update',
      details: { shifts: values },
    });
  }
  if (changedShifts.length > 0) {
    await recountLeave(write, getEnclosingRange(changedShifts), [
      ...shiftsByEmployee.keys(),
    ]);
  }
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
