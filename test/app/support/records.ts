import { loadServices } from '../../../src/services/services';
import type { RunningApp } from './running-app';

/** A draft for 100, with one receipt. */
export async function addDraftClaim(app: RunningApp): Promise<string> {
  const { id } = await app.employee.post('/expense-claims', {
    date: '2027-02-01',
    category: 'travel',
    amount: '100',
    currency: 'INR',
    receipt_paths: [await app.uploadPhoto('receipt')],
    status: 'draft',
  });
  return id;
}

export async function addTask(
  { admin, employeeId }: RunningApp,
  title = 'Count the stock',
): Promise<string> {
  const { id } = await admin.post('/admin/tasks', {
    employee_id: employeeId,
    title,
  });
  return id;
}

export async function addTicket({ employee }: RunningApp): Promise<string> {
  const { id } = await employee.post('/tickets', {
    subject: 'January payslip',
    category: 'payroll',
    message: 'The overtime is missing.',
  });
  return id;
}

/** Makes the employee a joiner whose details were sent and rejected. */
export async function rejectOnboarding(app: RunningApp): Promise<void> {
  const adminPath = `/admin/employees/${app.employeeId}`;
  await app.employee.put('/me/onboarding', {
    full_name: 'Test Joiner',
    phone: '+919876543210',
    date_of_birth: '1995-03-14',
    address: '1 Test Street',
    bank_account: '123456789012',
    bank_code: 'TEST0001111',
    id_doc_path: await app.uploadPhoto('id_doc'),
  });
  await app.admin.patch(adminPath, {
    onboarding_status: 'rejected',
    reviewer_note: 'Check your details.',
  });
  const { queries } = await loadServices(app.device);
  await queries.invalidateEntities(['employee']);
  await app.restartApp();
}

/** A type that needs no balance. */
export async function addLeaveType({
  admin,
  employeeId,
}: RunningApp): Promise<string> {
  const { id } = await admin.post('/admin/leave-types', {
    name: `Leave ${employeeId.slice(0, 8)}`,
    limited: false,
  });
  return id;
}

export async function addLeaveRequest(app: RunningApp): Promise<string> {
  const { id } = await app.employee.post('/leave-requests', {
    leave_type_id: await addLeaveType(app),
    unit: 'full',
    start_date: '2027-02-15',
    end_date: '2027-02-15',
    reason: 'Wedding',
  });
  return id;
}

export async function addPayslip({ admin, employeeId }: RunningApp) {
  await admin.put('/admin/payslips', {
    employee_id: employeeId,
    month: '2027-01',
    currency: 'INR',
    lines: [{ kind: 'earning', label: 'Basic', amount: '50000' }],
  });
}
