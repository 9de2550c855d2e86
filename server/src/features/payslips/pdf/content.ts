import type { DateRange } from '@muster/domain/api/fields';
import type { Company } from '@muster/domain/company/schemas';
import {
  getCompanyDate,
  type ZoneHistory,
} from '@muster/domain/company/zone-history';
import { getDisplayName } from '@muster/domain/employees/display-name';
import type { Employee } from '@muster/domain/employees/schemas';
import { formatMoney } from '@muster/domain/money/format';
import type {
  LineKind,
  Payslip,
  YearToDate,
} from '@muster/domain/payslips/schemas';
import { spellAmount } from './spell-amount';

export interface PayslipSource {
  company: Pick<Company, 'name'> & ZoneHistory;
  /** `bank_account` is printed as it is, so it must already be masked. */
  employee: Pick<
    Employee,
    'full_name' | 'code' | 'email' | 'joined_on' | 'bank_account'
  >;
  payslip: Payslip;
  period: DateRange;
  yearToDate: YearToDate;
}

export interface LabelledValue {
  label: string;
  value: string;
}

export interface Table {
  title: string;
  rows: LabelledValue[];
  total: LabelledValue;
}

export type PayslipContent = ReturnType<typeof buildContent>;

const dateFormat = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'long',
  timeZone: 'UTC',
});
const monthFormat = new Intl.DateTimeFormat('en-GB', {
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});
const figureFormat = new Intl.NumberFormat('en-GB');

const formatDate = (date: string) => dateFormat.format(new Date(date));
const formatMonth = (month: string) => monthFormat.format(new Date(month));
const formatFigure = (figure: number | null) =>
  figure === null ? null : figureFormat.format(figure);

/** The spaces around the dash vary with the version of ICU. */
function formatPeriod({ from, to }: DateRange): string {
  return dateFormat
    .formatRange(new Date(from), new Date(to))
    .replace(/\s*–\s*/, ' – ');
}

function listDetails({
  company,
  employee,
  payslip,
  period,
}: PayslipSource): LabelledValue[] {
  const issuedOn = getCompanyDate(company, Date.parse(payslip.published_at));
  const valuesByLabel = {
    Employee: employee.full_name,
    'Employee code': employee.code,
    'E-mail': employee.email,
    'Date of joining': formatDate(employee.joined_on),
    'Bank account': employee.bank_account,
    Currency: payslip.currency,
    'Pay period': formatPeriod(period),
    'Date of issue': formatDate(issuedOn),
    Revision:
      payslip.revision > 1
        ? `${payslip.revision}, replaces earlier versions`
        : null,
    'Paid days': formatFigure(payslip.paid_days),
    'Overtime hours': formatFigure(payslip.overtime_hours),
  };
  const standardDetails = Object.entries(valuesByLabel).flatMap(
    ([label, value]) => (value ? [{ label, value }] : []),
  );
  return [...standardDetails, ...payslip.details];
}

/** The wording and figures of the PDF, apart from their layout. */
export function buildContent(source: PayslipSource) {
  const { company, employee, payslip, yearToDate } = source;
  const { currency } = payslip;
  const buildRow = (label: string, amount: string) => ({
    label,
    value: formatMoney(amount, currency),
  });
  const listRows = (kind: LineKind) =>
    payslip.lines
      .filter(line => line.kind === kind)
      .map(line => buildRow(line.label, line.amount));

  const tables: Table[] = [
    {
      title: 'Earnings',
      rows: listRows('earning'),
      total: buildRow('Gross pay', payslip.gross),
    },
    {
      title: 'Deductions',
      rows: listRows('deduction'),
      total: buildRow('Total deductions', payslip.deductions),
    },
  ];
  return {
    companyName: company.name,
    employeeName: getDisplayName(employee),
    title: `Payslip for ${formatMonth(payslip.month)}`,
    details: listDetails(source),
    tables,
    netPay: buildRow('Net pay', payslip.net),
    netPayInWords: spellAmount(payslip.net, currency),
    yearToDateTitle: `Year to date, from ${formatMonth(yearToDate.from_month)}`,
    yearToDateTotals: yearToDate.items
      .filter(totals => totals.currency === currency)
      .flatMap(totals => [
        buildRow('Earned', totals.gross),
        buildRow('Deducted', totals.deductions),
        buildRow('Take-home', totals.net),
      ]),
    footnote: `Computer-generated; no signature is required. Reference ${payslip.id}`,
  };
}
