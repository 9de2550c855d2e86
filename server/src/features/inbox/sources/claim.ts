import { findPartialAmount } from '@muster/domain/expenses/approval';
import {
  claimStatusSchema,
  type ClaimForReview,
  type ClaimStatus,
} from '@muster/domain/expenses/schemas';
import { formatMoney } from '@muster/domain/money/format';
import { mapPage } from '../../../core/db/pagination';
import { listClaimsForReview } from '../../expenses/review';
import { buildSummary, type InboxSource } from '../source';

export function describeClaim(claim: ClaimForReview): string {
  const claimed = formatMoney(claim.amount, claim.currency);
  const partialAmount = findPartialAmount(claim);
  return [
    partialAmount
      ? `${formatMoney(partialAmount, claim.currency)} of ${claimed}`
      : claimed,
    claim.category,
    claim.date,
    claim.duplicate_receipts.length > 0 && 'receipt already claimed',
  ]
    .filter(Boolean)
    .join(', ');
}

export const claimSource: InboxSource<ClaimStatus> = {
  name: 'claim',
  tables: ['expense_claims'],
  statuses: claimStatusSchema.exclude(['draft']).options,
  waitingStatuses: ['submitted', 'approved'],

  async listPage(context, actor, query) {
    const page = await listClaimsForReview(context.db, actor, query);
    return mapPage(page, claim =>
      buildSummary(claim, claim.submitted_at, describeClaim(claim)),
    );
  },
};
