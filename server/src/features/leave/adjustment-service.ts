import { checkAdjustment } from '@muster/domain/leave/adjustment';
import type {
  LeaveAdjustment,
  NewLeaveAdjustment,
} from '@muster/domain/leave/balance-schemas';
import { getYear } from '@muster/domain/time/calendar';
import type { AdminActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { assertNoViolation } from '../../core/errors';
import { createRecordOnce } from '../../core/writes/create-once';
import { findAdjustment, insertAdjustment } from './adjustment-queries';
import { getLeaveLedger } from './ledger-queries';
import { requireAccount } from './ledger-service';

export function createLeaveAdjustment(
  context: Context,
  actor: AdminActor,
  input: NewLeaveAdjustment,
): Promise<LeaveAdjustment> {
  const { employee_id, leave_type_id: typeId } = input;
  const scopedActor = { ...actor, employeeId: employee_id };
  return createRecordOnce(context, scopedActor, {
    id: input.id,
    needsCompanyLock: true,
    findRecord: (db, id) => findAdjustment(db, employee_id, id),
    async createRecord(write, id) {
      const { db, now } = write;
      const ledger = await getLeaveLedger(db, scopedActor, getYear(input.date));
      assertNoViolation(checkAdjustment(requireAccount(ledger, typeId), input));

      write.recordChange('leave_balance', { id, employee_id }, 'adjust', input);
      write.notifyEmployee(
        'leave_type',
        { id: typeId, employee_id },
        'revised',
      );
      return insertAdjustment(db, {
        ...input,
        id,
        company_id: actor.companyId,
        created_by: actor.name,
        created_at: now.toISOString(),
      });
    },
  });
}
