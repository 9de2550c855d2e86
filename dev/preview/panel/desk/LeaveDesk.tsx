import { leaveAdminEndpoints } from '@muster/domain/leave/admin-endpoints';
import type {
  LeaveCancellation,
  LeaveRequest,
} from '@muster/domain/leave/schemas';
import {
  CANCELLATION_TRANSITIONS,
  LEAVE_TRANSITIONS,
} from '@muster/domain/leave/status';
import { callAdmin } from './admin-client';
import { LeaveBalanceForms } from './LeaveBalanceForms';
import { DeskForm } from './parts/DeskForm';
import { RecordList } from './parts/RecordList';
import type { RecordRowProps } from './parts/RecordRow';
import { useAdminQuery } from './useAdminQuery';
import { useEmployeeNames } from './useEmployeeNames';
import { useLeaveAccountFields } from './useLeaveAccountFields';

const DECISIONS = [
  { status: 'approved', label: 'Approve', tone: 'primary' },
  { status: 'rejected', label: 'Reject', tone: 'danger' },
] as const;

const PERIOD_FIELDS = {
  start_date: { label: 'From', type: 'date' },
  end_date: { label: 'To', type: 'date' },
  reason: { label: 'Reason' },
} as const;

type DecisionEndpoint =
  | typeof leaveAdminEndpoints.decideRequest
  | typeof leaveAdminEndpoints.decideCancellation;

function describeDates(startDate: string, endDate: string): string {
  return startDate === endDate ? startDate : `${startDate} to ${endDate}`;
}

function describePeriod(request: LeaveRequest): string {
  const { start_date, end_date, half, start_time } = request;
  if (half) {
    return `${start_date}, ${half} half`;
  }
  if (start_time) {
    return `${request.start_time_date}, from ${start_time}`;
  }
  return describeDates(start_date, end_date);
}

function buildDecisionProps(
  endpoint: DecisionEndpoint,
  transitions: typeof LEAVE_TRANSITIONS,
  record: LeaveRequest | LeaveCancellation,
): Omit<RecordRowProps, 'title'> {
  const decisions = DECISIONS.filter(({ status }) =>
    transitions[record.status].includes(status),
  );
  return {
    employeeId: record.employee_id,
    status: record.status,
    noteLabel: 'Reviewer’s note',
    actions: decisions.map(({ status, ...button }) => ({
      ...button,
      runAction: note =>
        callAdmin(endpoint, {
          params: { id: record.id },
          body: { status, reviewer_note: note },
        }),
    })),
  };
}

function describeRequest(request: LeaveRequest): RecordRowProps {
  const { decideRequest } = leaveAdminEndpoints;
  return {
    ...buildDecisionProps(decideRequest, LEAVE_TRANSITIONS, request),
    title: `${request.leave_type_name} · ${request.hours} h`,
    details: `${describePeriod(request)}\n${request.reason}`,
  };
}

function describeCancellation(record: LeaveCancellation): RecordRowProps {
  const { decideCancellation } = leaveAdminEndpoints;
  return {
    ...buildDecisionProps(decideCancellation, CANCELLATION_TRANSITIONS, record),
    title: `Cancel ${record.leave_type_name}`,
    details: `${describeDates(record.start_date, record.end_date)}\n${record.reason}`,
  };
}

export function LeaveDesk() {
  const employeeNames = useEmployeeNames();
  const accountFields = useLeaveAccountFields();
  const requests = useAdminQuery(leaveAdminEndpoints.listRequests, {
    query: {},
  });
  const cancellations = useAdminQuery(leaveAdminEndpoints.listCancellations, {
    query: {},
  });
  const approvedLeave = (requests.data?.items ?? [])
    .filter(request => request.status === 'approved' && request.hours > 0)
    .map(request => [
      request.id,
      `${employeeNames[request.employee_id]}, ${describePeriod(request)}`,
    ]);

  return (
    <>
      <RecordList
        title="Leave requests"
        query={requests}
        emptyText="No leave requests."
        describeRecord={describeRequest}
      />
      <RecordList
        title="Cancellations"
        query={cancellations}
        emptyText="No cancellations."
        describeRecord={describeCancellation}
      />
      <DeskForm
        title="Leave for someone who phoned in"
        submitLabel="Enter leave"
        fields={{ ...accountFields, ...PERIOD_FIELDS }}
        onSubmit={fields =>
          callAdmin(leaveAdminEndpoints.createRequest, {
            body: { ...fields, unit: 'full' },
          })
        }
      />
      <DeskForm
        title="Cancel approved leave"
        submitLabel="Cancel dates"
        fields={{
          id: { label: 'Leave', options: Object.fromEntries(approvedLeave) },
          ...PERIOD_FIELDS,
        }}
        onSubmit={({ id, ...body }) =>
          callAdmin(leaveAdminEndpoints.createCancellation, {
            params: { id },
            body,
          })
        }
      />
      <LeaveBalanceForms />
    </>
  );
}
