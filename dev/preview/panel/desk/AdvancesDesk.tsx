import { advanceAdminEndpoints } from '@muster/domain/advances/admin-endpoints';
import { findNextInstalment } from '@muster/domain/advances/repayment';
import type { AdvanceForReview } from '@muster/domain/advances/schemas';
import { ADVANCE_TRANSITIONS } from '@muster/domain/advances/status';
import { formatMoney } from '@muster/domain/money/format';
import { callAdmin } from './admin-client';
import { RecordList } from './parts/RecordList';
import { useAdminQuery } from './useAdminQuery';

function describeDetails(advance: AdvanceForReview): string {
  const nextInstalment = findNextInstalment(advance);
  return [
    advance.reason,
    nextInstalment &&
      `${formatMoney(advance.outstanding, advance.currency)} owed; next instalment in ${nextInstalment.month}`,
    ...advance.other_open_advances.map(other =>
      other.disbursed_on
        ? `Also owes ${formatMoney(other.outstanding, other.currency)}: ${other.reason}`
        : `Also approved for ${formatMoney(other.amount, other.currency)}: ${other.reason}`,
    ),
  ]
    .filter(Boolean)
    .join('\n');
}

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
        details: describeDetails(advance),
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
