import {
  MAX_PAGE_SIZE,
  type Page,
  type PageQuery,
} from '@muster/domain/api/pagination';
import type { LeaveBalanceListQuery } from '@muster/domain/leave/admin-endpoints';
import { addRemainingHours } from '@muster/domain/leave/balance';
import type {
  AdminLeaveBalance,
  LeaveBalance,
  LeaveBalanceInput,
} from '@muster/domain/leave/balance-schemas';
import { getYear } from '@muster/domain/time/calendar';
import { toLocalDate } from '@muster/domain/time/zone';
import type { AdminActor, EmployeeActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { mapConstraintErrors } from '../../core/db/errors';
import type { Database } from '../../core/db/query';
import { createNotFoundError, requireRecord } from '../../core/errors';
import { applyPatch } from '../../core/writes/apply-patch';
import { runWrite, type Write } from '../../core/writes/run-write';
import {
  listCompanyBalanceRows,
  listEmployeeBalanceRows,
  upsertBalanceRows,
  type SavedLeaveBalance,
} from './balance-queries';
import { lockLeaveInputs } from './locks';

const CONSTRAINT_ERRORS = {
  leave_balances_employee_fkey: () => createNotFoundError('employee'),
  leave_balances_leave_type_fkey: () => createNotFoundError('leave type'),
};

/** Lists every leave type. `query.year` defaults to the company's current year. */
export async function listEmployeeBalances(
  { db, clock }: Context,
  actor: EmployeeActor,
  query: PageQuery & { year?: number } = { limit: MAX_PAGE_SIZE },
): Promise<Page<LeaveBalance>> {
  const year = query.year ?? getYear(toLocalDate(clock.now(), actor.timeZone));
  const page = await listEmployeeBalanceRows(db, actor, year, query);
  return { ...page, items: page.items.map(addRemainingHours) };
}

export async function listCompanyBalances(
  db: Database,
  companyId: string,
  query: LeaveBalanceListQuery,
): Promise<Page<AdminLeaveBalance>> {
  const page = await listCompanyBalanceRows(db, companyId, query);
  return { ...page, items: page.items.map(addRemainingHours) };
}

/** Inputs with the same employee, type and year apply in order. */
function mergeRepeatedInputs(inputs: LeaveBalanceInput[]): LeaveBalanceInput[] {
  const inputsByKey = new Map<string, LeaveBalanceInput>();
  for (const input of inputs) {
    const key = [input.employee_id, input.leave_type_id, input.year].join();
    inputsByKey.set(key, applyPatch(inputsByKey.get(key) ?? input, input));
  }
  return [...inputsByKey.values()];
}

/**
 * Stores any number of balances in one statement, and returns those that it
 * created or changed. An omitted amount keeps its stored value.
 */
export async function saveLeaveBalances(
  write: Write,
  inputs: LeaveBalanceInput[],
): Promise<SavedLeaveBalance[]> {
  const { companyId } = write.actor;
  await lockLeaveInputs(write.db, companyId, 'exclusive');
  const savedBalances = await mapConstraintErrors(
    upsertBalanceRows(write.db, companyId, mergeRepeatedInputs(inputs)),
    CONSTRAINT_ERRORS,
  );
  for (const { id, employee_id, is_new, ...details } of savedBalances) {
    write.recordChange({
      entity: 'leave_balance',
      id,
      employeeId: employee_id,
      action: is_new ? 'create' : 'update',
      details,
    });
  }
  return savedBalances;
}

export function putLeaveBalance(
  context: Context,
  actor: AdminActor,
  input: LeaveBalanceInput,
): Promise<AdminLeaveBalance> {
  return runWrite(context, actor, async write => {
    await saveLeaveBalances(write, [input]);
    const { items } = await listCompanyBalances(write.db, actor.companyId, {
      ...input,
      limit: 1,
    });
    return requireRecord(items[0], 'leave balance');
  });
}
