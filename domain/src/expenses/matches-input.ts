import { hasValues } from '../api/changed-values';
import type { ClaimInput, ExpenseClaim } from './schemas';

/** True when `claim` is what `input` stores, whatever a reviewer has decided since. */
export function matchesInput(claim: ExpenseClaim, input: ClaimInput): boolean {
  const { date, amount, currency, description, receipt_paths } = input;
  return (
    (claim.status === 'draft') === (input.status === 'draft') &&
    claim.category.toLowerCase() === input.category.toLowerCase() &&
    hasValues(claim, { date, amount, currency, description, receipt_paths })
  );
}
