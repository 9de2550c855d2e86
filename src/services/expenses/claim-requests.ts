import { expenseEndpoints } from '@muster/domain/expenses/endpoints';
import type { ClaimFormValues } from '@muster/domain/expenses/form-schema';
import { matchesInput } from '@muster/domain/expenses/matches-input';
import type { ClaimInput } from '@muster/domain/expenses/schemas';
import { getErrorCode } from '../../utils/error-code';
import { hasStatus } from '../http/api-error';
import type { HttpClient } from '../http/http-client';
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
  http: HttpClient,
  id: string,
  input: ClaimInput,
): Promise<SaveResult> {
  try {
    await http.request(expenseEndpoints.updateDraft, {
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
  http: HttpClient,
  id: string,
  input: ClaimInput,
): Promise<SaveResult> {
  const claim = await http.request(expenseEndpoints.createClaim, {
    body: { ...input, id },
  });
  return matchesInput(claim, input)
    ? { isEarlierAttempt: false }
    : updateDraft(http, id, input);
}

/** Finishes the uploads, then saves the claim as a draft or submits it. */
export async function sendClaim(
  http: HttpClient,
  { id, isNew, receiptQueue }: ClaimTarget,
  { receiptKeys, ...fields }: ClaimFormValues,
): Promise<SaveResult> {
  async function uploadAndSave() {
    const receipt_paths = await receiptQueue.finishUploads(receiptKeys);
    const input = { ...fields, receipt_paths };
    return isNew ? createClaim(http, id, input) : updateDraft(http, id, input);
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

/** A 404 counts as success, since it is the answer to a retry. */
export async function deleteDraft(http: HttpClient, id: string): Promise<void> {
  try {
    await http.request(expenseEndpoints.discardDraft, { params: { id } });
  } catch (error) {
    if (!hasStatus(error, 404)) {
      throw error;
    }
  }
}
