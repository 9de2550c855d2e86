import {
  leaveStatusSchema,
  type LeaveRequest,
  type LeaveStatus,
} from '@muster/domain/leave/schemas';
import { listLeaveRequests } from '../../leave/request-queries';
import { buildSummary, summarizePage, type InboxSource } from '../source';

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

export function describeLeave(request: LeaveRequest): string {
  return `${request.leave_type_name}, ${request.hours} h, ${describePeriod(request)}`;
}

export const leaveSource: InboxSource<LeaveStatus> = {
  name: 'leave',
  tables: ['leave_requests'],
  statuses: leaveStatusSchema.options,
  waitingStatuses: ['pending'],

  async listPage(context, actor, query) {
    const page = await listLeaveRequests(context.db, actor.companyId, query);
    return summarizePage(page, request =>
      buildSummary(request, request.created_at, describeLeave(request)),
    );
  },
};
