import { leaveAdminEndpoints } from '@muster/domain/leave/admin-endpoints';
import { defineRoutes } from '../../core/http/route';
import { createLeaveAdjustment } from './adjustment-service';
import { putLeaveBalance } from './balance-service';
import { listLeaveCancellations } from './cancellation-queries';
import {
  changeCancellationStatus,
  createLeaveCancellation,
} from './cancellation-service';
import { listCompanyBalances, listLeaveEntries } from './ledger-service';
import { listLeaveRequests } from './request-queries';
import {
  changeLeaveStatus,
  createLeaveRequest,
  getLeaveRequest,
} from './request-service';
import { listLeaveTypes } from './type-queries';
import { createLeaveType, updateLeaveType } from './type-service';

export const leaveAdminRoutes = defineRoutes(leaveAdminEndpoints, {
  listTypes: ({ context, actor, query }) =>
    listLeaveTypes(context.db, actor.companyId, query),
  createType: ({ context, actor, body }) =>
    createLeaveType(context, actor, body),
  updateType: ({ context, actor, params, body }) =>
    updateLeaveType(context, actor, params.id, body),
  listBalances: ({ context, actor, query }) =>
    listCompanyBalances(context, actor, query),
  putBalance: ({ context, actor, body }) =>
    putLeaveBalance(context, actor, body),
  listEntries: ({ context, actor, query }) =>
    listLeaveEntries(context, actor, query.employee_id, query),
  createAdjustment: ({ context, actor, body }) =>
    createLeaveAdjustment(context, actor, body),
  createRequest: ({ context, actor, body }) =>
    createLeaveRequest(
      context,
      { ...actor, employeeId: body.employee_id },
      body,
    ),
  listRequests: ({ context, actor, query }) =>
    listLeaveRequests(context.db, actor.companyId, query),
  getRequest: ({ context, actor, params }) =>
    getLeaveRequest(context.db, actor, params.id),
  decideRequest: ({ context, actor, params, body }) =>
    changeLeaveStatus(context, actor, params.id, body),
  createCancellation: ({ context, actor, params, body }) =>
    createLeaveCancellation(context, actor, params.id, body),
  listCancellations: ({ context, actor, query }) =>
    listLeaveCancellations(context.db, actor, query),
  decideCancellation: ({ context, actor, params, body }) =>
    changeCancellationStatus(context, actor, params.id, body),
});
