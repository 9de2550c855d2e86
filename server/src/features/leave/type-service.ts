import type {
  LeaveType,
  NewLeaveType,
} from '@muster/domain/leave/balance-schemas';
import type { AdminActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { mapConstraintErrors } from '../../core/db/errors';
import { createConflictError, requireRecord } from '../../core/errors';
import { runWrite } from '../../core/writes/run-write';
import { insertLeaveType, patchLeaveType } from './type-queries';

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
    const leaveType = await mapConstraintErrors(
      insertLeaveType(write.db, actor.companyId, newType),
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

export function updateLeaveType(
  context: Context,
  actor: AdminActor,
  id: string,
  patch: Partial<NewLeaveType>,
): Promise<LeaveType> {
  return runWrite(context, actor, async write => {
    const leaveType = requireRecord(
      await mapConstraintErrors(
        patchLeaveType(write.db, actor.companyId, id, patch),
        CONSTRAINT_ERRORS,
      ),
      'leave type',
    );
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
