import { normalizeAmount } from '@muster/domain/money/arithmetic';
import type { NewPayslip, Payslip } from '@muster/domain/payslips/schemas';
import { checkPayslip, computeTotals } from '@muster/domain/payslips/totals';
import type { AdminActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { mapConstraintErrors } from '../../core/db/errors';
import {
  assertNoViolation,
  createNotFoundError,
  createRuleError,
} from '../../core/errors';
import { runWrite, type Write } from '../../core/writes/run-write';
import {
  getPayslipByMonth,
  upsertPayslips,
  type ChangedPayslip,
} from './queries';

function assertDistinctMonths(payslips: NewPayslip[]): void {
  const keys = payslips.map(({ employee_id, month }) => employee_id + month);
  if (new Set(keys).size < keys.length) {
    throw createRuleError({
      code: 'duplicate_payslip',
      message: 'A batch can hold only one payslip for an employee and month.',
    });
  }
}

function buildPayslipRow(payslip: NewPayslip) {
  assertNoViolation(checkPayslip(payslip));
  const lines = payslip.lines.map(({ kind, label, amount }) => ({
    kind,
    label,
    amount: normalizeAmount(amount, payslip.currency),
  }));
  return { ...payslip, lines, ...computeTotals(payslip) };
}

/**
 * Publishes any number of payslips in one statement, and returns those that
 * changed. A `revision` of 1 marks a new payslip.
 */
export async function publishPayslips(
  write: Write,
  payslips: NewPayslip[],
): Promise<ChangedPayslip[]> {
  assertDistinctMonths(payslips);
  const rows = payslips.map(buildPayslipRow);
  const changedPayslips = await mapConstraintErrors(
    upsertPayslips(write.db, write.actor.companyId, rows, write.now),
    { payslips_employee_fkey: () => createNotFoundError('employee') },
  );

  for (const { id, employee_id, month, revision } of changedPayslips) {
    const isNew = revision === 1;
    write.recordChange({
      entity: 'payslip',
      id,
      employeeId: employee_id,
      action: isNew ? 'create' : 'update',
      details: { month, revision },
    });
    write.notifyEmployee({
      entity: 'payslip',
      recordId: id,
      employeeId: employee_id,
      event: isNew ? 'published' : 'revised',
    });
  }
  return changedPayslips;
}

export function publishPayslip(
  context: Context,
  actor: AdminActor,
  payslip: NewPayslip,
): Promise<Payslip> {
  return runWrite(context, actor, async write => {
    await publishPayslips(write, [payslip]);
    return getPayslipByMonth(write.db, payslip);
  });
}
