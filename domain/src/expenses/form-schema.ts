import { z } from 'zod';
import type { Violation } from '../api/errors';
import type { Employment } from '../employees/employment';
import { attachmentSchema } from '../media/attachment';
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
 * The claim as the form holds it: a receipt can still be a file on the phone. The
 * two halves are validated apart, so that one attempt reports the issues of both.
 */
export function createClaimFormSchema(today: string, employment: Employment) {
  const expenseSchema = claimInputSchema
    .pick({ category: true, amount: true, currency: true, description: true })
    .superRefine((values, context) =>
      reportViolation(context, 'amount', checkClaimAmount(values)),
    );
  const submissionSchema = claimInputSchema
    .pick({ status: true, date: true })
    .extend({ receipts: z.array(attachmentSchema) })
    .superRefine((values, context) => {
      const { status, receipts } = values;
      reportViolation(
        context,
        'date',
        checkClaimDate(values, today, employment),
      );
      reportViolation(
        context,
        'receipts',
        checkReceiptCount(status, receipts.length),
      );
    });
  return expenseSchema.and(submissionSchema);
}

export type ClaimFormValues = z.infer<ReturnType<typeof createClaimFormSchema>>;
