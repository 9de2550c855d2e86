import { isDeepStrictEqual } from 'node:util';
import type { DateRange } from '@muster/domain/api/fields';
import { groupBy } from '@muster/domain/collections/group-by';
import { countLeave } from '@muster/domain/leave/count';
import type { LeaveRequest } from '@muster/domain/leave/schemas';
import { toDateRange, toLeavePeriod } from '@muster/domain/leave/terms';
import { buildDayPlans } from '@muster/domain/schedule/day-plans';
import { getEnclosingRange } from '@muster/domain/time/date-range';
import { requireRecord } from '../../core/errors';
import type { Write } from '../../core/writes/run-write';
import { lockCompanyRecords } from '../../core/writes/locks';
import { listActiveRequests, updateRequestCounts } from './request-queries';
import { getSchedulesByEmployee } from '../plans/queries';

/** Only part-day requests can share a date, and each of those has a single one. */
function getDayKey({ employee_id, start_date }: LeaveRequest): string {
  return `${employee_id} ${start_date}`;
}

/** Those of `requests` whose count has changed, with their new count. */
async function listRecountedRequests(
  { db, actor }: Write,
  requests: LeaveRequest[],
): Promise<LeaveRequest[]> {
  const boundaries = requests.flatMap(({ start_date, end_date }) => [
    { date: start_date },
    { date: end_date },
  ]);
  const schedules = await getSchedulesByEmployee(
    db,
    actor.companyId,
    requests.map(request => request.employee_id),
    getEnclosingRange(boundaries),
  );

  const requestsByDay = groupBy(requests, getDayKey);
  return requests.flatMap(request => {
    const plans = buildDayPlans(
      requireRecord(schedules.get(request.employee_id), 'employee'),
      toDateRange(request),
    );
    const otherLeave = requestsByDay
      .get(getDayKey(request))
      ?.filter(other => other !== request)
      .map(toLeavePeriod);
    const recounted = {
      ...request,
      ...countLeave(toLeavePeriod(request), plans, otherLeave),
    };
    return isDeepStrictEqual(recounted, request) ? [] : [recounted];
  });
}

async function recountRequests(
  write: Write,
  range: DateRange,
  employeeIds?: string[],
): Promise<void> {
  const { db } = write;
  const { companyId } = write.actor;
  const requests = await listActiveRequests(db, companyId, range, employeeIds);
  if (requests.length === 0) {
    return;
  }

  const storedHours = new Map(requests.map(({ id, hours }) => [id, hours]));
  const recountedRequests = await listRecountedRequests(write, requests);
  await updateRequestCounts(db, recountedRequests);
  for (const request of recountedRequests) {
    const { id, hours, charges } = request;
    write.recordChange('leave_request', request, 'recount', { hours, charges });
    if (hours !== storedHours.get(id)) {
      write.notifyEmployee('leave_request', request, 'recounted');
    }
  }
}

/**
 * Recounts the requests in `range`, of `employeeIds` or of the whole company.
 * Call it after `write` has changed the schedule or the employment.
 */
export async function recountLeave(
  write: Write,
  range: DateRange,
  employeeIds?: string[],
): Promise<void> {
  await lockCompanyRecords(write, 'exclusive');
  await recountRequests(write, range, employeeIds);
}

/** Deciding or cancelling part of a day can change what its other requests cost. */
export async function recountSharedDate(
  write: Write,
  request: LeaveRequest,
): Promise<void> {
  if (request.unit !== 'full') {
    await recountRequests(write, toDateRange(request), [request.employee_id]);
  }
}
