import { dateRangeSchema } from '@muster/domain/api/fields';
import {
  assessLeave,
  type LeaveAssessment,
} from '@muster/domain/leave/assessment';
import type { LeaveRequest } from '@muster/domain/leave/schemas';
import { toDateRange, toLeavePeriod } from '@muster/domain/leave/terms';
import type { DayPlan, RosterDay } from '@muster/domain/schedule/schemas';
import { useTimeZone } from '../app/useTimeZone';
import { useRoster, useUpcomingRange } from '../schedule/useRoster';
import { useLeaveBalances } from './useLeaveBalances';
import type { LeaveDraft } from './useLeaveDraft';
import { useLeaveRequests } from './useLeaveRequests';

export interface LeavePreview {
  status: 'incomplete' | 'loading' | 'unavailable' | 'ready';
  /** The plan of the start date, once it has loaded. */
  firstPlan?: DayPlan;
  /** Present when `status` is `ready`. */
  assessment?: LeaveAssessment;
}

/**
 * Neither source is complete: the roster omits leave on days off, and only some
 * pages of the list are loaded.
 */
function listOtherLeave(
  days: RosterDay[],
  listedRequests: readonly LeaveRequest[],
) {
  const requests = [
    ...days.flatMap(day => day.leave),
    ...listedRequests.filter(
      ({ status }) => status === 'pending' || status === 'approved',
    ),
  ];
  return [...new Map(requests.map(leave => [leave.id, leave])).values()];
}

/** Runs the server's rules on a draft, with the roster and balances in cache. */
export function useLeavePreview({
  terms,
  allowsHourly,
}: LeaveDraft): LeavePreview {
  const timeZone = useTimeZone();
  const range = toDateRange(terms);
  const hasValidRange = dateRangeSchema.safeParse(range).success;
  const upcomingRange = useUpcomingRange();
  // Until dates are chosen, the roster that they most likely fall in is preloaded.
  const roster = useRoster(hasValidRange ? range : upcomingRange);
  const { data: listedRequests = [] } = useLeaveRequests();
  const startBalances = useLeaveBalances(range.from);
  const endBalances = useLeaveBalances(range.to);

  if (!hasValidRange) {
    return { status: 'incomplete' };
  }
  if (
    !roster.data ||
    !roster.isComplete ||
    !startBalances.data ||
    !endBalances.data
  ) {
    const hasFailed = [roster, startBalances, endBalances].some(
      query => query.isError,
    );
    return { status: hasFailed ? 'unavailable' : 'loading' };
  }
  const plans = roster.data;
  const [firstPlan] = plans;
  if (terms.unit === 'hourly' && !terms.start_time) {
    return { status: 'incomplete', firstPlan };
  }

  const assessment = assessLeave(toLeavePeriod(terms), {
    timeZone,
    allowsHourly,
    plans,
    otherLeave: listOtherLeave(plans, listedRequests),
    balances: [...startBalances.data, ...endBalances.data].filter(
      balance => balance.leave_type_id === terms.leave_type_id,
    ),
  });
  return { status: 'ready', firstPlan, assessment };
}
