import type { Violation } from '../api/errors';
import { checkDecimals } from '../money/amount';
import { compareAmounts, normalizeAmount } from '../money/arithmetic';
import type { ClaimDecision, ExpenseClaim } from './schemas';

type ClaimAmounts = Pick<
  ExpenseClaim,
  'amount' | 'approved_amount' | 'currency'
>;

export function checkApprovedAmount(
  { amount, currency }: ClaimAmounts,
  { status, approved_amount }: ClaimDecision,
): Violation | undefined {
  if (!approved_amount) {
    return undefined;
  }
  const field = 'approved_amount';
  if (status !== 'approved') {
    return {
      code: 'amount_needs_approval',
      message: 'Only an approval can set the approved amount.',
      field,
    };
  }
  if (compareAmounts(approved_amount, amount) > 0) {
    return {
      code: 'approved_over_claimed',
      message: `The approved amount must not exceed the claimed ${amount}.`,
      field,
    };
  }
  const violation = checkDecimals(approved_amount, currency);
  return violation && { ...violation, field };
}

/** The claim's `approved_amount` after a decision that passes `checkApprovedAmount`. */
export function resolveApprovedAmount(
  claim: ClaimAmounts,
  decision: ClaimDecision,
): string | null {
  switch (decision.status) {
    case 'approved':
      return normalizeAmount(
        decision.approved_amount ?? claim.amount,
        claim.currency,
      );
    case 'reimbursed':
      return claim.approved_amount;
    default:
      return null;
  }
}

/** The approved amount, if it is less than what was claimed. */
export function findPartialAmount({
  amount,
  approved_amount,
}: ClaimAmounts): string | undefined {
  return approved_amount && compareAmounts(approved_amount, amount) < 0
    ? approved_amount
    : undefined;
}
