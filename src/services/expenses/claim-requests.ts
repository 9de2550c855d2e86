import { expenseEndpoints } from '@muster/domain/expenses/endpoints';
import type { ClaimFormValues } from '@muster/domain/expenses/form-schema';
import { matchesInput } from '@muster/domain/expenses/matches-input';
import type { ClaimInput } from '@muster/domain/expenses/schemas';
import { getErrorCode } from '../../utils/error-code';
import type { Services } from '../types';
import { sendWrite } from '../writes/send-write';
import type { ReceiptQueue } from './receipt-queue';

interface ClaimTarget {
  id: string;
  /** False for a draft that the server already holds. */
  isNew: boolean;
  receiptQueue: ReceiptQueue;
}

interface SaveResult {
  /** An earlier attempt had already submitted the claim with other values. */
  isEarlierAttempt: boolean;
}

async function updateDraft(
  services: Services,
  id: string,
  input: ClaimInput,
): Promise<SaveResult> {
  try {
    await sendWrite(services, expenseEndpoints.updateDraft, {
      params: { id },
      body: input,
    });
    return { isEarlierAttempt: false };
  } catch (error) {
    if (getErrorCode(error) === 'claim_not_draft') {
      return { isEarlierAttempt: true };
    }
    throw error;
  }
}

/**
 * After a lost response, the server answers `id` with the claim of the earlier
 * attempt. If `input` has changed since, it is sent again as an edit.
 */
async function createClaim(
  services: Services,
  id: string,
  input: ClaimInput,
): Promise<SaveResult> {
  const claim = await sendWrite(services, expenseEndpoints.createClaim, {
    body: { ...input, id },
  });
  return matchesInput(claim, input)
    ? { isEarlierAttempt: false }
    : updateDraft(services, id, input);
}

/** Finishes the uploads, then saves the claim as a draft or submits it. */
export async function sendClaim(
  services: Services,
  { id, isNew, receiptQueue }: ClaimTarget,
  { receiptKeys, ...fields }: ClaimFormValues,
): Promise<SaveResult> {
  async function uploadAndSave() {
    const receipt_paths = await receiptQueue.finishUploads(receiptKeys);
    const input = { ...fields, receipt_paths };
    return isNew
      ? createClaim(services, id, input)
      : updateDraft(services, id, input);
  }

  try {
    return await uploadAndSave();
  } catch (error) {
    if (getErrorCode(error) !== 'unknown_receipt') {
      throw error;
    }
    // The server deletes an upload that stays unattached for too long.
    receiptQueue.invalidateUploads();
    return uploadAndSave();
  }
}
