import { expenseAdminEndpoints } from '@muster/domain/expenses/admin-endpoints';
import { findPartialAmount } from '@muster/domain/expenses/approval';
import type { ClaimForReview } from '@muster/domain/expenses/schemas';
import { CLAIM_TRANSITIONS } from '@muster/domain/expenses/status';
import { formatMoney } from '@muster/domain/money/format';
import { callAdmin } from './admin-client';
import { DeskForm } from './parts/DeskForm';
import { MediaLink } from './parts/MediaLink';
import { RecordList } from './parts/RecordList';
import type { RecordRowProps } from './parts/RecordRow';
import { useAdminQuery } from './useAdminQuery';

const DECISIONS = [
  { status: 'approved', label: 'Approve', tone: 'primary' },
  { status: 'reimbursed', label: 'Mark reimbursed', tone: 'primary' },
  { status: 'rejected', label: 'Reject', tone: 'danger' },
] as const;

function formatTitle(claim: ClaimForReview): string {
  return `${formatMoney(claim.amount, claim.currency)} · ${claim.category} · ${claim.date}`;
}

function describeClaim(claim: ClaimForReview): RecordRowProps {
  const partialAmount = findPartialAmount(claim);
  const decisions = DECISIONS.filter(({ status }) =>
    CLAIM_TRANSITIONS[claim.status].includes(status),
  );
  return {
    title: formatTitle(claim),
    employeeId: claim.employee_id,
    status: claim.status,
    details: (
      <>
        <p>{claim.description}</p>
        {partialAmount && (
          <p>Approved in part: {formatMoney(partialAmount, claim.currency)}</p>
        )}
        {claim.duplicate_receipts.map(other => (
          <p key={other.path + other.claim_id} className="error">
            Receipt {claim.receipt_paths.indexOf(other.path) + 1} was already
            claimed: {formatMoney(other.amount, other.currency)}, {other.date},{' '}
            {other.status}
          </p>
        ))}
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
  const unpaidClaims = (query.data?.items ?? []).filter(
    ({ status }) => status === 'submitted' || status === 'approved',
  );
  return (
    <>
      <RecordList
        title="Expense claims"
        query={query}
        emptyText="No claim has been submitted."
        describeRecord={describeClaim}
      />
      <DeskForm
        title="Approve part of a claim"
        submitLabel="Set amount"
        fields={{
          id: {
            label: 'Claim',
            options: Object.fromEntries(
              unpaidClaims.map(claim => [claim.id, formatTitle(claim)]),
            ),
          },
          approved_amount: { label: 'Approved amount', type: 'number' },
          reviewer_note: { label: 'Why not all of it' },
        }}
        onSubmit={({ id, ...decision }) =>
          callAdmin(expenseAdminEndpoints.decideClaim, {
            params: { id },
            body: { status: 'approved', ...decision },
          })
        }
      />
    </>
  );
}
