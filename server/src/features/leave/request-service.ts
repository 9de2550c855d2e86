import { assessLeave } from '@muster/domain/leave/assessment';
import { addRemainingHours } from '@muster/domain/leave/balance';
import { listLeaveYears, type LeaveCount } from '@muster/domain/leave/count';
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
import type { Actor, EmployeeActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import type { Database } from '../../core/db/query';
import { assertNoViolation, requireRecord } from '../../core/errors';
import { getRosterSources } from '../plans/queries';
import { createRecordOnce } from '../../core/writes/create-once';
import {
  decideRequest,
  type Decision,
  type RequestKind,
} from '../../core/writes/decide-request';
import { listTypeBalanceRows } from './balance-queries';
import { lockLeaveInputs } from './locks';
import {
  findLeaveRequest,
  insertLeaveRequest,
  listActiveRequests,
  updateRequestStatus,
} from './request-queries';

export async function getLeaveRequest(
  db: Database,
  actor: Actor,
  id: string,
): Promise<LeaveRequest> {
  return requireRecord(await findLeaveRequest(db, actor, id), 'leave request');
}

/** Counts the hours of `terms`, or throws the rule that refuses them. */
async function countAcceptedLeave(
  db: Database,
  actor: EmployeeActor,
  terms: LeaveTerms,
): Promise<LeaveCount> {
  const { companyId, employeeId, timeZone } = actor;
  const period = toLeavePeriod(terms);
  const range = toDateRange(terms);
  const balances = await listTypeBalanceRows(
    db,
    actor,
    terms.leave_type_id,
    listLeaveYears(period),
  );
  const { allow_hourly } = requireRecord(balances[0], 'leave type');
  const schedule = await getRosterSources(db, actor, range);
  const others = await listActiveRequests(db, companyId, range, [employeeId]);

  const { count, violation } = assessLeave(period, {
    timeZone,
    allowsHourly: allow_hourly,
    plans: buildDayPlans(schedule, range),
    otherLeave: others.map(toLeavePeriod),
    balances: balances.map(addRemainingHours),
  });
  assertNoViolation(violation);
  return count;
}

export function createLeaveRequest(
  context: Context,
  actor: EmployeeActor,
  newRequest: NewLeaveRequest,
): Promise<LeaveRequest> {
  const terms = toLeaveTerms(newRequest);
  return createRecordOnce(context, actor, {
    id: newRequest.id,
    findRecord: (db, id) => findLeaveRequest(db, actor, id),
    async createRecord(write, id) {
      const { db, now } = write;
      await lockLeaveInputs(db, actor.companyId, 'shared');
      const { hours, charges } = await countAcceptedLeave(db, actor, terms);
      const row = { ...terms, id, hours, charges, reason: newRequest.reason };
      await insertLeaveRequest(db, actor, row, now);
      write.publishChange({
        entity: 'leave_request',
        id,
        employeeId: actor.employeeId,
      });
      return getLeaveRequest(db, actor, id);
    },
  });
}

const LEAVE_KIND: RequestKind<LeaveRequest> = {
  entity: 'leave_request',
  transitions: LEAVE_TRANSITIONS,
  getRequest: getLeaveRequest,
  saveDecision: ({ db, now }, { id }, decision) =>
    updateRequestStatus(db, id, decision, now),
};

export function changeLeaveStatus(
  context: Context,
  actor: Actor,
  id: string,
  decision: Decision<LeaveStatus>,
): Promise<LeaveRequest> {
  return decideRequest(context, actor, LEAVE_KIND, id, decision);
}
