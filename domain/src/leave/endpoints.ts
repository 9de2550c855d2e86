import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { idParamsSchema, idSchema, yearQuerySchema } from '../api/fields';
import {
  createPageSchema,
  datedListQuerySchema,
  pageQuerySchema,
} from '../api/pagination';
import { leaveBalanceSchema } from './balance-schemas';
import { leaveEntrySchema, leaveLedgerSchema } from './ledger-schemas';
import {
  leaveCancellationSchema,
  leaveRequestSchema,
  leaveStatusSchema,
  newLeaveCancellationSchema,
  newLeaveRequestSchema,
} from './schemas';

const BALANCE_ENTITIES = [
  'employee',
  'leave_balance',
  'leave_request',
  'leave_type',
] as const;

const entryListQuerySchema = pageQuerySchema.extend({
  leave_type_id: idSchema,
  year: yearQuerySchema.optional(),
});

export type LeaveEntryListQuery = z.output<typeof entryListQuerySchema>;

export const leaveEndpoints = {
  listBalances: defineEndpoint({
    method: 'GET',
    path: '/leave-balances',
    summary: "List each leave type's balance, by default for the current year",
    access: 'employee',
    reads: BALANCE_ENTITIES,
    query: pageQuerySchema.extend({ year: yearQuerySchema.optional() }),
    response: createPageSchema(leaveBalanceSchema),
  }),
  listEntries: defineEndpoint({
    method: 'GET',
    path: '/leave-entries',
    summary:
      'List the credits and charges that add up to a balance, oldest first',
    access: 'employee',
    reads: BALANCE_ENTITIES,
    query: entryListQuerySchema,
    response: createPageSchema(leaveEntrySchema),
  }),
  getLedger: defineEndpoint({
    method: 'GET',
    path: '/leave-ledger',
    summary: 'Get the facts from which balances and previews are computed',
    access: 'employee',
    reads: BALANCE_ENTITIES,
    query: z.object({ first_year: yearQuerySchema.optional() }),
    response: leaveLedgerSchema,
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
  createCancellation: defineEndpoint({
    method: 'POST',
    path: '/leave-requests/:id/cancellations',
    summary: 'Ask to cancel all or some dates of approved leave',
    access: 'approved_employee',
    changes: ['leave_request'],
    embeddedIn: 'cancellations',
    params: idParamsSchema,
    body: newLeaveCancellationSchema,
    response: leaveCancellationSchema,
    status: 201,
  }),
  withdrawCancellation: defineEndpoint({
    method: 'POST',
    path: '/leave-cancellations/:id/withdraw',
    summary: 'Withdraw a pending cancellation',
    access: 'approved_employee',
    changes: ['leave_request'],
    params: idParamsSchema,
    response: leaveCancellationSchema,
  }),
};
