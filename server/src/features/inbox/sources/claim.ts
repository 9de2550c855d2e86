import {
  claimStatusSchema,
  type ClaimStatus,
  type ExpenseClaim,
} from '@muster/domain/expenses/schemas';
import { formatMoney } from '@muster/domain/money/format';
import { listClaims } from '../../expenses/queries';
import { buildSummary, summarizePage, type InboxSource } from '../source';

export function describeClaim({
  amount,
  currency,
  category,
  date,
}: ExpenseClaim): string {
  return `${formatMoney(amount, currency)}, ${category}, ${date}`;
}

export const claimSource: InboxSource<ClaimStatus> = {
  name: 'claim',
  tables: ['expense_claims'],
  statuses: claimStatusSchema.exclude(['draft']).options,
  waitingStatuses: ['submitted', 'approved'],

  async listPage(context, actor, query) {
    const page = await listClaims(context.db, actor, query);
    return summarizePage(page, claim =>
      buildSummary(claim, claim.submitted_at, describeClaim(claim)),
    );
  },
};
