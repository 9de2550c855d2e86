import { expenseAdminEndpoints } from '@muster/domain/expenses/admin-endpoints';
import type { ExpenseClaim } from '@muster/domain/expenses/schemas';
import { CLAIM_TRANSITIONS } from '@muster/domain/expenses/status';
import { formatMoney } from '@muster/domain/money/format';
import { callAdmin } from './admin-client';
import { MediaLink } from './parts/MediaLink';
import { RecordList } from './parts/RecordList';
import type { RecordRowProps } from './parts/RecordRow';
import { useAdminQuery } from './useAdminQuery';

const DECISIONS = [
  { status: 'approved', label: 'Approve', tone: 'primary' },
  { status: 'reimbursed', label: 'Mark reimbursed', tone: 'primary' },
  { status: 'rejected', label: 'Reject', tone: 'danger' },
] as const;

function describeClaim(claim: ExpenseClaim): RecordRowProps {
  const decisions = DECISIONS.filter(({ status }) =>
    CLAIM_TRANSITIONS[claim.status].includes(status),
  );
  return {
    title: `${formatMoney(claim.amount, claim.currency)} · ${claim.category} · ${claim.date}`,
    employeeId: claim.employee_id,
    status: claim.status,
    details: (
      <>
        <p>{claim.description}</p>
        <p className="muted">{claim.reviewer_note}</p>
        <div className="actions">
          {claim.receipts.map(({ id, path }, index) => (
            <MediaLink key={id} path={path} label={`Receipt ${index + 1}`} />
          ))}
        </div>
      </>
    ),
    noteLabel: 'Note to the employee',
    actions: decisions.map(({ status, ...button }) => ({
      ...button,
      runAction: reviewer_note =>
        callAdmin(expenseAdminEndpoints.decideClaim, {
          params: { id: claim.id },
          body: { status, reviewer_note },
        }),
    })),
  };
}

export function ExpensesDesk() {
  const query = useAdminQuery(expenseAdminEndpoints.listClaims, { query: {} });
  return (
    <RecordList
      title="Expense claims"
      query={query}
      emptyText="No claim has been submitted."
      describeRecord={describeClaim}
    />
  );
}
