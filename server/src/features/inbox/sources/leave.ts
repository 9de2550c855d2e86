import {
  leaveStatusSchema,
  type LeaveRequest,
  type LeaveStatus,
} from '@muster/domain/leave/schemas';
import { mapPage } from '../../../core/db/pagination';
import { listLeaveRequests } from '../../leave/request-queries';
import { buildSummary, type InboxSource } from '../source';

export function describeDates(startDate: string, endDate: string): string {
  return startDate === endDate ? startDate : `${startDate} to ${endDate}`;
}

function describePeriod({
  unit,
  start_date,
  end_date,
  half,
  start_time,
  start_time_date,
}: LeaveRequest): string {
  switch (unit) {
    case 'full':
      return describeDates(start_date, end_date);
    case 'half':
      return `${start_date}, ${half} half`;
    case 'hourly':
      return `${start_time_date} from ${start_time}`;
  }
}

export function describeLeave(request: LeaveRequest): string {
  const hours = `${request.hours} h${request.paid ? '' : ' unpaid'}`;
  return `${request.leave_type_name}, ${hours}, ${describePeriod(request)}`;
}

export const leaveSource: InboxSource<LeaveStatus> = {
  name: 'leave',
  tables: ['leave_requests'],
  statuses: leaveStatusSchema.options,
  waitingStatuses: ['pending'],

  async listPage(context, actor, query) {
    const page = await listLeaveRequests(context.db, actor.companyId, query);
    return mapPage(page, request =>
      buildSummary(request, request.created_at, describeLeave(request)),
    );
  },
};
