import type { DateRange } from '../api/fields';
import type { LeavePeriod } from '../schedule/leave-interval';
import type { LeaveRequest, NewLeaveRequest } from './schemas';

const TERM_NAMES = [
  'leave_type_id',
  'unit',
  'start_date',
  'end_date',
  'half',
  'start_time',
  'requested_hours',
] as const;

/** The leave that a request asks for. It never changes once stored. */
export type LeaveTerms = Pick<LeaveRequest, (typeof TERM_NAMES)[number]>;

/** Sets the fields that `unit` does not use to null. */
export function toLeaveTerms(request: NewLeaveRequest): LeaveTerms {
  const { leave_type_id, unit, start_date, end_date } = request;
  const { half = null, start_time = null, hours = null } = request;
  return {
    leave_type_id,
    unit,
    start_date,
    end_date,
    half: unit === 'half' ? half : null,
    start_time: unit === 'hourly' ? start_time : null,
    requested_hours: unit === 'hourly' ? hours : null,
  };
}

/** Takes hourly leave at its requested length, even while it counts 0 hours. */
export function toLeavePeriod(terms: LeaveTerms): LeavePeriod {
  return { ...terms, hours: terms.requested_hours };
}

export function areTermsEqual(first: LeaveTerms, second: LeaveTerms): boolean {
  return TERM_NAMES.every(name => first[name] === second[name]);
}

export function toDateRange({ start_date, end_date }: LeavePeriod): DateRange {
  return { from: start_date, to: end_date };
}
