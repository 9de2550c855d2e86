import { z } from 'zod';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  reviewerNoteSchema,
} from '../api/fields';
import { reviewerNotesSchema } from '../api/reviewer-notes';
import { companySchema } from '../company/schemas';
import { mediaPathSchema, mediaSchema } from '../media/schemas';
import { positiveAmountSchema } from '../money/amount';
import { currencySchema } from '../money/currency';

export const MAX_RECEIPT_COUNT = 5;

export const claimStatusSchema = z.enum([
  'draft',
  'submitted',
  'approved',
  'rejected',
  'reimbursed',
]);

export type ClaimStatus = z.infer<typeof claimStatusSchema>;

/** The fields that an employee sets. */
export const claimInputSchema = z.object({
  date: dateSchema,
  category: companySchema.shape.expense_categories.element,
  amount: positiveAmountSchema,
  currency: currencySchema,
  description: createTextSchema(1000, 0),
  receipt_paths: z
    .array(mediaPathSchema)
    .max(MAX_RECEIPT_COUNT)
    .overwrite(paths => [...new Set(paths)]),
  status: claimStatusSchema.extract(['draft', 'submitted']),
});

export type ClaimInput = z.infer<typeof claimInputSchema>;

export const claimPatchSchema = claimInputSchema.partial().extend({
  /** Answers 409 `stale_draft` unless the draft still holds these values. */
  previous: claimInputSchema.partial().optional(),
});

export type ClaimPatch = z.infer<typeof claimPatchSchema>;

export const newClaimSchema = claimInputSchema.extend({
  id: idSchema.optional(),
  description: claimInputSchema.shape.description.default(''),
  receipt_paths: claimInputSchema.shape.receipt_paths.default([]),
  status: claimInputSchema.shape.status.default('submitted'),
});

export type NewClaim = z.infer<typeof newClaimSchema>;

export const expenseClaimSchema = claimInputSchema
  .extend({
    id: idSchema,
    employee_id: idSchema,
    receipts: z.array(mediaSchema.extend({ id: idSchema })),
    status: claimStatusSchema,
    /** At most `amount`. Null unless the claim is approved or reimbursed. */
    approved_amount: positiveAmountSchema.nullable(),
    ...reviewerNotesSchema.shape,
    created_at: instantSchema,
    submitted_at: instantSchema.nullable(),
    approved_at: instantSchema.nullable(),
    rejected_at: instantSchema.nullable(),
    reimbursed_at: instantSchema.nullable(),
  })
  .meta({ id: 'ExpenseClaim' });

export type ExpenseClaim = z.infer<typeof expenseClaimSchema>;

const duplicateReceiptSchema = expenseClaimSchema
  .pick({
    employee_id: true,
    date: true,
    amount: true,
    currency: true,
    status: true,
  })
  .extend({ path: mediaPathSchema, claim_id: idSchema });

/** The `path` of a receipt, and the other claim that has the same file. */
export type DuplicateReceipt = z.infer<typeof duplicateReceiptSchema>;

/** For admins only, because the other claim may be a colleague's. */
export const claimForReviewSchema = expenseClaimSchema
  .extend({ duplicate_receipts: z.array(duplicateReceiptSchema) })
  .meta({ id: 'ExpenseClaimForReview' });

export type ClaimForReview = z.infer<typeof claimForReviewSchema>;

export const claimDecisionSchema = z.object({
  status: claimStatusSchema,
  /** For an approval. Defaults to the whole amount. */
  approved_amount: positiveAmountSchema.nullish(),
  reviewer_note: reviewerNoteSchema.nullish(),
});

export type ClaimDecision = z.infer<typeof claimDecisionSchema>;
