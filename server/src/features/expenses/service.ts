import { matchesInput } from '@muster/domain/expenses/matches-input';
import type {
  ClaimInput,
  ClaimPatch,
  ExpenseClaim,
  NewClaim,
} from '@muster/domain/expenses/schemas';
import type { Actor, EmployeeActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import type { Database } from '../../core/db/query';
import { createConflictError, requireRecord } from '../../core/errors';
import { applyPatch } from '../../core/writes/apply-patch';
import { createRecordOnce } from '../../core/writes/create-once';
import { runWrite, type Write } from '../../core/writes/run-write';
import { assertCurrentDraft } from '../../core/writes/stale-draft';
import {
  deleteClaim,
  findClaim,
  insertDraft,
  lockClaim,
  markClaimSubmitted,
  replaceReceipts,
  updateClaimFields,
} from './queries';
import { validateClaim } from './validate-claim';

const RECORD_NAME = 'expense claim';

export async function getClaim(
  db: Database,
  actor: Actor,
  id: string,
): Promise<ExpenseClaim> {
  return requireRecord(await findClaim(db, actor, id), RECORD_NAME);
}

async function getLockedClaim({ db, actor }: Write, id: string) {
  return requireRecord(await lockClaim(db, actor, id), RECORD_NAME);
}

function assertDraft({ status }: ExpenseClaim): void {
  if (status !== 'draft') {
    throw createConflictError({
      code: 'claim_not_draft',
      message: `The claim is ${status}; only a draft can be edited or discarded.`,
    });
  }
}

/** Attaches the receipts to a stored draft, and submits it if `input` says so. */
async function completeSave(
  write: Write,
  actor: EmployeeActor,
  id: string,
  input: ClaimInput,
): Promise<ExpenseClaim> {
  await replaceReceipts(write.db, id, input.receipt_paths);
  // Admins read the change feed, so a claim enters it only once submitted.
  if (input.status === 'submitted') {
    await markClaimSubmitted(write.db, id, write.now);
    write.publishChange('expense_claim', { id, employee_id: actor.employeeId });
  }
  return getClaim(write.db, actor, id);
}

export function createClaim(
  context: Context,
  actor: EmployeeActor,
  newClaim: NewClaim,
): Promise<ExpenseClaim> {
  return createRecordOnce(context, actor, {
    id: newClaim.id,
    findRecord: (db, id) => findClaim(db, actor, id),
    async createRecord(write, id) {
      const input = await validateClaim(write, actor, newClaim);
      await insertDraft(write.db, actor, id, input, write.now);
      return completeSave(write, actor, id, input);
    },
  });
}

export function updateDraft(
  context: Context,
  actor: EmployeeActor,
  id: string,
  { previous, ...patch }: ClaimPatch,
): Promise<ExpenseClaim> {
  return runWrite(context, actor, async write => {
    const claim = await getLockedClaim(write, id);
    const patched = applyPatch<ClaimInput>(
      { ...claim, status: 'draft' },
      patch,
    );
    const isRepeatedSubmit =
      patch.status === 'submitted' &&
      matchesInput(claim, { ...patched, ...previous, ...patch });
    if (isRepeatedSubmit) {
      return claim;
    }
    assertDraft(claim);
    assertCurrentDraft(claim, previous, patch);
    const input = await validateClaim(write, actor, patched);
    await updateClaimFields(write.db, id, input);
    return completeSave(write, actor, id, input);
  });
}

export function discardDraft(
  context: Context,
  actor: EmployeeActor,
  id: string,
): Promise<void> {
  return runWrite(context, actor, async write => {
    assertDraft(await getLockedClaim(write, id));
    await deleteClaim(write.db, id);
  });
}
