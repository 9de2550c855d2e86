import {
  claimDecisionSchema,
  claimStatusSchema,
  type ClaimStatus,
  type ExpenseClaim,
} from '@muster/domain/expenses/schemas';
import { formatMoney } from '@muster/domain/money/format';
import { listClaims } from '../../features/expenses/queries';
import { decideClaim, getClaim } from '../../features/expenses/service';
import { parseInput } from '../../core/parse-input';
import { buildSummary, summarizePage, type RecordKind } from './record-kind';

function describeClaim({
  amount,
  currency,
  category,
  date,
}: ExpenseClaim): string {
  return `${formatMoney(amount, currency)}, ${category}, ${date}`;
}

export const claimKind: RecordKind<ClaimStatus> = {
  name: 'claim',
  tables: ['expense_claims'],
  statuses: claimStatusSchema.exclude(['draft']).options,
  waitingStatuses: ['submitted', 'approved'],
  decisionStatuses: ['approved', 'rejected', 'reimbursed'],

  async listPage({ context, actor }, query) {
    const page = await listClaims(context.db, actor, query);
    return summarizePage(page, claim =>
      buildSummary(claim, claim.submitted_at, describeClaim(claim)),
    );
  },

  async getDetail({ context, actor }, id) {
    const claim = await getClaim(context.db, actor, id);
    return {
      record: claim,
      fields: {
        Status: claim.status,
        Claim: describeClaim(claim),
        Description: claim.description,
        Note: claim.reviewer_note,
      },
      mediaPaths: claim.receipt_paths,
    };
  },

  saveDecision: ({ context, actor }, id, decision) =>
    decideClaim(context, actor, id, parseInput(claimDecisionSchema, decision)),
};
