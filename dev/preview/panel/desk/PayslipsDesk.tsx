import { formatMoney } from '@muster/domain/money/format';
import { payslipAdminEndpoints } from '@muster/domain/payslips/admin-endpoints';
import type { LineKind, PayslipLine } from '@muster/domain/payslips/schemas';
import { callAdmin } from './admin-client';
import { DeskForm } from './parts/DeskForm';
import { RecordList } from './parts/RecordList';
import { useAdminQuery } from './useAdminQuery';
import { useEmployeeNames } from './useEmployeeNames';

const LISTED_PAYSLIP_COUNT = 9;

/** Reads one "label: amount" from each line; the server validates the result. */
function parseLines(kind: LineKind, text: string): PayslipLine[] {
  return text
    .split('\n')
    .filter(line => line.trim() !== '')
    .map(line => {
      const [label = '', amount = ''] = line.split(':');
      return { kind, label, amount };
    });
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
        }}
        onSubmit={({ earnings, deductions, ...payslip }) =>
          callAdmin(payslipAdminEndpoints.publishPayslip, {
            body: {
              ...payslip,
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
        })}
      />
    </>
  );
}
