import { randomUUID } from 'node:crypto';
import {
  datePolicyChange,
  getDefaultTypeFields,
  getEffectiveDate,
  reviseEarlierPay,
} from '@muster/domain/leave/policy';
import type {
  LeaveType,
  LeaveTypePatch,
  NewLeaveType,
} from '@muster/domain/leave/type-schemas';
import type { AdminActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { mapConstraintErrors } from '../../core/db/errors';
import { createConflictError, requireRecord } from '../../core/errors';
import { applyPatch } from '../../core/writes/apply-patch';
import { runWrite, type Write } from '../../core/writes/run-write';
import { lockCompanyRecords } from '../../core/writes/locks';
import { updateRequestsPaid } from './request-queries';
import { findLeaveType, upsertLeaveType } from './type-queries';

const CONSTRAINT_ERRORS = {
  leave_types_name_key: () =>
    createConflictError({
      code: 'leave_type_name_taken',
      message: 'Another leave type has this name.',
      field: 'name',
    }),
};

function saveLeaveType(
  write: Write,
  type: LeaveType,
  action: string,
  details: object,
): Promise<LeaveType> {
  write.recordChange(
    'leave_type',
    { id: type.id, employee_id: null },
    action,
    details,
  );
  return mapConstraintErrors(
    upsertLeaveType(write.db, type),
    CONSTRAINT_ERRORS,
  );
}

export function createLeaveType(
  context: Context,
  actor: AdminActor,
  newType: NewLeaveType,
): Promise<LeaveType> {
  return runWrite(context, actor, write => {
    const defaults: LeaveType = {
      ...getDefaultTypeFields(write.today),
      id: randomUUID(),
      company_id: actor.companyId,
      name: newType.name,
    };
    return saveLeaveType(
      write,
      applyPatch(defaults, newType),
      'create',
      newType,
    );
  });
}

/** Leave that has begun before `firstDate` stays as paid as it was. */
async function applyPaidChange(
  write: Write,
  type: LeaveType,
  firstDate: string,
) {
  for (const request of await updateRequestsPaid(write.db, type, firstDate)) {
    write.publishChange('leave_request', request);
    if (request.status === 'pending' || request.status === 'approved') {
      write.notifyEmployee('leave_request', request, 'revised');
    }
  }
}

export function updateLeaveType(
  context: Context,
  actor: AdminActor,
  id: string,
  patch: LeaveTypePatch,
): Promise<LeaveType> {
  return runWrite(context, actor, async write => {
    const { db, today } = write;
    await lockCompanyRecords(write, 'exclusive');
    const stored = requireRecord(
      await findLeaveType(db, actor.companyId, id),
      'leave type',
    );
    const revised = applyPatch(stored, patch);
    const dated = {
      ...revised,
      ...datePolicyChange(stored, revised, patch, today),
      earlier_pay: reviseEarlierPay(stored, patch),
    };
    const leaveType = await saveLeaveType(write, dated, 'update', patch);
    if (patch.paid !== undefined) {
      await applyPaidChange(write, leaveType, getEffectiveDate(patch, today));
    }
    return leaveType;
  });
}
