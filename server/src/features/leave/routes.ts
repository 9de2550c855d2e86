import { leaveEndpoints } from '@muster/domain/leave/endpoints';
import { defineRoutes } from '../../core/http/route';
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

export const leaveRoutes = defineRoutes(leaveEndpoints, {
  listBalances: ({ context, actor, query }) =>
    listEmployeeBalances(context, actor, query),
  listEntries: ({ context, actor, query }) =>
    listLeaveEntries(context, actor, actor.employeeId, query),
  getLedger: ({ context, actor, query }) =>
    getEmployeeLedger(context, actor, query.first_year),
  listRequests: ({ context, actor, query }) =>
    listLeaveRequests(context.db, actor.companyId, {
      ...query,
      employee_id: actor.employeeId,
    }),
  getRequest: ({ context, actor, params }) =>
    getLeaveRequest(context.db, actor, params.id),
  createRequest: ({ context, actor, body }) =>
    createLeaveRequest(context, actor, body),
  withdrawRequest: ({ context, actor, params }) =>
    changeLeaveStatus(context, actor, params.id, { status: 'withdrawn' }),
  createCancellation: ({ context, actor, params, body }) =>
    createLeaveCancellation(context, actor, params.id, body),
  withdrawCancellation: ({ context, actor, params }) =>
    changeCancellationStatus(context, actor, params.id, {
      status: 'withdrawn',
    }),
});
