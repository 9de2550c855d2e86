import {
  leaveDecisionSchema,
  leaveStatusSchema,
  type LeaveRequest,
  type LeaveStatus,
} from '@muster/domain/leave/schemas';
import { collectPages } from '../../core/db/iterate-pages';
import { listCompanyBalances } from '../../features/leave/balance-service';
import { listLeaveRequests } from '../../features/leave/request-queries';
import {
  changeLeaveStatus,
  getLeaveRequest,
} from '../../features/leave/request-service';
import { parseInput } from '../../core/parse-input';
import type { CompanySession } from '../runtime';
import { buildSummary, summarizePage, type RecordKind } from './record-kind';

function describePeriod({
  unit,
  start_date,
  end_date,
  half,
  start_time,
}: LeaveRequest): string {
  switch (unit) {
    case 'full':
      return start_date === end_date
        ? start_date
        : `${start_date} to ${end_date}`;
    case 'half':
      return `${start_date}, ${half} half`;
    case 'hourly':
      return `${start_date} from ${start_time}`;
  }
}

function describeLeave(request: LeaveRequest): string {
  return `${request.leave_type_name}, ${request.hours} h, ${describePeriod(request)}`;
}

async function describeBalances(
  { context, actor }: CompanySession,
  { employee_id, leave_type_id, charges }: LeaveRequest,
): Promise<string> {
  const balances = await collectPages(page =>
    listCompanyBalances(context.db, actor.companyId, {
      ...page,
      employee_id,
      leave_type_id,
    }),
  );
  return balances
    .filter(balance => charges.some(charge => charge.year === balance.year))
    .map(
      ({ year, entitled_hours, used_hours, pending_hours, remaining_hours }) =>
        `${year}: ${remaining_hours} of ${entitled_hours} h left, after ${used_hours} h used and ${pending_hours} h pending`,
    )
    .join('\n');
}

export const leaveKind: RecordKind<LeaveStatus> = {
  name: 'leave',
  tables: ['leave_requests'],
  statuses: leaveStatusSchema.options,
  waitingStatuses: ['pending'],
  decisionStatuses: ['approved', 'rejected'],

  async listPage({ context, actor }, query) {
    const page = await listLeaveRequests(context.db, actor.companyId, query);
    return summarizePage(page, request =>
      buildSummary(request, request.created_at, describeLeave(request)),
    );
  },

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
