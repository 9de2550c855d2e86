import {
  checkCancellation,
  checkCancellationRequest,
} from '@muster/domain/leave/cancellation';
import type {
  LeaveCancellation,
  LeaveStatus,
  NewLeaveCancellation,
} from '@muster/domain/leave/schemas';
import { CANCELLATION_TRANSITIONS } from '@muster/domain/leave/status';
import type { Actor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import type { Database } from '../../core/db/query';
import { assertNoViolation, requireRecord } from '../../core/errors';
import { createRecordOnce } from '../../core/writes/create-once';
import {
  decideRequest,
  type Decision,
  type RequestKind,
} from '../../core/writes/decide-request';
import type { Write } from '../../core/writes/run-write';
import {
  findCancellation,
  insertCancellations,
  updateCancellationStatus,
  type NewCancellationRow,
} from './cancellation-queries';
import { applyCancellations, enterCancellations } from './cancelled-dates';
import { getLeaveRequest } from './request-service';

export async function getLeaveCancellation(
  db: Database,
  actor: Actor,
  id: string,
): Promise<LeaveCancellation> {
  return requireRecord(await findCancellation(db, actor, id), 'cancellation');
}

/** A request lists its cancellations, so it changes with each of them. */
function publishRequestChange(write: Write, cancellation: NewCancellationRow) {
  write.publishChange('leave_request', {
    id: cancellation.leave_request_id,
    employee_id: cancellation.employee_id,
  });
}

async function saveCancellation(write: Write, row: NewCancellationRow) {
  const { db, actor } = write;
  const request = await getLeaveRequest(db, actor, row.leave_request_id);
  if (actor.kind === 'admin') {
    assertNoViolation(checkCancellation(request, row));
    await enterCancellations(write, [row]);
    return;
  }
  assertNoViolation(checkCancellationRequest(request, row));
  await insertCancellations(write, [row]);
  write.publishChange('leave_cancellation', row);
  publishRequestChange(write, row);
}

/** An admin's cancellation applies at once; an employee's awaits a decision. */
export async function createLeaveCancellation(
  context: Context,
  actor: Actor,
  requestId: string,
  input: NewLeaveCancellation,
): Promise<LeaveCancellation> {
  const { employee_id } = await getLeaveRequest(context.db, actor, requestId);
  const scopedActor = { ...actor, employeeId: employee_id };
  return createRecordOnce(context, scopedActor, {
    id: input.id,
    needsCompanyLock: true,
    async findRecord(db, id) {
      const stored = await findCancellation(db, actor, id);
      return stored?.leave_request_id === requestId ? stored : undefined;
    },
    async createRecord(write, id) {
      await saveCancellation(write, {
        ...input,
        id,
        employee_id,
        leave_request_id: requestId,
      });
      return getLeaveCancellation(write.db, actor, id);
    },
  });
}

const CANCELLATION_KIND: RequestKind<LeaveCancellation> = {
  entity: 'leave_cancellation',
  needsCompanyLock: true,
  hasOwnNotifications: true,
  transitions: CANCELLATION_TRANSITIONS,
  getRequest: getLeaveCancellation,

  async saveDecision(write, cancellation, decision) {
    const { db, actor } = write;
    const { id, employee_id, leave_request_id } = cancellation;
    await updateCancellationStatus(write, id, decision);
    if (decision.status === 'approved') {
      const request = await getLeaveRequest(db, actor, leave_request_id);
      assertNoViolation(checkCancellation(request, cancellation));
      await applyCancellations(write, [cancellation]);
      return;
    }
    publishRequestChange(write, cancellation);
    if (decision.status === 'rejected') {
      write.notifyEmployee(
        'leave_request',
        { id: leave_request_id, employee_id },
        'cancellation_rejected',
      );
    }
  },
};

export function changeCancellationStatus(
  context: Context,
  actor: Actor,
  id: string,
  decision: Decision<LeaveStatus>,
): Promise<LeaveCancellation> {
  return decideRequest(context, actor, CANCELLATION_KIND, id, decision);
}
