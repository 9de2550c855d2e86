import type { LeaveRequest } from '@muster/domain/leave/schemas';
import { toDateRange } from '@muster/domain/leave/terms';
import { useWorkedDates } from '../../hooks/leave/useWorkedDates';
import { WorkedLeaveNotice } from './WorkedLeaveNotice';

interface WorkedDatesProps {
  request: LeaveRequest;
}

export function WorkedDates({ request }: WorkedDatesProps) {
  const dates = useWorkedDates(
    toDateRange(request),
    request.status === 'approved' && request.unit === 'full',
  );
  return dates.map(date => (
    <WorkedLeaveNotice key={date} requestId={request.id} date={date} />
  ));
}
