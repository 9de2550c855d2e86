import { formatMoney } from '@muster/domain/money/format';
import { payslipAdminEndpoints } from '@muster/domain/payslips/admin-endpoints';
import type {
  LineKind,
  PayslipDetail,
  PayslipLine,
} from '@muster/domain/payslips/schemas';
import { differsFromTimesheet } from '@muster/domain/payslips/timesheet-check';
import { callAdmin } from './admin-client';
import { DeskForm } from './parts/DeskForm';
import { RecordList } from './parts/RecordList';
import { useAdminQuery } from './useAdminQuery';
import { useEmployeeNames } from './useEmployeeNames';

const LISTED_PAYSLIP_COUNT = 9;

/** Reads one "label: value" from each line; the server validates the result. */
function parseLabelledValues(text: string): PayslipDetail[] {
  return text
    .split('\n')
    .filter(line => line.trim() !== '')
    .map(line => {
      const [label = '', value = ''] = line.split(':');
      return { label, value };
    });
}

function parseLines(kind: LineKind, text: string): PayslipLine[] {
  return parseLabelledValues(text).map(({ label, value }) => ({
    kind,
    label,
    amount: value,
  }));
}

function parseOptionalNumber(text: string): number | null {
  return text === '' ? null : Number(text);
}

export function PayslipsDesk() {
  const employeeNames = useEmployeeNames();
  const query = useAdminQuery(payslipAdminEndpoints.listPayslips, {
    query: { limit: LISTED_PAYSLIP_COUNT },
  });

  return (
    <>
      <DeskForm
        title="Publish or replace a payslip"
        submitLabel="Publish"
        fields={{
          employee_id: { label: 'Employee', options: employeeNames },
          month: { label: 'Month', type: 'month' },
          currency: { label: 'Currency', defaultValue: 'INR' },
          earnings: {
            label: 'Earnings',
            type: 'textarea',
            defaultValue: 'Basic: 62500\nHouse rent allowance: 31250',
          },
          deductions: {
            label: 'Deductions',
            type: 'textarea',
            defaultValue: 'Provident fund: 7500',
            isOptional: true,
          },
          paid_days: { label: 'Paid days', type: 'number', isOptional: true },
          overtime_hours: {
            label: 'Overtime hours',
            type: 'number',
            isOptional: true,
          },
          details: {
            label: 'Details',
            type: 'textarea',
            defaultValue: 'Designation: Accountant',
            isOptional: true,
          },
        }}
        onSubmit={({ earnings, deductions, ...payslip }) =>
          callAdmin(payslipAdminEndpoints.publishPayslip, {
            body: {
              ...payslip,
              paid_days: parseOptionalNumber(payslip.paid_days),
              overtime_hours: parseOptionalNumber(payslip.overtime_hours),
              details: parseLabelledValues(payslip.details),
              lines: [
                ...parseLines('earning', earnings),
                ...parseLines('deduction', deductions),
              ],
            },
          })
        }
      />
      <RecordList
        title="Latest payslips"
        query={query}
        emptyText="No payslip has been published."
        describeRecord={payslip => ({
          title: `${payslip.month}: ${formatMoney(payslip.net, payslip.currency)} net`,
          employeeId: payslip.employee_id,
          status: payslip.revision > 1 ? 'revised' : undefined,
          details:
            differsFromTimesheet(payslip) &&
            'Differs from the closed timesheet.',
          noteLabel: 'Reason',
          actions: [
            {
              label: 'Retract',
              tone: 'danger',
              runAction: reason =>
                callAdmin(payslipAdminEndpoints.retractPayslip, {
                  params: { id: payslip.id },
                  query: { reason },
                }),
            },
          ],
        })}
      />
    </>
  );
}
