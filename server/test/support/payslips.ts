import type {
  LineKind,
  NewPayslip,
  Payslip,
  PayslipLine,
} from '@muster/domain/payslips/schemas';
import { extractText } from 'unpdf';
import { requireSuccess } from './test-client';
import type { TestCompany } from './test-company';

type AmountsByLabel = Record<string, string>;

interface PayslipOptions extends Pick<
  NewPayslip,
  'paid_days' | 'overtime_hours' | 'details'
> {
  month?: string;
  currency?: string;
  earnings?: AmountsByLabel;
  deductions?: AmountsByLabel;
}

function buildLines(kind: LineKind, amounts: AmountsByLabel): PayslipLine[] {
  return Object.entries(amounts).map(([label, amount]) => ({
    kind,
    label,
    amount,
  }));
}

/** By default January 2027 in INR: 50,000 less 6,000. */
export function buildPayslip(
  employee: { id: string },
  {
    month = '2027-01',
    currency = 'INR',
    earnings = { Basic: '50000' },
    deductions = { 'Provident fund': '6000' },
    ...figuresAndDetails
  }: PayslipOptions = {},
) {
  const lines = [
    ...buildLines('earning', earnings),
    ...buildLines('deduction', deductions),
  ];
  return {
    employee_id: employee.id,
    month,
    currency,
    lines,
    ...figuresAndDetails,
  };
}

export function publishTestPayslip(
  company: TestCompany,
  employee: { id: string },
  options?: PayslipOptions,
): Promise<Payslip> {
  return requireSuccess(
    company.admin.put('/admin/payslips', buildPayslip(employee, options)),
  );
}

/** The lines of text on each page, with no-break spaces read as spaces. */
export async function readPdfPages(pdf: Uint8Array): Promise<string[][]> {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map(page => page.replaceAll('\u00a0', ' ').split('\n'));
}
