import {
  leaveDecisionSchema,
  type LeaveRequest,
  type LeaveStatus,
} from '@muster/domain/leave/schemas';
import { listCompanyBalances } from '../../features/leave/ledger-service';
import {
  changeLeaveStatus,
  getLeaveRequest,
} from '../../features/leave/request-service';
import { parseInput } from '../../core/parse-input';
import type { CompanySession } from '../runtime';
import { leaveSource, describeLeave } from '../../features/inbox/sources/leave';
import type { RecordKind } from './record-kind';

async function describeBalances(
  { context, actor }: CompanySession,
  { employee_id, leave_type_id, charges }: LeaveRequest,
): Promise<string> {
  const query = { employee_id, leave_type_id, limit: 1 };
  const pages = await Promise.all(
    charges.map(({ year }) =>
      listCompanyBalances(context, actor, { ...query, year }),
    ),
  );
  return pages
    .flatMap(page => page.items)
    .filter(balance => balance.limited)
    .map(
      ({ year, entitled_hours, used_hours, pending_hours, remaining_hours }) =>
        `${year}: ${remaining_hours} of ${entitled_hours} h left, after ${used_hours} h used and ${pending_hours} h pending`,
    )
    .join('\n');
}

export const leaveKind: RecordKind<LeaveStatus> = {
  ...leaveSource,
  decisionStatuses: ['approved', 'rejected'],

  async getDetail(session, id) {
    const request = await getLeaveRequest(
      session.context.db,
      session.actor,
      id,
    );
    return {
      record: request,
      fields: {
        Status: request.status,
        Leave: describeLeave(request),
        Cancelled: request.cancelled_dates.join(', '),
        Balance: await describeBalances(session, request),
        Reason: request.reason,
        Note: request.reviewer_note,
      },
    };
  },

  saveDecision: ({ context, actor }, id, decision) =>
    changeLeaveStatus(
      context,
      actor,
      id,
      parseInput(leaveDecisionSchema, decision),
    ),
};
