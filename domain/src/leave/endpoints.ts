import { defineEndpoint } from '../api/endpoint';
import { idParamsSchema, yearQuerySchema } from '../api/fields';
import {
  createPageSchema,
  datedListQuerySchema,
  pageQuerySchema,
} from '../api/pagination';
import { leaveBalanceSchema } from './balance-schemas';
import {
  leaveRequestSchema,
  leaveStatusSchema,
  newLeaveRequestSchema,
} from './schemas';

export const leaveEndpoints = {
  listBalances: defineEndpoint({
    method: 'GET',
    path: '/leave-balances',
    summary: "List each leave type's balance, by default for the current year",
    access: 'employee',
    reads: ['leave_balance', 'leave_request', 'leave_type'],
    query: pageQuerySchema.extend({ year: yearQuerySchema.optional() }),
    response: createPageSchema(leaveBalanceSchema),
  }),
  listRequests: defineEndpoint({
    method: 'GET',
    path: '/leave-requests',
    summary: "List the employee's leave requests, latest start date first",
    access: 'employee',
    reads: ['leave_request', 'leave_type'],
    query: datedListQuerySchema.extend({
      status: leaveStatusSchema.optional(),
    }),
    response: createPageSchema(leaveRequestSchema),
  }),
  getRequest: defineEndpoint({
    method: 'GET',
    path: '/leave-requests/:id',
    summary: "Get one of the employee's leave requests",
    access: 'employee',
    reads: ['leave_request', 'leave_type'],
    params: idParamsSchema,
    response: leaveRequestSchema,
  }),
  createRequest: defineEndpoint({
    method: 'POST',
    path: '/leave-requests',
    summary: 'Apply for leave',
    access: 'approved_employee',
    changes: ['leave_request'],
    body: newLeaveRequestSchema,
    response: leaveRequestSchema,
    status: 201,
  }),
  withdrawRequest: defineEndpoint({
    method: 'POST',
    path: '/leave-requests/:id/withdraw',
    summary: 'Withdraw a pending leave request',
    access: 'approved_employee',
    changes: ['leave_request'],
    params: idParamsSchema,
    response: leaveRequestSchema,
  }),
};
