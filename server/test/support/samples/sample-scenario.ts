import { addDays } from '@muster/domain/time/calendar';
import { publishTestPayslip } from '../payslips';
import { requireSuccess } from '../test-client';
import type { TestServer } from '../test-server';

/** Distinctive values, which a test can search for in a response or a log. */
export const OWNER_DETAILS = {
  full_name: 'Record Owner',
  phone: '+915550107788',
  bank_account: 'GB33BUKB20201555555555',
  bank_code: 'TEST0004321',
};
export const OWNER_SALARY = '54321.09';
export const OWNER_POSITION = { lat: 12.971634, lng: 77.594587 };

export type SampleScenario = Awaited<ReturnType<typeof createSampleScenario>>;

function createDateSequence(startDate: string, stepDays: number) {
  let date = startDate;
  return () => {
    date = addDays(date, stepDays);
    return date;
  };
}

/** A company with a field employee, `owner`, whom the sample requests concern. */
export async function createSampleScenario(server: TestServer) {
  const company = await server.createCompany({
    week_offs: [],
    max_offline_days: 3660,
  });
  const owner = await company.addEmployee({ ...OWNER_DETAILS, is_field: true });
  const leaveType: { id: string } = await requireSuccess(
    company.admin.post('/admin/leave-types', {
      name: 'Casual',
      allow_hourly: true,
    }),
  );
  await requireSuccess(
    company.admin.put('/admin/leave-balances', {
      employee_id: owner.id,
      leave_type_id: leaveType.id,
      year: 2027,
      entitled_hours: 3000,
    }),
  );
  await publishTestPayslip(company, owner, {
    earnings: { Basic: OWNER_SALARY },
    deductions: {},
  });

  return {
    server,
    company,
    owner,
    leaveType,
    /** A date without punches. */
    takePastDate: createDateSequence('2027-02-08', -1),
    /** A date without leave, a shift or a holiday. */
    takeFutureDate: createDateSequence('2027-02-08', 1),
  };
}
