import { leaveAdminEndpoints } from '@muster/domain/leave/admin-endpoints';
import type { LeaveRequest } from '@muster/domain/leave/schemas';
import { LEAVE_TRANSITIONS } from '@muster/domain/leave/status';
import { scheduleAdminEndpoints } from '@muster/domain/schedule/admin-endpoints';
import { callAdmin } from './admin-client';
import { DeskForm } from './parts/DeskForm';
import { RecordList } from './parts/RecordList';
import type { RecordRowProps } from './parts/RecordRow';
import { useAdminQuery } from './useAdminQuery';
import { useEmployeeNames } from './useEmployeeNames';

const DECISIONS = [
  { status: 'approved', label: 'Approve', tone: 'primary' },
  { status: 'rejected', label: 'Reject', tone: 'danger' },
] as const;

function describePeriod(request: LeaveRequest): string {
  const { start_date, end_date, half, start_time } = request;
  if (half) {
    return `${start_date}, ${half} half`;
  }
  if (start_time) {
    return `${start_date}, from ${start_time}`;
  }
  return start_date === end_date ? start_date : `${start_date} to ${end_date}`;
}

function describeRequest(request: LeaveRequest): RecordRowProps {
  const decisions = DECISIONS.filter(({ status }) =>
    LEAVE_TRANSITIONS[request.status].includes(status),
  );
  return {
    title: `${request.leave_type_name} · ${request.hours} h`,
    employeeId: request.employee_id,
    status: request.status,
    details: `${describePeriod(request)}\n${request.reason}`,
    noteLabel: 'Reviewer’s note',
    actions: decisions.map(({ status, ...button }) => ({
      ...button,
      runAction: note =>
        callAdmin(leaveAdminEndpoints.decideRequest, {
          params: { id: request.id },
          body: { status, reviewer_note: note },
        }),
    })),
  };
}

export function LeaveDesk() {
  const employeeNames = useEmployeeNames();
  const requests = useAdminQuery(leaveAdminEndpoints.listRequests, {
    query: {},
  });
  const { data: types } = useAdminQuery(leaveAdminEndpoints.listTypes, {
    query: {},
  });
  const typeNames = Object.fromEntries(
    (types?.items ?? []).map(({ id, name }) => [id, name]),
  );

  return (
    <>
      <RecordList
        title="Leave requests"
        query={requests}
        emptyText="No leave requests."
        describeRecord={describeRequest}
      />
      <DeskForm
        title="Leave balance"
        submitLabel="Set balance"
        fields={{
          employee_id: { label: 'Employee', options: employeeNames },
          leave_type_id: { label: 'Type', options: typeNames },
          year: {
            label: 'Year',
            type: 'number',
            defaultValue: new Date().getFullYear(),
          },
          hours: { label: 'Entitled hours', type: 'number' },
        }}
        onSubmit={({ year, hours, ...ids }) =>
          callAdmin(leaveAdminEndpoints.putBalance, {
            body: { ...ids, year: Number(year), entitled_hours: Number(hours) },
          })
        }
      />
      <DeskForm
        title="Holiday"
        submitLabel="Add holiday"
        fields={{
          date: { label: 'Date', type: 'date' },
          name: { label: 'Name' },
        }}
        onSubmit={body =>
          callAdmin(scheduleAdminEndpoints.createHoliday, { body })
        }
      />
    </>
  );
}
