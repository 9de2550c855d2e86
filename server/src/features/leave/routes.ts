import { leaveEndpoints } from '@muster/domain/leave/endpoints';
import { defineRoute } from '../../core/http/route';
import {
  changeCancellationStatus,
  createLeaveCancellation,
} from './cancellation-service';
import {
  getEmployeeLedger,
  listEmployeeBalances,
  listLeaveEntries,
} from './ledger-service';
import { listLeaveRequests } from './request-queries';
import {
  changeLeaveStatus,
  createLeaveRequest,
  getLeaveRequest,
} from './request-service';

export const leaveRoutes = [
  defineRoute(leaveEndpoints.listBalances, ({ context, actor, query }) =>
    listEmployeeBalances(context, actor, query),
  ),
  defineRoute(leaveEndpoints.listEntries, ({ context, actor, query }) =>
    listLeaveEntries(context, actor, actor.employeeId, query),
  ),
  defineRoute(leaveEndpoints.getLedger, ({ context, actor, query }) =>
    getEmployeeLedger(context, actor, query.first_year),
  ),
  defineRoute(leaveEndpoints.listRequests, ({ context, actor, query }) =>
    listLeaveRequests(context.db, actor.companyId, {
      ...query,
      employee_id: actor.employeeId,
    }),
  ),
  defineRoute(leaveEndpoints.getRequest, ({ context, actor, params }) =>
    getLeaveRequest(context.db, actor, params.id),
  ),
  defineRoute(leaveEndpoints.createRequest, ({ context, actor, body }) =>
    createLeaveRequest(context, actor, body),
  ),
  defineRoute(leaveEndpoints.withdrawRequest, ({ context, actor, params }) =>
    changeLeaveStatus(context, actor, params.id, { status: 'withdrawn' }),
  ),
  defineRoute(
    leaveEndpoints.createCancellation,
    ({ context, actor, params, body }) =>
      createLeaveCancellation(context, actor, params.id, body),
  ),
  defineRoute(
    leaveEndpoints.withdrawCancellation,
    ({ context, actor, params }) =>
      changeCancellationStatus(context, actor, params.id, {
        status: 'withdrawn',
      }),
  ),
];
