import { leaveAdminEndpoints } from '@muster/domain/leave/admin-endpoints';
import { defineRoute } from '../../core/http/route';
import { listCompanyBalances, putLeaveBalance } from './balance-service';
import { listLeaveRequests } from './request-queries';
import { changeLeaveStatus, getLeaveRequest } from './request-service';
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
    listCompanyBalances(context.db, actor.companyId, query),
  ),
  defineRoute(leaveAdminEndpoints.putBalance, ({ context, actor, body }) =>
    putLeaveBalance(context, actor, body),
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
];
