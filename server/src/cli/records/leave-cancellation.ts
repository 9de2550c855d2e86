import {
  leaveDecisionSchema,
  type LeaveStatus,
} from '@muster/domain/leave/schemas';
import { parseInput } from '../../core/parse-input';
import { describeLeave } from '../../features/inbox/sources/leave';
import {
  cancellationSource,
  describeCancellation,
} from '../../features/inbox/sources/leave-cancellation';
import {
  changeCancellationStatus,
  getLeaveCancellation,
} from '../../features/leave/cancellation-service';
import { getLeaveRequest } from '../../features/leave/request-service';
import type { RecordKind } from './record-kind';

export const cancellationKind: RecordKind<LeaveStatus> = {
  ...cancellationSource,
  decisionStatuses: ['approved', 'rejected'],

  async getDetail({ context: { db }, actor }, id) {
    const record = await getLeaveCancellation(db, actor, id);
    const request = await getLeaveRequest(db, actor, record.leave_request_id);
    return {
      record,
      fields: {
        Status: record.status,
        Cancels: describeCancellation(record),
        Leave: describeLeave(request),
        Reason: record.reason,
        Note: record.reviewer_note,
      },
    };
  },

  saveDecision: ({ context, actor }, id, decision) =>
    changeCancellationStatus(
      context,
      actor,
      id,
      parseInput(leaveDecisionSchema, decision),
    ),
};
