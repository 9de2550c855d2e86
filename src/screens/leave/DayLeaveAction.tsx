import type { DaySummary } from '@muster/domain/attendance/schemas';
import {
  computeDayPay,
  getLeaveDays,
  isWorkedInFull,
} from '@muster/domain/timesheets/day-pay';
import { useProfile } from '../../hooks/auth/useProfile';
import { AbsenceLeaveAction } from './AbsenceLeaveAction';
import { WorkedLeaveNotice } from './WorkedLeaveNotice';

interface DayLeaveActionProps {
  day: DaySummary;
}

/** Offers leave for an absent or short day, or its cancellation for a day that was worked. */
export function DayLeaveAction({ day }: DayLeaveActionProps) {
  const { company } = useProfile();
  const { date } = day;
  const fullDayLeave = day.leave.find(leave => leave.unit === 'full');

  if (fullDayLeave && isWorkedInFull(day, company)) {
    return <WorkedLeaveNotice requestId={fullDayLeave.id} date={date} />;
  }
  const isShortDay =
    day.status === 'present' &&
    day.early_breakdown?.has_shift_ended !== false &&
    computeDayPay(day, company).unpaid_days > getLeaveDays(day, company).unpaid;
  return day.status === 'absent' || isShortDay ? (
    <AbsenceLeaveAction date={date} />
  ) : null;
}
