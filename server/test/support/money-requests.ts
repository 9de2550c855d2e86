import type { Advance } from '@muster/domain/advances/schemas';
import type { ExpenseClaim, NewClaim } from '@muster/domain/expenses/schemas';
import { publishTestPayslip } from './payslips';
import { requireSuccess } from './test-client';
import type { TestCompany, TestEmployee } from './test-company';

/** By default INR 1,250.50 for travel, with one receipt. */
export async function submitTestClaim(
  employee: TestEmployee,
  fields?: Partial<NewClaim>,
): Promise<ExpenseClaim> {
  const receiptPath = await employee.uploadPhoto('receipt');
  return requireSuccess(
    employee.post('/expense-claims', {
      date: '2027-01-20',
      category: 'travel',
      amount: '1250.50',
      currency: 'INR',
      receipt_paths: [receiptPath],
      ...fields,
    }),
  );
}

/** INR 10,000 over 3 months. */
export async function submitTestAdvance(
  company: TestCompany,
  employee: TestEmployee,
): Promise<Advance> {
  await publishTestPayslip(company, employee);
  return requireSuccess(
    employee.post('/advances', { amount: '10000', reason: 'Rent', months: 3 }),
  );
}
