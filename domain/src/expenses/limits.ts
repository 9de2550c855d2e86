import type { Violation } from '../api/errors';
import { isEmployedOn, type Employment } from '../employees/employment';
import { checkDecimals } from '../money/amount';
import { compareAmounts } from '../money/arithmetic';
import { addDays } from '../time/calendar';
import type { ClaimInput } from './schemas';

/** In the claim's own currency. */
const MAX_CLAIM_AMOUNT = '100000';
/** Covers a joiner's relocation, or a medical check before the first day. */
const MAX_DAYS_BEFORE_JOINING = 90;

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

function isShortlyBeforeJoining(employment: Employment, date: string): boolean {
  return [employment, ...employment.earlier_periods].some(
    ({ joined_on }) =>
      addDays(joined_on, -MAX_DAYS_BEFORE_JOINING) <= date && date < joined_on,
  );
}

export function checkClaimDate(
  { status, date }: Pick<ClaimInput, 'status' | 'date'>,
  today: string,
  employment: Employment,
): Violation | undefined {
  if (status === 'draft') {
    return undefined;
  }
  if (date > today) {
    return {
      code: 'claim_in_future',
      message: `date of a submitted claim must not be after ${today}.`,
      field: 'date',
    };
  }
  if (
    isEmployedOn(employment, date) ||
    isShortlyBeforeJoining(employment, date)
  ) {
    return undefined;
  }
  return {
    code: 'claim_before_joining',
    message: `date of a submitted claim must be in an employment period, or at most ${MAX_DAYS_BEFORE_JOINING} days before one.`,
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
