import {
  buildIn,
  buildOut,
  buildPunchRecord,
  sendPunchBatch,
} from '../../../server/test/support/punches';
import { requireSuccess } from '../../../server/test/support/test-client';
import {
  createLeaveFixture,
  type LeaveFixture,
} from '../../../server/test/support/test-leave';
import type { TestServer } from '../../../server/test/support/test-server';

async function addCancelledRequest(leave: LeaveFixture, date: string) {
  const { id } = await leave.addApprovedRequest(date);
  await requireSuccess(
    leave.admin.post(`/admin/leave-requests/${id}/cancellations`, {
      start_date: date,
      end_date: date,
      reason: 'Needed for the audit',
    }),
  );
}

/** Has booked one type ahead, overdrawn another, and worked on a day of leave. */
export async function addUserShortOfLeave(server: TestServer) {
  const leave = await createLeaveFixture(server, {
    accrual: 'monthly',
    hours_per_year: 100,
  });
  const { admin, employee } = leave;
  await requireSuccess(
    admin.patch('/admin/company', { attendance_starts_on: '2027-02-01' }),
  );
  const typeId = await leave.addType('Compensatory off', 16);
  const sickTypeId = await leave.addType('Sick', 56);
  await addCancelledRequest(leave, '2027-02-01');
  await leave.addPendingRequest('2027-02-04', { leave_type_id: sickTypeId });
  await leave.addPendingRequest('2027-06-07', { end_date: '2027-06-10' });
  await leave.addApprovedRequest('2027-02-08', {
    end_date: '2027-02-09',
    leave_type_id: typeId,
  });
  await leave.putBalance(typeId, 5.5);
  await sendPunchBatch(employee, server.clock.now(), [
    buildPunchRecord('out', '02-02 17:00', { time_verified: false }),
    buildIn(),
    buildOut(),
  ]);
  return { id: employee.id, email: employee.email, admin };
}
