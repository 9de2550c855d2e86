import type { Page, StatusListQuery } from '@muster/domain/api/pagination';
import {
  checkApprovedAmount,
  resolveApprovedAmount,
} from '@muster/domain/expenses/approval';
import type {
  ClaimDecision,
  ClaimForReview,
  ExpenseClaim,
} from '@muster/domain/expenses/schemas';
import { CLAIM_TRANSITIONS } from '@muster/domain/expenses/status';
import type { AdminActor, Actor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { mapPage } from '../../core/db/pagination';
import type { Database } from '../../core/db/query';
import { assertNoViolation } from '../../core/errors';
import {
  decideRequest,
  type RequestKind,
} from '../../core/writes/decide-request';
import {
  listClaims,
  listDuplicateReceipts,
  updateClaimStatus,
} from './queries';
import { getClaim } from './service';

/** Returns a function that adds its duplicate receipts to any of `claims`. */
async function loadDuplicateChecker(db: Database, claims: ExpenseClaim[]) {
  const ids = claims.map(claim => claim.id);
  const rows = await listDuplicateReceipts(db, ids);
  return (claim: ExpenseClaim): ClaimForReview => ({
    ...claim,
    duplicate_receipts:
      rows.find(row => row.id === claim.id)?.duplicate_receipts ?? [],
  });
}

export async function listClaimsForReview(
  db: Database,
  actor: AdminActor,
  query: StatusListQuery,
): Promise<Page<ClaimForReview>> {
  const page = await listClaims(db, actor, query);
  return mapPage(page, await loadDuplicateChecker(db, page.items));
}

export async function getClaimForReview(
  db: Database,
  actor: Actor,
  id: string,
): Promise<ClaimForReview> {
  const claim = await getClaim(db, actor, id);
  const addDuplicates = await loadDuplicateChecker(db, [claim]);
  return addDuplicates(claim);
}

const CLAIM_KIND: RequestKind<ClaimForReview, ClaimDecision> = {
  entity: 'expense_claim',
  transitions: CLAIM_TRANSITIONS,
  getRequest: getClaimForReview,
  saveDecision({ db, now }, claim, decision) {
    assertNoViolation(checkApprovedAmount(claim, decision));
    const approved_amount = resolveApprovedAmount(claim, decision);
    return updateClaimStatus(
      db,
      claim.id,
      { ...decision, approved_amount },
      now,
    );
  },
};

/** An approval that names its amount can correct an earlier one, until the claim is paid. */
const CORRECTABLE_CLAIM_KIND: typeof CLAIM_KIND = {
  ...CLAIM_KIND,
  transitions: {
    ...CLAIM_TRANSITIONS,
    approved: ['approved', ...CLAIM_TRANSITIONS.approved],
  },
};

export function decideClaim(
  context: Context,
  actor: AdminActor,
  id: string,
  decision: ClaimDecision,
): Promise<ClaimForReview> {
  const kind = decision.approved_amount ? CORRECTABLE_CLAIM_KIND : CLAIM_KIND;
  return decideRequest(context, actor, kind, id, decision);
}
