import {
  datePolicyChange,
  getDefaultTypeFields,
  getEffectiveDate,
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
import {
  findLeaveType,
  insertLeaveType,
  replaceLeaveType,
} from './type-queries';

const CONSTRAINT_ERRORS = {
  leave_types_name_key: () =>
    createConflictError({
      code: 'leave_type_name_taken',
      message: 'Another leave type has this name.',
      field: 'name',
    }),
};

export function createLeaveType(
  context: Context,
  actor: AdminActor,
  newType: NewLeaveType,
): Promise<LeaveType> {
  return runWrite(context, actor, async write => {
    const defaultType: Omit<LeaveType, 'id'> = {
      ...getDefaultTypeFields(write.today),
      company_id: actor.companyId,
      name: newType.name,
    };
    const leaveType = await mapConstraintErrors(
      insertLeaveType(write.db, applyPatch(defaultType, newType)),
      CONSTRAINT_ERRORS,
    );
    write.recordChange({
      entity: 'leave_type',
      id: leaveType.id,
      employeeId: null,
      action: 'create',
      details: newType,
    });
    return leaveType;
  });
}

/** Leave that has begun before `firstDate` stays as paid as it was. */
async function applyPaidChange(
  write: Write,
  type: LeaveType,
  firstDate: string,
) {
  for (const request of await updateRequestsPaid(write.db, type, firstDate)) {
    const subject = {
      entity: 'leave_request',
      employeeId: request.employee_id,
    } as const;
    write.publishChange({ ...subject, id: request.id });
    if (request.status === 'pending' || request.status === 'approved') {
      write.notifyEmployee({
        ...subject,
        recordId: request.id,
        event: 'revised',
      });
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
    const leaveType = await mapConstraintErrors(
      replaceLeaveType(db, {
        ...revised,
        ...datePolicyChange(stored, revised, patch, today),
      }),
      CONSTRAINT_ERRORS,
    );
    if (patch.paid !== undefined) {
      await applyPaidChange(write, leaveType, getEffectiveDate(patch, today));
    }
    write.recordChange({
      entity: 'leave_type',
      id,
      employeeId: null,
      action: 'update',
      details: patch,
    });
    return leaveType;
  });
}
