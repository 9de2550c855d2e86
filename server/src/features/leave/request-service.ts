import { assessLeave } from '@muster/domain/leave/assessment';
import { listPendingCancellations } from '@muster/domain/leave/cancellation';
import { isPaidOn } from '@muster/domain/leave/policy';
import type {
  LeaveRequest,
  LeaveStatus,
  NewLeaveRequest,
} from '@muster/domain/leave/schemas';
import { LEAVE_TRANSITIONS } from '@muster/domain/leave/status';
import {
  toDateRange,
  toLeavePeriod,
  toLeaveTerms,
  type LeaveTerms,
} from '@muster/domain/leave/terms';
import { buildDayPlans } from '@muster/domain/schedule/day-plans';
import { getYear } from '@muster/domain/time/calendar';
import type { Actor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import type { Database } from '../../core/db/query';
import { assertNoViolation, requireRecord } from '../../core/errors';
import { createRecordOnce } from '../../core/writes/create-once';
import {
  decideRequest,
  type Decision,
  type RequestKind,
} from '../../core/writes/decide-request';
import type { Write } from '../../core/writes/run-write';
import { getRosterSources, type EmployeeScope } from '../plans/queries';
import { settleCancellations } from './cancelled-dates';
import { getLeaveLedger } from './ledger-queries';
import { requireType } from './ledger-service';
import { recountSharedDate } from './recount';
import {
  findLeaveRequest,
  insertLeaveRequest,
  updateRequestCounts,
  updateRequestStatus,
} from './request-queries';
import { loadWorkedDates } from './worked-dates';

type AssessedRequest = LeaveTerms &
  Pick<LeaveRequest, 'employee_id' | 'applied_on' | 'cancelled_dates'>;

export async function getLeaveRequest(
  db: Database,
  actor: Actor,
  id: string,
): Promise<LeaveRequest> {
  return requireRecord(await findLeaveRequest(db, actor, id), 'leave request');
}

/** Counts `request`, or throws the rule that refuses it. */
async function acceptLeave(write: Write, request: AssessedRequest) {
  const { db, actor } = write;
  const employee = {
    companyId: actor.companyId,
    employeeId: request.employee_id,
  };
  const range = toDateRange(request);
  const ledger = await getLeaveLedger(db, employee, getYear(range.from));
  const type = requireType(ledger, request.leave_type_id);
  const schedule = await getRosterSources(db, employee, range);

  const { count, violation } = assessLeave(toLeavePeriod(request), {
    type,
    ledger,
    plans: buildDayPlans(schedule, range),
    workedDates: await loadWorkedDates(write, employee, range),
  });
  assertNoViolation(violation);
  return { count, type };
}

/** An admin's request is approved at once; an employee's awaits a decision. */
export function createLeaveRequest(
  context: Context,
  actor: Actor & EmployeeScope,
  newRequest: NewLeaveRequest,
): Promise<LeaveRequest> {
  const { employeeId } = actor;
  const details = { ...toLeaveTerms(newRequest), reason: newRequest.reason };
  return createRecordOnce(context, actor, {
    id: newRequest.id,
    needsCompanyLock: true,
    async findRecord(db, id) {
      const stored = await findLeaveRequest(db, actor, id);
      return stored?.employee_id === employeeId ? stored : undefined;
    },
    async createRecord(write, id) {
      const request = {
        ...details,
        id,
        employee_id: employeeId,
        applied_on: write.today,
        cancelled_dates: [],
      };
      const { count, type } = await acceptLeave(write, request);
      await insertLeaveRequest(write, {
        ...request,
        ...count,
        paid: isPaidOn(type, request.start_date),
      });

      write.recordChange('leave_request', request, 'create', details);
      if (actor.kind === 'admin') {
        write.notifyEmployee('leave_request', request, 'approved');
      }
      return getLeaveRequest(write.db, actor, id);
    },
  });
}

const LEAVE_KIND: RequestKind<LeaveRequest> = {
  entity: 'leave_request',
  needsCompanyLock: true,
  transitions: LEAVE_TRANSITIONS,
  getRequest: getLeaveRequest,

  async saveDecision(write, request, decision) {
    // A rejection freed the dates and hours, which may have been taken since.
    if (request.status === 'rejected') {
      const { count } = await acceptLeave(write, request);
      await updateRequestCounts(write.db, [{ ...request, ...count }]);
    }
    await settleCancellations(
      write,
      listPendingCancellations(request),
      'withdrawn',
    );
    await updateRequestStatus(write.db, request.id, decision, write.now);
    await recountSharedDate(write, request);
  },
};

export function changeLeaveStatus(
  context: Context,
  actor: Actor,
  id: string,
  decision: Decision<LeaveStatus>,
): Promise<LeaveRequest> {
  return decideRequest(context, actor, LEAVE_KIND, id, decision);
}
