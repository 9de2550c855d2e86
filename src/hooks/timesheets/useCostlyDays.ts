import { leaveEndpoints } from '@muster/domain/leave/endpoints';
import { regularizationEndpoints } from '@muster/domain/regularizations/endpoints';
import {
  listCostlyDays,
  type CostlyDay,
} from '@muster/domain/timesheets/attention';
import type { Timesheet } from '@muster/domain/timesheets/schemas';
import { usePagedQuery } from '../api/usePagedQuery';
import { useIsLeaver } from '../auth/useIsLeaver';
import { useQueuedDates } from '../outbox/useQueuedDates';

export interface ListedCostlyDay extends CostlyDay {
  /** A request for the date was approved after its period closed. */
  isChangedAfterClosing?: boolean;
}

/** One item for each date of each correction and leave request of a closed period. */
function useClosedPeriodRequests({ from, to, closed_at }: Timesheet) {
  const isLeaver = useIsLeaver();
  const { data: regularizations = [] } = usePagedQuery(
    regularizationEndpoints.listRegularizations,
    { query: { from, to } },
    { enabled: closed_at !== null },
  );
  const { data: leaveRequests = [] } = usePagedQuery(
    leaveEndpoints.listRequests,
    { query: { from, to } },
    { enabled: closed_at !== null && !isLeaver },
  );
  return [
    ...regularizations.map(request => ({ ...request, isLeave: false })),
    ...leaveRequests.flatMap(request =>
      request.counted_dates.map(date => ({ ...request, date, isLeave: true })),
    ),
  ];
}

export function useCostlyDays(timesheet: Timesheet): ListedCostlyDay[] {
  const { closed_at } = timesheet;
  const queuedDates = useQueuedDates();
  const requests = useClosedPeriodRequests(timesheet);
  if (closed_at === null) {
    return listCostlyDays(timesheet, queuedDates);
  }

  // The stored exceptions are those at the closing, so today's replace them.
  const exceptions: Timesheet['exceptions'] = requests
    .filter(({ status }) => status === 'pending')
    .map(({ date, isLeave }) => ({
      date,
      kind: isLeave ? 'pending_leave' : 'pending_regularization',
    }));
  const lateApprovals = requests.filter(
    ({ status, decided_at }) =>
      status === 'approved' &&
      decided_at !== null &&
      Date.parse(decided_at) >= Date.parse(closed_at),
  );
  return listCostlyDays({ ...timesheet, exceptions }, queuedDates).map(day => ({
    ...day,
    isChangedAfterClosing: lateApprovals.some(({ date }) => date === day.date),
  }));
}
