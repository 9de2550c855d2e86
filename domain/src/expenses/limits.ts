import type { Violation } from '../api/errors';
import { checkDecimals } from '../money/amount';
import { compareAmounts } from '../money/arithmetic';
import type { ClaimInput } from './schemas';

/** In the claim's own currency. */
const MAX_CLAIM_AMOUNT = '100000';

export function checkClaimAmount({
  amount,
  currency,
}: Pick<ClaimInput, 'amount' | 'currency'>): Violation | undefined {
  if (compareAmounts(amount, MAX_CLAIM_AMOUNT) > 0) {
    return {
      code: 'claim_over_cap',
      message: `amount must not exceed ${MAX_CLAIM_AMOUNT} ${currency}.`,
      field: 'amount',
    };
  }
  return checkDecimals(amount, currency);
}

export function checkClaimDate(
  { status, date }: Pick<ClaimInput, 'status' | 'date'>,
  today: string,
): Violation | undefined {
  if (status === 'draft' || date <= today) {
    return undefined;
  }
  return {
    code: 'claim_in_future',
    message: `date of a submitted claim must not be after ${today}.`,
    field: 'date',
  };
}

export function checkReceiptCount(
  status: ClaimInput['status'],
  receiptCount: number,
): Violation | undefined {
  if (status === 'draft' || receiptCount > 0) {
    return undefined;
  }
  return {
    code: 'receipt_required',
    message: 'receipt_paths of a submitted claim must not be empty.',
    field: 'receipt_paths',
  };
}
