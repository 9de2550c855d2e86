import type { StatusListQuery } from '@muster/domain/api/pagination';
import type {
  ClaimDecision,
  ClaimForReview,
  ClaimInput,
  ExpenseClaim,
} from '@muster/domain/expenses/schemas';
import { CLAIM_TIMESTAMP_FIELDS } from '@muster/domain/expenses/status';
import type { ReviewerNotes } from '@muster/domain/api/reviewer-notes';
import sql, { raw, type Sql } from 'sql-template-tag';
import type { Actor, EmployeeActor } from '../../core/auth/actors';
import { filterByActor } from '../../core/db/actor-filter';
import { filterByDates, filterByValue } from '../../core/db/filters';
import { toJsonArray } from '../../core/db/json';
import { queryPage } from '../../core/db/pagination';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../core/db/query';
import { assignDecision } from '../../core/writes/decide-request';

const CLAIM_RECEIPTS = sql`
  receipts JOIN media USING (path)
  WHERE claim_id = expense_claims.id
  ORDER BY position`;

const CLAIM_COLUMNS = sql`
  id, employee_id, date, category, amount, approved_amount, currency, description,
  status, reviewer_note, earlier_notes,
  created_at, submitted_at, approved_at, rejected_at, reimbursed_at,
  ARRAY(SELECT path FROM ${CLAIM_RECEIPTS}) AS receipt_paths,
  ${toJsonArray(sql`SELECT receipts.id, path, mime FROM ${CLAIM_RECEIPTS}`)} AS receipts`;

function filterVisibleClaims(actor: Actor): Sql {
  return actor.kind === 'admin'
    ? sql`${filterByActor(actor)} AND status <> 'draft'`
    : filterByActor(actor);
}

export function listClaims(db: Database, actor: Actor, query: StatusListQuery) {
  return queryPage<ExpenseClaim>(db, query, {
    select: CLAIM_COLUMNS,
    from: sql`expense_claims`,
    where: [
      filterVisibleClaims(actor),
      filterByValue('employee_id', query.employee_id),
      filterByValue('status', query.status),
      filterByDates('date', query),
    ],
    orderBy: [actor.kind === 'admin' ? 'submitted_at' : 'created_at', 'id'],
    direction: 'DESC',
  });
}

export function findClaim(db: Database, actor: Actor, id: string) {
  return queryOptionalRow<ExpenseClaim>(
    db,
    sql`SELECT ${CLAIM_COLUMNS} FROM expense_claims WHERE id = ${id} AND ${filterVisibleClaims(actor)}`,
  );
}

/**
 * Finds the company's other claims with the same file that are approved, or that
 * were submitted first and still wait. An upload without a digest matches only itself.
 */
export function listDuplicateReceipts(db: Database, claimIds: string[]) {
  return queryRows<Pick<ClaimForReview, 'id' | 'duplicate_receipts'>>(
    db,
    sql`
      SELECT
        claim.id,
        json_agg(
          json_build_object(
            'path', upload.path, 'claim_id', other.id, 'employee_id', other.employee_id,
            'date', other.date, 'amount', other.amount::text, 'currency', other.currency,
            'status', other.status
          )
          ORDER BY other.submitted_at, other.id
        ) AS duplicate_receipts
      FROM expense_claims AS claim
      JOIN receipts AS receipt ON receipt.claim_id = claim.id
      JOIN media AS upload ON upload.path = receipt.path
      CROSS JOIN LATERAL (
        SELECT path FROM media WHERE digest = upload.digest UNION SELECT upload.path
      ) AS copy
      JOIN receipts AS other_receipt ON other_receipt.path = copy.path
      JOIN expense_claims AS other ON other.id = other_receipt.claim_id
      WHERE claim.id = ANY (${claimIds})
        AND other.id <> claim.id
        AND other.company_id = claim.company_id
        AND (
          other.status IN ('approved', 'reimbursed')
          OR (other.status = 'submitted' AND other.submitted_at <= claim.submitted_at)
        )
      GROUP BY claim.id`,
  );
}

/** Two statements, since one that waits for the lock reads receipts from before the wait. */
export async function lockClaim(db: Database, actor: Actor, id: string) {
  await executeStatement(
    db,
    sql`SELECT FROM expense_claims WHERE id = ${id} AND ${filterByActor(actor)} FOR UPDATE`,
  );
  return findClaim(db, actor, id);
}

export function insertDraft(
  db: Database,
  actor: EmployeeActor,
  id: string,
  input: ClaimInput,
  now: Date,
) {
  return executeStatement(
    db,
    sql`
      INSERT INTO expense_claims (
        id, company_id, employee_id, date, category, amount, currency, description, created_at
      )
      VALUES (
        ${id}, ${actor.companyId}, ${actor.employeeId}, ${input.date}, ${input.category},
        ${input.amount}, ${input.currency}, ${input.description}, ${now}
      )`,
  );
}

export function updateClaimFields(db: Database, id: string, input: ClaimInput) {
  return executeStatement(
    db,
    sql`
      UPDATE expense_claims
      SET date = ${input.date},
        category = ${input.category},
        amount = ${input.amount},
        currency = ${input.currency},
        description = ${input.description}
      WHERE id = ${id}`,
  );
}

export async function replaceReceipts(
  db: Database,
  claimId: string,
  paths: string[],
) {
  await executeStatement(
    db,
    sql`DELETE FROM receipts WHERE claim_id = ${claimId} AND path <> ALL (${paths})`,
  );
  await executeStatement(
    db,
    sql`
      INSERT INTO receipts (claim_id, path, position)
      SELECT ${claimId}, path, position
      FROM unnest(${paths}::text[]) WITH ORDINALITY AS receipt (path, position)
      ON CONFLICT (claim_id, path) DO UPDATE SET position = excluded.position`,
  );
}

export function markClaimSubmitted(db: Database, id: string, now: Date) {
  return executeStatement(
    db,
    sql`UPDATE expense_claims SET status = 'submitted', submitted_at = ${now} WHERE id = ${id}`,
  );
}

/** A corrected approval keeps its time, so that the claim stays in one month's export. */
export function updateClaimStatus(
  db: Database,
  id: string,
  decision: ClaimDecision & ReviewerNotes,
  now: Date,
) {
  const timestampColumn = raw(CLAIM_TIMESTAMP_FIELDS[decision.status]);
  return executeStatement(
    db,
    sql`
      UPDATE expense_claims
      SET ${assignDecision(decision)},
        approved_amount = ${decision.approved_amount},
        ${timestampColumn} = coalesce(${timestampColumn}, ${now})
      WHERE id = ${id}`,
  );
}

export function deleteClaim(db: Database, id: string) {
  return executeStatement(db, sql`DELETE FROM expense_claims WHERE id = ${id}`);
}
