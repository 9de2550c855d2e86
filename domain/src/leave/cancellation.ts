import type { Violation } from '../api/errors';
import { listDates } from '../time/calendar';
import { chargeDates } from './count';
import type { LeaveRequest } from './schemas';
import { toLeavePeriod } from './terms';

type Period = Pick<LeaveRequest, 'start_date' | 'end_date'>;

/** The dates of `period`, by default the whole request, that are not cancelled. */
export function listKeptDates(
  request: Period & Pick<LeaveRequest, 'cancelled_dates'>,
  period: Period = request,
): string[] {
  return listDates(period.start_date, period.end_date).filter(
    date => !request.cancelled_dates.includes(date),
  );
}

/** `request` with the dates of `periods` cancelled and refunded. */
export function cancelPeriods(
  request: LeaveRequest,
  periods: Period[],
): LeaveRequest {
  const dates = new Set([
    ...request.cancelled_dates,
    ...periods.flatMap(period => listKeptDates(request, period)),
  ]);
  const cancelled = { ...request, cancelled_dates: [...dates].sort() };
  return {
    ...cancelled,
    ...chargeDates(toLeavePeriod(cancelled), request.counted_dates),
  };
}

/** Its status stays `approved`, and at most days off are left of it. */
export function isCancelledInFull(request: LeaveRequest): boolean {
  return (
    request.status === 'approved' &&
    request.cancelled_dates.length > 0 &&
    request.hours === 0
  );
}

export function listPendingCancellations(request: LeaveRequest) {
  return request.cancellations.filter(({ status }) => status === 'pending');
}

/** From the first to the last date that the employee can still ask to cancel. */
export function findCancellablePeriod(request: LeaveRequest): Period | null {
  const pendingDates = listPendingCancellations(request).flatMap(period =>
    listKeptDates(request, period),
  );
  const dates = listKeptDates(request).filter(
    date => !pendingDates.includes(date),
  );
  const [startDate, endDate] = [dates[0], dates[dates.length - 1]];
  const isCancellable =
    request.status === 'approved' && !isCancelledInFull(request);
  return isCancellable && startDate && endDate
    ? { start_date: startDate, end_date: endDate }
    : null;
}

/** The rule that refuses to cancel the dates of `period`, or null. */
export function checkCancellation(
  request: LeaveRequest,
  period: Period,
): Violation | null {
  if (request.status !== 'approved') {
    return {
      code: 'leave_not_approved',
      message: `Only approved leave can be cancelled; this request is ${request.status}.`,
    };
  }
  const startsEarlier = period.start_date < request.start_date;
  if (startsEarlier || period.end_date > request.end_date) {
    return {
      code: 'leave_cancellation_outside',
      message: `The dates must lie within the leave, ${request.start_date} to ${request.end_date}.`,
      field: startsEarlier ? 'start_date' : 'end_date',
    };
  }
  if (listKeptDates(request, period).length === 0) {
    return {
      code: 'leave_already_cancelled',
      message: 'These dates are already cancelled.',
      field: 'end_date',
    };
  }
  return null;
}

/** An employee also cannot ask twice for one date. */
export function checkCancellationRequest(
  request: LeaveRequest,
  period: Period,
): Violation | null {
  const isPending = listPendingCancellations(request).some(
    ({ start_date, end_date }) =>
      start_date <= period.end_date && period.start_date <= end_date,
  );
  if (isPending) {
    return {
      code: 'leave_cancellation_pending',
      message: 'A cancellation of some of these dates awaits a decision.',
      field: 'end_date',
    };
  }
  return checkCancellation(request, period);
}
