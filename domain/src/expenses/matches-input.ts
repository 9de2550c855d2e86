import { compareAmounts } from '../money/arithmetic';
import type { ClaimInput, ExpenseClaim } from './schemas';

/** True when `claim` is what `input` stores, whatever a reviewer has decided since. */
export function matchesInput(claim: ExpenseClaim, input: ClaimInput): boolean {
  return (
    (claim.status === 'draft') === (input.status === 'draft') &&
    claim.date === input.date &&
    claim.category.toLowerCase() === input.category.toLowerCase() &&
    compareAmounts(claim.amount, input.amount) === 0 &&
    claim.currency === input.currency &&
    claim.description === input.description &&
    claim.receipt_paths.join() === input.receipt_paths.join()
  );
}
