import {
  countDaysToMend,
  getReviewStart,
} from '@muster/domain/timesheets/attention';
import { timesheetEndpoints } from '@muster/domain/timesheets/endpoints';
import { listRecentMonths } from '@muster/domain/timesheets/periods';
import { useApiQuery } from '../api/useApiQuery';
import { useToday } from '../app/useToday';
import { useProfile } from '../auth/useProfile';
import { useQueuedDates } from '../outbox/useQueuedDates';

export function useTimesheet(month: string, options?: { enabled: boolean }) {
  return useApiQuery(
    timesheetEndpoints.getTimesheet,
    { params: { month } },
    options,
  );
}

/** For a leaver, those up to the last day of employment. */
export function useRecentMonths() {
  const { company, left_on } = useProfile();
  const today = useToday();
  return listRecentMonths(
    company.pay_period_start_day,
    left_on && left_on < today ? left_on : today,
  );
}

/** Reads the cache alone, which `startTimesheetRefresh` keeps fresh. */
export function useTimesheetToReview() {
  const queuedDates = useQueuedDates();
  const today = useToday();
  const [previousMonth, currentMonth] = useRecentMonths();
  const previous = useTimesheet(previousMonth, { enabled: false });
  const current = useTimesheet(currentMonth, { enabled: false });
  return [previous.data, current.data]
    .flatMap(timesheet =>
      timesheet && today >= getReviewStart(timesheet)
        ? {
            month: timesheet.month,
            dayCount: countDaysToMend(timesheet, queuedDates),
          }
        : [],
    )
    .find(({ dayCount }) => dayCount > 0);
}
