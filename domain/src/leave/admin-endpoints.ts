import type { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { idParamsSchema, idSchema, yearQuerySchema } from '../api/fields';
import {
  adminListQuerySchema,
  createPageSchema,
  pageQuerySchema,
} from '../api/pagination';
import {
  adminLeaveBalanceSchema,
  leaveAdjustmentSchema,
  leaveBalanceInputSchema,
  newLeaveAdjustmentSchema,
} from './balance-schemas';
import { leaveEndpoints } from './endpoints';
import {
  adminLeaveRequestSchema,
  leaveCancellationSchema,
  leaveDecisionSchema,
  leaveRequestSchema,
  leaveStatusSchema,
} from './schemas';
import {
  leaveTypePatchSchema,
  leaveTypeSchema,
  newLeaveTypeSchema,
} from './type-schemas';

/** `from` and `to` match every year that the range touches. */
const balanceListQuerySchema = adminListQuerySchema.extend({
  leave_type_id: idSchema.optional(),
  year: yearQuerySchema.optional(),
});

export type LeaveBalanceListQuery = z.output<typeof balanceListQuerySchema>;

const requestListQuerySchema = adminListQuerySchema.extend({
  status: leaveStatusSchema.optional(),
});

export type LeaveRequestListQuery = z.output<typeof requestListQuerySchema>;

export const leaveAdminEndpoints = {
  listTypes: defineEndpoint({
    method: 'GET',
    path: '/admin/leave-types',
    summary: 'List leave types in the order of their creation',
    access: 'admin',
    query: pageQuerySchema,
    response: createPageSchema(leaveTypeSchema),
  }),
  createType: defineEndpoint({
    method: 'POST',
    path: '/admin/leave-types',
    summary: 'Add a leave type',
    access: 'admin',
    body: newLeaveTypeSchema,
    response: leaveTypeSchema,
    status: 201,
  }),
  updateType: defineEndpoint({
    method: 'PATCH',
    path: '/admin/leave-types/:id',
    summary: 'Change a leave type',
    access: 'admin',
    params: idParamsSchema,
    body: leaveTypePatchSchema,
    response: leaveTypeSchema,
  }),
  listBalances: defineEndpoint({
    method: 'GET',
    path: '/admin/leave-balances',
    summary: 'List leave balances by employee and year',
    access: 'admin',
    query: balanceListQuerySchema,
    response: createPageSchema(adminLeaveBalanceSchema),
  }),
  putBalance: defineEndpoint({
    method: 'PUT',
    path: '/admin/leave-balances',
    summary: "Set an employee's balance for one leave type and year",
    access: 'admin',
    body: leaveBalanceInputSchema.required({ entitled_hours: true }),
    response: adminLeaveBalanceSchema,
  }),
  listEntries: defineEndpoint({
    ...leaveEndpoints.listEntries,
    path: '/admin/leave-entries',
    access: 'admin',
    query: leaveEndpoints.listEntries.query.extend({ employee_id: idSchema }),
  }),
  createAdjustment: defineEndpoint({
    method: 'POST',
    path: '/admin/leave-adjustments',
    summary: "Add hours to an employee's balance, or take some away",
    access: 'admin',
    body: newLeaveAdjustmentSchema,
    response: leaveAdjustmentSchema,
    status: 201,
  }),
  createRequest: defineEndpoint({
    method: 'POST',
    path: '/admin/leave-requests',
    summary: 'Enter leave for an employee, approved at once',
    access: 'admin',
    body: adminLeaveRequestSchema,
    response: leaveRequestSchema,
    status: 201,
  }),
  listRequests: defineEndpoint({
    method: 'GET',
    path: '/admin/leave-requests',
    summary: 'List leave requests, latest start date first',
    access: 'admin',
    query: requestListQuerySchema,
    response: createPageSchema(leaveRequestSchema),
  }),
  getRequest: defineEndpoint({
    ...leaveEndpoints.getRequest,
    path: '/admin/leave-requests/:id',
    summary: 'Get a leave request',
    access: 'admin',
  }),
  decideRequest: defineEndpoint({
    method: 'PATCH',
    path: '/admin/leave-requests/:id',
    summary: 'Approve or reject a request, or reverse that decision',
    access: 'admin',
    params: idParamsSchema,
    body: leaveDecisionSchema,
    response: leaveRequestSchema,
  }),
  createCancellation: defineEndpoint({
    ...leaveEndpoints.createCancellation,
    path: '/admin/leave-requests/:id/cancellations',
    summary: 'Cancel all or some dates of approved leave at once',
    access: 'admin',
  }),
  listCancellations: defineEndpoint({
    method: 'GET',
    path: '/admin/leave-cancellations',
    summary: 'List cancellations of leave, newest first',
    access: 'admin',
    query: requestListQuerySchema,
    response: createPageSchema(leaveCancellationSchema),
  }),
  decideCancellation: defineEndpoint({
    method: 'PATCH',
    path: '/admin/leave-cancellations/:id',
    summary: 'Approve or reject a cancellation',
    access: 'admin',
    params: idParamsSchema,
    body: leaveDecisionSchema,
    response: leaveCancellationSchema,
  }),
};
