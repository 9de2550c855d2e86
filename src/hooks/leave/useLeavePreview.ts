import { dateRangeSchema } from '@muster/domain/api/fields';
import {
  assessLeave,
  type LeaveAssessment,
} from '@muster/domain/leave/assessment';
import {
  toDateRange,
  toLeavePeriod,
  type LeaveTerms,
} from '@muster/domain/leave/terms';
import type { LeaveType } from '@muster/domain/leave/type-schemas';
import type { DayPlan } from '@muster/domain/schedule/schemas';
import { getYear } from '@muster/domain/time/calendar';
import { useToday } from '../app/useToday';
import { useRoster, useUpcomingRange } from '../schedule/useRoster';
import { useLeaveLedger } from './useLeaveLedger';
import { useWorkedDates } from './useWorkedDates';

export interface LeavePreview {
  status: 'incomplete' | 'loading' | 'unavailable' | 'ready';
  /** The plans of the chosen dates, once they have loaded. */
  plans: DayPlan[];
  /** Present when `status` is `ready`. */
  assessment?: LeaveAssessment;
  /** When the balance is short, an unpaid type that would be accepted. */
  unpaidAlternative?: LeaveType;
}

/** Runs the server's rules on a draft, with the roster and the ledger in cache. */
export function useLeavePreview(
  terms: LeaveTerms,
  requestId: string,
): LeavePreview {
  const today = useToday();
  const range = toDateRange(terms);
  const hasValidRange = dateRangeSchema.safeParse(range).success;
  const upcomingRange = useUpcomingRange();
  // Until dates are chosen, the roster that they most likely fall in is preloaded.
  const roster = useRoster(hasValidRange ? range : upcomingRange);
  const ledgerQuery = useLeaveLedger(
    getYear(hasValidRange ? range.from : today),
  );
  const workedDates = useWorkedDates(
    range,
    hasValidRange && terms.unit === 'full',
  );
  const { data: plans } = roster;
  const { data: ledger } = ledgerQuery;
  const type = ledger?.types.find(({ id }) => id === terms.leave_type_id);

  if (!hasValidRange) {
    return { status: 'incomplete', plans: [] };
  }
  if (!plans || !ledger) {
    const hasFailed = roster.isError || ledgerQuery.isError;
    return { status: hasFailed ? 'unavailable' : 'loading', plans: [] };
  }
  if (!type || (terms.unit === 'hourly' && !terms.start_time)) {
    return { status: 'incomplete', plans };
  }

  // The change stream can deliver this request before, or without, its reply.
  const requests = ledger.requests.filter(({ id }) => id !== requestId);
  const leave = { ...toLeavePeriod(terms), applied_on: today };
  const inputs = { ledger: { ...ledger, requests }, plans, workedDates };
  const assessment = assessLeave(leave, { ...inputs, type });
  const isShort = assessment.violation?.code === 'leave_balance_exceeded';
  const unpaidAlternative = ledger.types.find(
    other =>
      isShort &&
      !other.paid &&
      !assessLeave(leave, { ...inputs, type: other }).violation,
  );
  return { status: 'ready', plans, assessment, unpaidAlternative };
}
