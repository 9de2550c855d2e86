import type { Retraction } from '@muster/domain/payslips/admin-endpoints';
import {
  checkPayslipMonth,
  getPayslipKey,
  normalizeContent,
} from '@muster/domain/payslips/publication';
import type {
  CheckedPayslip,
  NewPayslip,
} from '@muster/domain/payslips/schemas';
import { checkPayslip, computeTotals } from '@muster/domain/payslips/totals';
import type { AdminActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { mapConstraintErrors } from '../../core/db/errors';
import {
  assertNoViolation,
  createNotFoundError,
  createRuleError,
  requireRecord,
} from '../../core/errors';
import { lockCompanyRecords } from '../../core/writes/locks';
import { runWrite, type Write } from '../../core/writes/run-write';
import { deleteRecordNotifications } from '../notifications/queries';
import {
  getPayslipByMonth,
  markRetracted,
  upsertPayslips,
  type ChangedPayslip,
} from './queries';
import { loadTimesheetChecker } from './timesheet-checks';

function assertDistinctMonths(payslips: NewPayslip[]): void {
  const keys = payslips.map(getPayslipKey);
  if (new Set(keys).size < keys.length) {
    throw createRuleError({
      code: 'duplicate_payslip',
      message: 'A batch can hold only one payslip for an employee and month.',
    });
  }
}

function buildPayslipRow(payslip: NewPayslip, today: string) {
  const { employee_id, month } = payslip;
  assertNoViolation(checkPayslipMonth(month, today) ?? checkPayslip(payslip));
  return {
    employee_id,
    month,
    ...normalizeContent(payslip),
    ...computeTotals(payslip),
  };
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
  const rows = payslips.map(payslip => buildPayslipRow(payslip, write.today));
  const changedPayslips = await mapConstraintErrors(
    upsertPayslips(write.db, write.actor.companyId, rows, write.now),
    { payslips_employee_fkey: () => createNotFoundError('employee') },
  );

  for (const payslip of changedPayslips) {
    const { month, revision } = payslip;
    const isNew = revision === 1;
    const action = isNew ? 'create' : 'update';
    write.recordChange('payslip', payslip, action, { month, revision });
    write.notifyEmployee('payslip', payslip, isNew ? 'published' : 'revised');
  }
  return changedPayslips;
}

export function publishPayslip(
  context: Context,
  actor: AdminActor,
  payslip: NewPayslip,
): Promise<CheckedPayslip> {
  return runWrite(context, actor, async write => {
    // An import, which holds the lock exclusively, adds to what it has read.
    await lockCompanyRecords(write, 'shared');
    await publishPayslips(write, [payslip]);
    const published = await getPayslipByMonth(write.db, payslip);
    const addCheck = await loadTimesheetChecker(write.db, [published]);
    return addCheck(published);
  });
}

export function retractPayslip(
  context: Context,
  actor: AdminActor,
  id: string,
  { reason }: Retraction,
): Promise<void> {
  return runWrite(context, actor, async write => {
    await lockCompanyRecords(write, 'shared');
    const payslip = requireRecord(
      await markRetracted(write.db, actor, id, write.now),
      'payslip',
    );
    const { month, revision, currency, net, lines } = payslip;
    const details = { month, revision, reason, currency, net, lines };
    write.recordChange('payslip', payslip, 'retract', details);
    // The earlier notifications would open a payslip that answers 404.
    await deleteRecordNotifications(write.db, payslip.employee_id, id);
    write.notifyEmployee('payslip', payslip, 'retracted');
  });
}
