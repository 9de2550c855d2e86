import { z } from 'zod';
import type { Violation } from '../api/errors';
import { checkClaimAmount, checkClaimDate, checkReceiptCount } from './limits';
import { claimInputSchema } from './schemas';

function reportViolation(
  context: z.RefinementCtx,
  field: string,
  violation: Violation | undefined,
): void {
  if (violation) {
    const { code, message } = violation;
    context.addIssue({
      code: 'custom',
      message,
      params: { code },
      path: [field],
    });
  }
}

/**
 * The claim as the form holds it: a receipt has a key before it has a path. The
 * two halves are validated apart, so that one attempt reports the issues of both.
 */
export function createClaimFormSchema(today: string) {
  const expenseSchema = claimInputSchema
    .pick({ category: true, amount: true, currency: true, description: true })
    .superRefine((values, context) =>
      reportViolation(context, 'amount', checkClaimAmount(values)),
    );
  const submissionSchema = claimInputSchema
    .pick({ status: true, date: true })
    .extend({ receiptKeys: z.array(z.string()) })
    .superRefine((values, context) => {
      const { status, receiptKeys } = values;
      reportViolation(context, 'date', checkClaimDate(values, today));
      reportViolation(
        context,
        'receiptKeys',
        checkReceiptCount(status, receiptKeys.length),
      );
    });
  return expenseSchema.and(submissionSchema);
}

export type ClaimFormValues = z.infer<ReturnType<typeof createClaimFormSchema>>;
