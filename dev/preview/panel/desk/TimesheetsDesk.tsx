import { companyAdminEndpoints } from '@muster/domain/company/admin-endpoints';
import { timesheetAdminEndpoints as endpoints } from '@muster/domain/timesheets/admin-endpoints';
import type { PeriodState, Timesheet } from '@muster/domain/timesheets/schemas';
import { useState } from 'react';
import { callAdmin } from './admin-client';
import { DeskForm } from './parts/DeskForm';
import { RecordList } from './parts/RecordList';
import type { RecordRowProps } from './parts/RecordRow';
import { useAdminQuery } from './useAdminQuery';

function listPeriodActions({
  month,
  status,
}: PeriodState): NonNullable<RecordRowProps['actions']> {
  const params = { month };
  const closePeriod = (accept_exceptions: boolean) =>
    callAdmin(endpoints.closePayPeriod, {
      params,
      body: { accept_exceptions },
    });
  return status === 'closed'
    ? [
        {
          label: 'Reopen',
          tone: 'danger',
          runAction: (reason = '') =>
            callAdmin(endpoints.reopenPayPeriod, { params, body: { reason } }),
        },
      ]
    : [
        {
          label: 'Close',
          tone: 'primary',
          runAction: () => closePeriod(false),
        },
        {
          label: 'Accept exceptions and close',
          runAction: () => closePeriod(true),
        },
      ];
}

function describeTimesheet({
  employee_id,
  totals,
  adjustments,
  exceptions,
  confirmed_at,
}: Timesheet): RecordRowProps {
  return {
    title: `${totals.paid_days} paid, ${totals.unpaid_days} unpaid, ${totals.overtime_minutes} min overtime`,
    employeeId: employee_id,
    status: confirmed_at ? 'confirmed' : 'unconfirmed',
    details: [
      ...exceptions.map(
        ({ date, kind }) => `${date}: ${kind.replaceAll('_', ' ')}`,
      ),
      ...adjustments.map(
        ({ date, paid_days, overtime_minutes }) =>
          `${date}: adjusted by ${paid_days} paid, ${overtime_minutes} min overtime`,
      ),
    ].join('\n'),
  };
}

function TimesheetList({ month }: { month: string }) {
  const { data, error } = useAdminQuery(endpoints.listTimesheets, {
    query: { month },
  });
  const items = data?.items.map(item => ({ ...item, id: item.employee_id }));
  return (
    <RecordList
      title={`Timesheets of ${month}`}
      query={{ data: items && { items }, error }}
      emptyText="Nobody was employed."
      describeRecord={timesheet => describeTimesheet(timesheet)}
    />
  );
}

function PayRulesForm() {
  const { data: company } = useAdminQuery(companyAdminEndpoints.getCompany, {});
  return (
    company && (
      <DeskForm
        title="Pay rules"
        submitLabel="Save rules"
        fields={{
          pay_period_start_day: {
            label: 'Period starts on day',
            type: 'number',
            defaultValue: company.pay_period_start_day,
          },
          full_day_pct: {
            label: 'Full day from (%)',
            type: 'number',
            defaultValue: company.full_day_pct,
          },
          half_day_pct: {
            label: 'Half day from (%)',
            type: 'number',
            defaultValue: company.half_day_pct,
          },
          overtime_after_min: {
            label: 'Overtime from (minutes)',
            type: 'number',
            defaultValue: company.overtime_after_min,
          },
        }}
        onSubmit={values =>
          callAdmin(companyAdminEndpoints.updateCompany, {
            body: Object.fromEntries(
              Object.entries(values).map(([name, value]) => [
                name,
                Number(value),
              ]),
            ),
          })
        }
      />
    )
  );
}

export function TimesheetsDesk() {
  const { data, error } = useAdminQuery(endpoints.listPayPeriods, {});
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const items = data?.items.map(item => ({ ...item, id: item.month }));
  const month = selectedMonth ?? items?.[0]?.month;

  return (
    <>
      <RecordList
        title="Pay periods"
        query={{ data: items && { items }, error }}
        emptyText="No pay periods."
        describeRecord={period => ({
          title: `${period.from} to ${period.to}`,
          status: period.status,
          noteLabel: period.status === 'closed' ? 'Reason' : undefined,
          actions: [
            {
              label: 'Show timesheets',
              runAction: async () => setSelectedMonth(period.month),
            },
            ...listPeriodActions(period),
          ],
        })}
      />
      {month && <TimesheetList month={month} />}
      <PayRulesForm />
    </>
  );
}
