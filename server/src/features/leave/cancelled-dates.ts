import { randomUUID } from 'node:crypto';
import { groupBy } from '@muster/domain/collections/group-by';
import {
  cancelPeriods,
  isCancelledInFull,
  listKeptDates,
  listPendingCancellations,
} from '@muster/domain/leave/cancellation';
import type {
  LeaveCancellation,
  LeaveStatus,
} from '@muster/domain/leave/schemas';
import type { Write } from '../../core/writes/run-write';
import {
  insertCancellations,
  updateCancellationStatus,
  type NewCancellationRow,
} from './cancellation-queries';
import { recountSharedDate } from './recount';
import { listRequestsByIds, updateRequestCounts } from './request-queries';

/** Takes out of the inbox the cancellations that have nothing left to cancel. */
export async function settleCancellations(
  write: Write,
  cancellations: LeaveCancellation[],
  status: LeaveStatus,
): Promise<void> {
  for (const cancellation of cancellations) {
    const decision = { ...cancellation, status };
    await updateCancellationStatus(write, cancellation.id, decision);
    write.publishChange('leave_cancellation', cancellation);
  }
}

/** Refunds and frees the dates of approved cancellations, and tells each employee. */
export async function applyCancellations(
  write: Write,
  cancellations: NewCancellationRow[],
): Promise<void> {
  const periodsByRequest = groupBy(cancellations, row => row.leave_request_id);
  const storedRequests = await listRequestsByIds(write.db, write.actor, [
    ...periodsByRequest.keys(),
  ]);
  const requests = storedRequests.map(request =>
    cancelPeriods(request, periodsByRequest.get(request.id) ?? []),
  );
  await updateRequestCounts(write.db, requests);

  for (const request of requests) {
    const fulfilled = listPendingCancellations(request).filter(
      period => listKeptDates(request, period).length === 0,
    );
    await settleCancellations(write, fulfilled, 'approved');
    await recountSharedDate(write, request);
    const event = isCancelledInFull(request) ? 'cancelled' : 'shortened';
    write.publishChange('leave_request', request);
    write.notifyEmployee('leave_request', request, event);
  }
}

/** Stores an admin's cancellations as approved, and applies them. */
export async function enterCancellations(
  write: Write,
  cancellations: NewCancellationRow[],
): Promise<void> {
  await insertCancellations(write, cancellations);
  for (const { id, employee_id, ...details } of cancellations) {
    write.recordChange(
      'leave_cancellation',
      { id, employee_id },
      'create',
      details,
    );
  }
  await applyCancellations(write, cancellations);
}

export interface LeaveDate {
  employeeId: string;
  /** An approved request that still covers `date`. */
  requestId: string;
  date: string;
}

/**
 * Cancels dates of any number of employees in four statements. The admin's
 * `write` must have held the company lock exclusively since it read the dates.
 */
export function cancelLeaveDates(
  write: Write,
  dates: LeaveDate[],
  reason: string,
): Promise<void> {
  return enterCancellations(
    write,
    dates.map(({ employeeId, requestId, date }) => ({
      id: randomUUID(),
      employee_id: employeeId,
      leave_request_id: requestId,
      start_date: date,
      end_date: date,
      reason,
    })),
  );
}
