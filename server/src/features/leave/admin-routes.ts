import { leaveAdminEndpoints } from '@muster/domain/leave/admin-endpoints';
import { defineRoute } from '../../core/http/route';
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

export const leaveAdminRoutes = [
  defineRoute(leaveAdminEndpoints.listTypes, ({ context, actor, query }) =>
    listLeaveTypes(context.db, actor.companyId, query),
  ),
  defineRoute(leaveAdminEndpoints.createType, ({ context, actor, body }) =>
    createLeaveType(context, actor, body),
  ),
  defineRoute(
    leaveAdminEndpoints.updateType,
    ({ context, actor, params, body }) =>
      updateLeaveType(context, actor, params.id, body),
  ),
  defineRoute(leaveAdminEndpoints.listBalances, ({ context, actor, query }) =>
    listCompanyBalances(context, actor, query),
  ),
  defineRoute(leaveAdminEndpoints.putBalance, ({ context, actor, body }) =>
    putLeaveBalance(context, actor, body),
  ),
  defineRoute(leaveAdminEndpoints.listEntries, ({ context, actor, query }) =>
    listLeaveEntries(context, actor, query.employee_id, query),
  ),
  defineRoute(
    leaveAdminEndpoints.createAdjustment,
    ({ context, actor, body }) => createLeaveAdjustment(context, actor, body),
  ),
  defineRoute(leaveAdminEndpoints.createRequest, ({ context, actor, body }) =>
    createLeaveRequest(
      context,
      { ...actor, employeeId: body.employee_id },
      body,
    ),
  ),
  defineRoute(leaveAdminEndpoints.listRequests, ({ context, actor, query }) =>
    listLeaveRequests(context.db, actor.companyId, query),
  ),
  defineRoute(leaveAdminEndpoints.getRequest, ({ context, actor, params }) =>
    getLeaveRequest(context.db, actor, params.id),
  ),
  defineRoute(
    leaveAdminEndpoints.decideRequest,
    ({ context, actor, params, body }) =>
      changeLeaveStatus(context, actor, params.id, body),
  ),
  defineRoute(
    leaveAdminEndpoints.createCancellation,
    ({ context, actor, params, body }) =>
      createLeaveCancellation(context, actor, params.id, body),
  ),
  defineRoute(
    leaveAdminEndpoints.listCancellations,
    ({ context, actor, query }) =>
      listLeaveCancellations(context.db, actor.companyId, query),
  ),
  defineRoute(
    leaveAdminEndpoints.decideCancellation,
    ({ context, actor, params, body }) =>
      changeCancellationStatus(context, actor, params.id, body),
  ),
];
