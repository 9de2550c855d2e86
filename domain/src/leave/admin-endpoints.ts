import type { z } from 'zod';
import { defineAdminEndpoint, toAdminEndpoint } from '../api/endpoint';
import { idParamsSchema, idSchema, yearQuerySchema } from '../api/fields';
import {
  adminListQuerySchema,
  createPageSchema,
  createStatusQuerySchema,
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

export const leaveAdminEndpoints = {
  listTypes: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/leave-types',
    summary: 'List leave types in the order of their creation',
    query: pageQuerySchema,
    response: createPageSchema(leaveTypeSchema),
  }),
  createType: defineAdminEndpoint({
    method: 'POST',
    path: '/admin/leave-types',
    summary: 'Add a leave type',
    body: newLeaveTypeSchema,
    response: leaveTypeSchema,
    status: 201,
  }),
  updateType: defineAdminEndpoint({
    method: 'PATCH',
    path: '/admin/leave-types/:id',
    summary: 'Change a leave type',
    params: idParamsSchema,
    body: leaveTypePatchSchema,
    response: leaveTypeSchema,
  }),
  listBalances: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/leave-balances',
    summary: 'List leave balances by employee and year',
    query: balanceListQuerySchema,
    response: createPageSchema(adminLeaveBalanceSchema),
  }),
  putBalance: defineAdminEndpoint({
    method: 'PUT',
    path: '/admin/leave-balances',
    summary: "Set an employee's balance for one leave type and year",
    body: leaveBalanceInputSchema.required({ entitled_hours: true }),
    response: adminLeaveBalanceSchema,
  }),
  listEntries: toAdminEndpoint({
    ...leaveEndpoints.listEntries,
    query: leaveEndpoints.listEntries.query.extend({ employee_id: idSchema }),
  }),
  createAdjustment: defineAdminEndpoint({
    method: 'POST',
    path: '/admin/leave-adjustments',
    summary: "Add hours to an employee's balance, or take some away",
    body: newLeaveAdjustmentSchema,
    response: leaveAdjustmentSchema,
    status: 201,
  }),
  createRequest: defineAdminEndpoint({
    method: 'POST',
    path: '/admin/leave-requests',
    summary: 'Enter leave for an employee, approved at once',
    body: adminLeaveRequestSchema,
    response: leaveRequestSchema,
    status: 201,
  }),
  listRequests: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/leave-requests',
    summary: 'List leave requests, latest start date first',
    query: createStatusQuerySchema(leaveStatusSchema),
    response: createPageSchema(leaveRequestSchema),
  }),
  getRequest: toAdminEndpoint({
    ...leaveEndpoints.getRequest,
    summary: 'Get a leave request',
  }),
  decideRequest: defineAdminEndpoint({
    method: 'PATCH',
    path: '/admin/leave-requests/:id',
    summary: 'Approve or reject a request, or reverse that decision',
    params: idParamsSchema,
    body: leaveDecisionSchema,
    response: leaveRequestSchema,
  }),
  createCancellation: toAdminEndpoint({
    ...leaveEndpoints.createCancellation,
    summary: 'Cancel all or some dates of approved leave at once',
  }),
  listCancellations: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/leave-cancellations',
    summary: 'List cancellations of leave, newest first',
    query: createStatusQuerySchema(leaveStatusSchema),
    response: createPageSchema(leaveCancellationSchema),
  }),
  decideCancellation: defineAdminEndpoint({
    method: 'PATCH',
    path: '/admin/leave-cancellations/:id',
    summary: 'Approve or reject a cancellation',
    params: idParamsSchema,
    body: leaveDecisionSchema,
    response: leaveCancellationSchema,
  }),
};
