import type { LeaveBalance } from '@muster/domain/leave/balance-schemas';
import type {
  LeaveRequest,
  NewLeaveRequest,
} from '@muster/domain/leave/schemas';
import type { NewLeaveType } from '@muster/domain/leave/type-schemas';
import type { Notification } from '@muster/domain/notifications/schemas';
import { requireSuccess } from './test-client';
import type { TestServer } from './test-server';

/**
 * A new company with one employee, and Casual leave that allows hours.
 * `entitlement` is the hours set for 2027, or else the type's policy.
 */
export async function createLeaveFixture(
  server: TestServer,
  entitlement: number | Partial<NewLeaveType> = 64,
) {
  const company = await server.createCompany();
  const { admin } = company;
  const employee = await company.addEmployee();

  function putBalance(leaveTypeId: string, hours: number | null, year = 2027) {
    return requireSuccess(
      admin.put('/admin/leave-balances', {
        employee_id: employee.id,
        leave_type_id: leaveTypeId,
        year,
        entitled_hours: hours,
      }),
    );
  }

  async function addType(
    name: string,
    terms: typeof entitlement,
    allowsHourly = false,
  ) {
    const policy = typeof terms === 'number' ? {} : terms;
    const { id }: { id: string } = await requireSuccess(
      admin.post('/admin/leave-types', {
        name,
        allow_hourly: allowsHourly,
        ...policy,
      }),
    );
    if (typeof terms === 'number') {
      await putBalance(id, terms);
    }
    return id;
  }

  const casualId = await addType('Casual', entitlement, true);

  /** One full Casual day on `date`, unless `fields` say otherwise. */
  function buildRequest(date: string, fields?: Partial<NewLeaveRequest>) {
    return {
      leave_type_id: casualId,
      unit: 'full',
      start_date: date,
      end_date: date,
      reason: 'Family event',
      ...fields,
    };
  }

  function sendRequest(date: string, fields?: Partial<NewLeaveRequest>) {
    return employee.post('/leave-requests', buildRequest(date, fields));
  }

  function sendDecision(
    id: string,
    status: 'approved' | 'rejected',
    reviewerNote?: string,
  ) {
    const body = { status, reviewer_note: reviewerNote };
    return admin.patch(`/admin/leave-requests/${id}`, body);
  }

  function addPendingRequest(
    date: string,
    fields?: Partial<NewLeaveRequest>,
  ): Promise<LeaveRequest> {
    return requireSuccess(sendRequest(date, fields));
  }

  return {
    company,
    admin,
    employee,
    casualId,
    putBalance,
    addType,
    buildRequest,
    sendRequest,
    sendDecision,
    addPendingRequest,
    sendWithdrawal: (id: string) =>
      employee.post(`/leave-requests/${id}/withdraw`),
    addHoliday: (date: string, name = 'Test Holiday') =>
      requireSuccess(admin.post('/admin/holidays', { date, name })),

    async addApprovedRequest(
      date: string,
      fields?: Partial<NewLeaveRequest>,
    ): Promise<LeaveRequest> {
      const { id } = await addPendingRequest(date, fields);
      return requireSuccess(sendDecision(id, 'approved'));
    },

    async listRequests(): Promise<LeaveRequest[]> {
      return (await requireSuccess(employee.get('/leave-requests'))).items;
    },

    /** Newest first, such as `leave_request approved`. */
    async listNotifications(): Promise<string[]> {
      const { items } = await requireSuccess(employee.get('/notifications'));
      return items.map(
        ({ entity, event }: Notification) => `${entity} ${event}`,
      );
    },

    /** The hours of the Casual balance. */
    async getBalance(year = 2027) {
      const { items } = await requireSuccess(
        employee.get(`/leave-balances?year=${year}`),
      );
      const balance: LeaveBalance = items[0];
      return {
        used: balance.used_hours,
        pending: balance.pending_hours,
        remaining: balance.remaining_hours,
      };
    },
  };
}

export type LeaveFixture = Awaited<ReturnType<typeof createLeaveFixture>>;
