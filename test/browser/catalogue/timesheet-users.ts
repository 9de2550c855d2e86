import { publishTestPayslip } from '../../../server/test/support/payslips';
import { fetchDay } from '../../../server/test/support/punches';
import { requireSuccess } from '../../../server/test/support/test-client';
import type { TestServer } from '../../../server/test/support/test-server';
import {
  createTimesheetFixture,
  type TimesheetFixture,
} from '../../../server/test/support/test-timesheets';

async function voidPunches(
  { admin, employee }: TimesheetFixture,
  date: string,
) {
  const { punches } = await fetchDay(employee, date);
  for (const { id } of punches) {
    await requireSuccess(
      admin.post(`/admin/punches/${id}/void`, {
        reason: 'The gate register has no entry.',
      }),
    );
  }
}

/** Asks for the afternoon of `date`, which an admin approves and then rejects. */
async function addReversedCorrection(
  { admin, employee }: TimesheetFixture,
  date: string,
) {
  const regularizations = Object.entries({ in: '13:00', out: '17:00' }).map(
    ([punch_type, time]) => ({
      date,
      punch_type,
      proposed_time: `${date}T${time}:00+05:30`,
      reason: 'At the warehouse',
    }),
  );
  const { items } = await requireSuccess(
    employee.post('/regularizations/batch', { regularizations }),
  );
  for (const status of ['approved', 'rejected']) {
    await requireSuccess(
      admin.patch(`/admin/regularizations/${items[0].id}`, { status }),
    );
  }
}

/** The first version pays the overtime, and the revision leaves it out. */
async function publishRevisedPayslip({ company, employee }: TimesheetFixture) {
  await publishTestPayslip(company, employee, {
    earnings: { Basic: '9000', Overtime: '650' },
    overtime_hours: 2.5,
  });
  await publishTestPayslip(company, employee, {
    earnings: { Basic: '9500' },
    paid_days: 3,
    overtime_hours: 0,
  });
}

/** January closed with unpaid days, which requests and HR's entries have changed since. */
export async function addUserWithLateChanges(server: TestServer) {
  const fixture = await createTimesheetFixture(server, {
    attendance_starts_on: '2027-01-23',
  });
  const { admin, employee, casualId, unpaidTypeId } = fixture;
  await fixture.addWork(['01-25'], '09:00', '19:30');
  await fixture.addWork(['01-29', '02-01', '02-02'], '09:00', '12:00');
  await addReversedCorrection(fixture, '2027-02-01');
  await fixture.closePeriod('2027-01');

  await voidPunches(fixture, '2027-01-25');
  await fixture.regularizeDay('01-26', '18:10');
  await requireSuccess(fixture.sendDayRequest('01-27', '17:00'));
  await fixture.addPendingRequest('2027-01-28');

  await fixture.addPendingRequest('2027-02-02', {
    unit: 'half',
    half: 'second',
  });
  await fixture.addApprovedRequest('2027-02-03', {
    leave_type_id: unpaidTypeId,
  });
  await requireSuccess(
    admin.post('/admin/leave-requests', {
      ...fixture.buildRequest('2027-02-04'),
      employee_id: employee.id,
    }),
  );
  await fixture.addWork(['02-05', '02-07', '02-08', '02-09', '02-10']);
  await requireSuccess(
    admin.post('/admin/leave-adjustments', {
      employee_id: employee.id,
      leave_type_id: casualId,
      date: '2027-02-07',
      hours: 8,
      reason: 'Worked on Sunday',
    }),
  );
  await publishRevisedPayslip(fixture);
  return { id: employee.id, email: employee.email, admin };
}

/** Missed a punch out on 4 February, and was absent on 29 January and 5 February. */
export async function addLeaverWithUnpaidDays(server: TestServer) {
  const fixture = await createTimesheetFixture(server, {
    attendance_starts_on: '2027-01-29',
  });
  const { admin, employee } = fixture;
  await fixture.closePeriod('2027-01');
  await fixture.workWeekdays('02-01', '02-03');
  await fixture.addPunch('in', '02-04 09:00');
  const { items } = await requireSuccess(
    fixture.sendDayRequest('02-05', '17:00'),
  );
  await requireSuccess(
    employee.post(`/regularizations/${items[0].id}/withdraw`),
  );
  await requireSuccess(
    admin.patch(`/admin/employees/${employee.id}`, { left_on: '2027-02-05' }),
  );
  return { id: employee.id, email: employee.email, admin };
}
