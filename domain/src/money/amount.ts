import { z } from 'zod';
import { describeIssue, type Violation } from '../api/errors';
import { getDecimalCount } from './currency';

// Zeros after the third decimal carry no value, so they are accepted.
const AMOUNT_PATTERN = /^\d{1,15}(\.\d{1,3}0{0,9})?$/;

/** A decimal string of zero or more, such as "1250.50". */
export const amountSchema = z
  .string()
  .trim()
  .min(1, { abort: true })
  .refine(amount => AMOUNT_PATTERN.test(amount), {
    ...describeIssue({
      code: 'invalid_amount',
      message:
        'Expected an unsigned decimal string with up to 3 decimals, such as "1250.50".',
    }),
    // Later refinements may then do arithmetic on the amount.
    abort: true,
  });

export const positiveAmountSchema = amountSchema.refine(
  amount => /[1-9]/.test(amount),
  describeIssue({
    code: 'amount_not_positive',
    message: 'The amount must be greater than 0.',
  }),
);

/** A sum in a response, which can have more digits than any one amount. */
export const totalSchema = z.string().regex(/^\d+(\.\d+)?$/);

/** Refuses an amount that is not a whole number of the currency's minor unit. */
export function checkDecimals(
  amount: string,
  currency: string,
): Violation | undefined {
  const decimalCount = getDecimalCount(currency);
  const [, fraction = ''] = amount.split('.');
  if (!/[1-9]/.test(fraction.slice(decimalCount))) {
    return undefined;
  }
  return {
    code: 'too_many_decimals',
    message: `An amount in ${currency} has at most ${decimalCount} decimals.`,
    field: 'amount',
  };
}
