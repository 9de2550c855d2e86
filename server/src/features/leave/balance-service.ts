import type {
  AdminLeaveBalance,
  LeaveBalanceInput,
} from '@muster/domain/leave/balance-schemas';
import type { AdminActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { mapConstraintErrors } from '../../core/db/errors';
import { createNotFoundError, requireRecord } from '../../core/errors';
import { applyPatch } from '../../core/writes/apply-patch';
import { runWrite, type Write } from '../../core/writes/run-write';
import { upsertBalanceRows, type SavedLeaveBalance } from './balance-queries';
import { listCompanyBalances } from './ledger-service';
import { lockCompanyRecords } from '../../core/writes/locks';

const CONSTRAINT_ERRORS = {
  leave_balances_employee_fkey: () => createNotFoundError('employee'),
  leave_balances_leave_type_fkey: () => createNotFoundError('leave type'),
};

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
  await lockCompanyRecords(write, 'exclusive');
  const savedBalances = await mapConstraintErrors(
    upsertBalanceRows(write.db, companyId, mergeRepeatedInputs(inputs)),
    CONSTRAINT_ERRORS,
  );
  for (const { id, employee_id, is_new, ...details } of savedBalances) {
    const action = is_new ? 'create' : 'update';
    write.recordChange('leave_balance', { id, employee_id }, action, details);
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
    const { items } = await listCompanyBalances(
      { ...context, db: write.db },
      actor,
      {
        ...input,
        limit: 1,
      },
    );
    return requireRecord(items[0], 'leave balance');
  });
}
