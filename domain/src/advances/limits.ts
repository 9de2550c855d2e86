import type { Violation } from '../api/errors';
import { checkDecimals } from '../money/amount';
import { compareAmounts } from '../money/arithmetic';
import { newAdvanceSchema, type AdvanceCap } from './schemas';

export const NO_PAYSLIP_VIOLATION: Violation = {
  code: 'advance_needs_payslip',
  message: 'An advance requires a published payslip, which sets its cap.',
};

export const ALREADY_PENDING_VIOLATION: Violation = {
  code: 'advance_already_pending',
  message: 'Only one advance can be pending at a time.',
};

export function checkAdvanceAmount(
  amount: string,
  cap: AdvanceCap,
): Violation | undefined {
  if (compareAmounts(amount, cap.amount) > 0) {
    return {
      code: 'advance_over_cap',
      message: `The amount must not exceed the net pay of ${cap.month}.`,
      field: 'amount',
    };
  }
  return checkDecimals(amount, cap.currency);
}

/** Adds `checkAdvanceAmount` to the schema, for a form that knows the cap. */
export function createCappedAdvanceSchema(cap: AdvanceCap) {
  return newAdvanceSchema.extend({
    amount: newAdvanceSchema.shape.amount.superRefine((amount, context) => {
      const violation = checkAdvanceAmount(amount, cap);
      if (violation) {
        const { code, message } = violation;
        context.addIssue({ code: 'custom', message, params: { code } });
      }
    }),
  });
}
