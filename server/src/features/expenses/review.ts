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
import type { AdminActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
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

async function loadDuplicateReceipts(db: Database, claims: ExpenseClaim[]) {
  const rows = await listDuplicateReceipts(
    db,
    claims.map(claim => claim.id),
  );
  return new Map(rows.map(row => [row.id, row.duplicate_receipts]));
}

async function addDuplicateReceipts(
  db: Database,
  claim: ExpenseClaim,
): Promise<ClaimForReview> {
  const duplicatesById = await loadDuplicateReceipts(db, [claim]);
  return { ...claim, duplicate_receipts: duplicatesById.get(claim.id) ?? [] };
}

export async function listClaimsForReview(
  db: Database,
  actor: AdminActor,
  query: StatusListQuery,
): Promise<Page<ClaimForReview>> {
  const page = await listClaims(db, actor, query);
  const duplicatesById = await loadDuplicateReceipts(db, page.items);
  const items = page.items.map(claim => ({
    ...claim,
    duplicate_receipts: duplicatesById.get(claim.id) ?? [],
  }));
  return { ...page, items };
}

export async function getClaimForReview(
  db: Database,
  actor: AdminActor,
  id: string,
): Promise<ClaimForReview> {
  return addDuplicateReceipts(db, await getClaim(db, actor, id));
}

const CLAIM_KIND: RequestKind<ExpenseClaim, ClaimDecision> = {
  entity: 'expense_claim',
  transitions: CLAIM_TRANSITIONS,
  getRequest: getClaim,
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

export async function decideClaim(
  context: Context,
  actor: AdminActor,
  id: string,
  decision: ClaimDecision,
): Promise<ClaimForReview> {
  const kind = decision.approved_amount ? CORRECTABLE_CLAIM_KIND : CLAIM_KIND;
  const claim = await decideRequest(context, actor, kind, id, decision);
  return addDuplicateReceipts(context.db, claim);
}
