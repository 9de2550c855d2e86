import { exportAdminEndpoints } from '@muster/domain/exports/admin-endpoints';
import { leaveAdminEndpoints } from '@muster/domain/leave/admin-endpoints';
import { leaveTypeSchema } from '@muster/domain/leave/type-schemas';
import { callAdmin } from './admin-client';
import { DeskForm } from './parts/DeskForm';
import { useLeaveAccountFields } from './useLeaveAccountFields';

const YES_OR_NO = { yes: 'Yes', no: 'No' };

async function downloadBalances(month: string) {
  const blob = await callAdmin(exportAdminEndpoints.downloadExport, {
    params: { kind: 'leave-balances' },
    query: { month },
  });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = `leave-balances-${month}.csv`;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function LeaveBalanceForms() {
  const accountFields = useLeaveAccountFields();

  return (
    <>
      <DeskForm
        title="Leave adjustment"
        submitLabel="Adjust balance"
        fields={{
          ...accountFields,
          date: { label: 'Date', type: 'date' },
          hours: { label: 'Hours; negative to take', type: 'number' },
          reason: { label: 'Reason' },
        }}
        onSubmit={({ hours, ...fields }) =>
          callAdmin(leaveAdminEndpoints.createAdjustment, {
            body: { ...fields, hours: Number(hours) },
          })
        }
      />
      <DeskForm
        title="Leave balance"
        submitLabel="Set balance"
        fields={{
          ...accountFields,
          year: {
            label: 'Year',
            type: 'number',
            defaultValue: new Date().getFullYear(),
          },
          hours: { label: 'Entitled hours', type: 'number' },
        }}
        onSubmit={({ year, hours, ...ids }) =>
          callAdmin(leaveAdminEndpoints.putBalance, {
            body: { ...ids, year: Number(year), entitled_hours: Number(hours) },
          })
        }
      />
      <DeskForm
        title="Leave type"
        submitLabel="Add type"
        fields={{
          name: { label: 'Name' },
          paid: { label: 'Paid', options: YES_OR_NO },
          limited: { label: 'Needs a balance', options: YES_OR_NO },
          accrual: {
            label: 'Accrual',
            options: { none: 'None', yearly: 'Yearly', monthly: 'Monthly' },
          },
          hours: { label: 'Hours a year', type: 'number', defaultValue: 0 },
          carried: {
            label: 'Hours carried forward',
            type: 'number',
            defaultValue: 0,
          },
        }}
        onSubmit={({ name, paid, limited, accrual, hours, carried }) =>
          callAdmin(leaveAdminEndpoints.createType, {
            body: {
              name,
              paid: paid === 'yes',
              limited: limited === 'yes',
              accrual: leaveTypeSchema.shape.accrual.parse(accrual),
              hours_per_year: Number(hours),
              carry_forward_max_hours: Number(carried),
            },
          })
        }
      />
      <DeskForm
        title="Everyone’s balances"
        submitLabel="Export"
        fields={{ month: { label: 'Month', type: 'month' } }}
        onSubmit={({ month }) => downloadBalances(month)}
      />
    </>
  );
}
