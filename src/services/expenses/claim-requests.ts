import {
  hasValues,
  pickChangedValues,
} from '@muster/domain/api/changed-values';
import { expenseEndpoints } from '@muster/domain/expenses/endpoints';
import type { ClaimFormValues } from '@muster/domain/expenses/form-schema';
import { matchesInput } from '@muster/domain/expenses/matches-input';
import {
  claimInputSchema,
  type ClaimInput,
  type ExpenseClaim,
} from '@muster/domain/expenses/schemas';
import { getErrorCode } from '../../utils/error-code';
import type { DraftOf } from '../drafts/draft-format';
import { getUploadPath, sendWithUploads } from '../media/attachments';
import type { Services } from '../types';
import { sendCreate } from '../writes/send-create';
import { sendWrite } from '../writes/send-write';

const { createClaim, updateDraft } = expenseEndpoints;

/** Returns false when `claim` has been submitted with other values. */
async function sendChanges(
  services: Services,
  claim: ExpenseClaim,
  input: ClaimInput,
): Promise<boolean> {
  const previous = claimInputSchema.parse({ ...claim, status: 'draft' });
  try {
    await sendWrite(services, updateDraft, {
      params: { id: claim.id },
      body: { ...pickChangedValues(previous, input), previous },
    });
    return true;
  } catch (error) {
    if (getErrorCode(error) === 'claim_not_draft') {
      return false;
    }
    throw error;
  }
}

/** Saves or submits claim `id`. `savedClaim` is the server's draft that the form shows. */
export function sendClaim(
  services: Services,
  id: string,
  savedClaim: ExpenseClaim | undefined,
  { receipts, ...fields }: ClaimFormValues,
): Promise<{ isEarlierAttempt: boolean }> {
  return sendWithUploads(services, 'receipt', receipts, async receipt_paths => {
    const input = { ...fields, receipt_paths };
    if (savedClaim) {
      return {
        isEarlierAttempt: !(await sendChanges(services, savedClaim, input)),
      };
    }
    return sendCreate(
      services,
      createClaim,
      { body: { ...input, id } },
      claim => matchesInput(claim, input),
      claim => sendChanges(services, claim, input),
    );
  });
}

/** Whether the server's `claim` holds everything that `draft` does. */
export function holdsDraft(
  services: Services,
  claim: ExpenseClaim,
  { edits }: DraftOf<'claim'>,
): boolean {
  const { data: input } = claimInputSchema.partial().safeParse({
    ...edits,
    receipt_paths: edits.receipts?.map(file => getUploadPath(services, file)),
  });
  return input !== undefined && hasValues(claim, input);
}
