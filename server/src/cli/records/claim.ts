import {
  claimDecisionSchema,
  type ClaimStatus,
  type DuplicateReceipt,
} from '@muster/domain/expenses/schemas';
import { formatMoney } from '@muster/domain/money/format';
import { decideClaim, getClaimForReview } from '../../features/expenses/review';
import { parseInput } from '../../core/parse-input';
import { claimSource, describeClaim } from '../../features/inbox/sources/claim';
import { formatShortId } from '../format';
import { loadEmployeeLabels } from '../resolve-names';
import type { CompanySession } from '../runtime';
import type { RecordKind } from './record-kind';

async function describeDuplicates(
  session: CompanySession,
  duplicates: DuplicateReceipt[],
): Promise<string> {
  const labels = await loadEmployeeLabels(session, duplicates);
  const lines = duplicates.map(
    ({ claim_id, employee_id, amount, currency, date, status }) =>
      `${formatShortId(claim_id)} of ${labels.get(employee_id)}: ${formatMoney(amount, currency)}, ${date}, ${status}`,
  );
  return [...new Set(lines)].join('\n');
}

export const claimKind: RecordKind<ClaimStatus> = {
  ...claimSource,
  decisionStatuses: ['approved', 'rejected', 'reimbursed'],

  async getDetail(session, id) {
    const claim = await getClaimForReview(
      session.context.db,
      session.actor,
      id,
    );
    return {
      record: claim,
      fields: {
        Status: claim.status,
        Claim: describeClaim(claim),
        Description: claim.description,
        'Same receipt in': await describeDuplicates(
          session,
          claim.duplicate_receipts,
        ),
        Note: claim.reviewer_note,
      },
      mediaPaths: claim.receipt_paths,
    };
  },

  saveDecision: ({ context, actor }, id, decision) =>
    decideClaim(context, actor, id, parseInput(claimDecisionSchema, decision)),
};
