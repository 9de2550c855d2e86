import {
  claimDecisionSchema,
  type ClaimStatus,
} from '@muster/domain/expenses/schemas';
import { decideClaim, getClaim } from '../../features/expenses/service';
import { parseInput } from '../../core/parse-input';
import { claimSource, describeClaim } from '../../features/inbox/sources/claim';
import type { RecordKind } from './record-kind';

export const claimKind: RecordKind<ClaimStatus> = {
  ...claimSource,
  decisionStatuses: ['approved', 'rejected', 'reimbursed'],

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
