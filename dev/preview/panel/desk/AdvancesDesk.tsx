import { advanceAdminEndpoints } from '@muster/domain/advances/admin-endpoints';
import { ADVANCE_TRANSITIONS } from '@muster/domain/advances/status';
import { formatMoney } from '@muster/domain/money/format';
import { callAdmin } from './admin-client';
import { RecordList } from './parts/RecordList';
import { useAdminQuery } from './useAdminQuery';

export function AdvancesDesk() {
  const query = useAdminQuery(advanceAdminEndpoints.listAdvances, {
    query: {},
  });

  return (
    <RecordList
      title="Salary advances"
      query={query}
      emptyText="Nobody has requested an advance."
      describeRecord={advance => ({
        title: `${formatMoney(advance.amount, advance.currency)}, ${advance.months}-month repayment`,
        employeeId: advance.employee_id,
        status: advance.status,
        details: advance.reason,
        noteLabel: 'Note',
        actions: ADVANCE_TRANSITIONS[advance.status].map(status => ({
          label: `Mark ${status}`,
          tone: status === 'rejected' ? 'danger' : 'primary',
          runAction: note =>
            callAdmin(advanceAdminEndpoints.decideAdvance, {
              params: { id: advance.id },
              body: { status, reviewer_note: note },
            }),
        })),
      })}
    />
  );
}
