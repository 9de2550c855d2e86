import type { DaySummary } from '@muster/domain/attendance/schemas';
import { isWorkedInFull } from '@muster/domain/timesheets/day-pay';
import { useProfile } from '../../hooks/auth/useProfile';
import { AbsenceLeaveAction } from './AbsenceLeaveAction';
import { WorkedLeaveNotice } from './WorkedLeaveNotice';

interface DayLeaveActionProps {
  day: DaySummary;
}

/** Offers leave for an absence, or its cancellation for a day that was worked. */
export function DayLeaveAction({ day }: DayLeaveActionProps) {
  const { company } = useProfile();
  const { date } = day;
  const fullDayLeave = day.leave.find(leave => leave.unit === 'full');

  if (fullDayLeave && isWorkedInFull(day, company)) {
    return <WorkedLeaveNotice requestId={fullDayLeave.id} date={date} />;
  }
  return day.status === 'absent' ? <AbsenceLeaveAction date={date} /> : null;
}
