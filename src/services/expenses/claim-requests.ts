import { expenseEndpoints } from '@muster/domain/expenses/endpoints';
import { matchesInput } from '@muster/domain/expenses/matches-input';
import type { ClaimInput, ExpenseClaim } from '@muster/domain/expenses/schemas';
import { hasStatus } from '../http/api-error';
import type { HttpClient } from '../http/http-client';

export function saveExistingDraft(
  http: HttpClient,
  id: string,
  input: ClaimInput,
): Promise<ExpenseClaim> {
  return http.request(expenseEndpoints.updateDraft, {
    params: { id },
    body: input,
  });
}

/**
 * After a lost response, the server answers `id` with the claim of the earlier
 * attempt. If `input` has changed since, it is sent again as an edit.
 */
export async function saveNewClaim(
  http: HttpClient,
  id: string,
  input: ClaimInput,
): Promise<ExpenseClaim> {
  const claim = await http.request(expenseEndpoints.createClaim, {
    body: { ...input, id },
  });
  return matchesInput(claim, input)
    ? claim
    : saveExistingDraft(http, id, input);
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
