import {
  buildPunchRecord,
  sendPunchBatch,
} from '../../../server/test/support/punches';
import { addSite } from '../../../server/test/support/sites';
import { requireSuccess } from '../../../server/test/support/test-client';
import {
  createLeaveFixture,
  type LeaveFixture,
} from '../../../server/test/support/test-leave';
import type { TestServer } from '../../../server/test/support/test-server';

/** Leave that was rejected, then approved, and whose cancellation was rejected. */
async function addDisputedLeave({
  admin,
  employee,
  addPendingRequest,
}: LeaveFixture) {
  const { id, start_date, end_date } = await addPendingRequest('2027-02-03');
  const notes = {
    rejected: 'Please bring the certificate.',
    approved: 'Certificate received.',
  };
  for (const [status, reviewer_note] of Object.entries(notes)) {
    await requireSuccess(
      admin.patch(`/admin/leave-requests/${id}`, { status, reviewer_note }),
    );
  }
  const cancellation = {
    id: crypto.randomUUID(),
    start_date,
    end_date,
    reason: 'Worked from home',
  };
  await requireSuccess(
    employee.post(`/leave-requests/${id}/cancellations`, cancellation),
  );
  await requireSuccess(
    admin.patch(`/admin/leave-cancellations/${cancellation.id}`, {
      status: 'rejected',
      reviewer_note: 'No work was agreed for that day.',
    }),
  );
}

/** Punches in twice on `date`, and asks for the second punch to be an "out". */
async function addRetypedPunch(
  server: TestServer,
  { employee }: LeaveFixture,
  date: string,
) {
  const [first, second] = ['09:00', '17:00'].map(time =>
    buildPunchRecord('in', `${date.slice(5)} ${time}`),
  );
  for (const punch of [second, first]) {
    await sendPunchBatch(employee, server.clock.now(), [punch]);
  }
  await requireSuccess(
    employee.post('/regularizations/batch', {
      regularizations: [
        {
          date,
          punch_type: 'out',
          proposed_time: second.taken_at,
          replaces_punch_id: second.id,
          reason: 'Pressed In on my second phone',
        },
      ],
    }),
  );
}

/** Was employed before, works at two sites, and took leave before the company used Muster. */
export async function addRehiredUser(server: TestServer) {
  const leave = await createLeaveFixture(server);
  const { admin, company, employee } = leave;
  const site = await addSite(company, 'Riverside Warehouse');
  await requireSuccess(
    admin.patch('/admin/company', { attendance_starts_on: '2027-02-09' }),
  );
  await requireSuccess(
    admin.patch(`/admin/employees/${employee.id}`, {
      earlier_periods: [{ joined_on: '2022-04-01', left_on: '2023-09-30' }],
      joined_on: '2026-06-01',
      left_on: null,
      other_site_ids: [site.id],
    }),
  );
  await requireSuccess(
    admin.put('/admin/leave-balances', {
      employee_id: employee.id,
      leave_type_id: leave.casualId,
      year: 2027,
      entitled_hours: 96,
      prior_used_hours: 16,
    }),
  );
  await addDisputedLeave(leave);
  await addRetypedPunch(server, leave, '2027-02-09');
  return { id: employee.id, email: employee.email, admin };
}
