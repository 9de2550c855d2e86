import { z } from 'zod';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  monthSchema,
  reviewerNoteSchema,
} from '../api/fields';
import { reviewerNotesSchema } from '../api/reviewer-notes';
import {
  amountSchema,
  positiveAmountSchema,
  totalSchema,
} from '../money/amount';
import { currencySchema } from '../money/currency';

export const MAX_REPAYMENT_MONTHS = 12;

export const advanceStatusSchema = z.enum([
  'pending',
  'approved',
  'rejected',
  'disbursed',
  'repaid',
]);

export type AdvanceStatus = z.infer<typeof advanceStatusSchema>;

export const newAdvanceSchema = z.object({
  id: idSchema.optional(),
  /** In the currency of the employee's latest payslip. */
  amount: positiveAmountSchema,
  reason: createTextSchema(1000),
  months: z.number().int().min(1).max(MAX_REPAYMENT_MONTHS),
});

export type NewAdvance = z.infer<typeof newAdvanceSchema>;

const instalmentSchema = z.object({
  month: monthSchema,
  amount: amountSchema,
  recovered: z.boolean(),
});

export type Instalment = z.infer<typeof instalmentSchema>;

export const advanceSchema = newAdvanceSchema
  .extend({
    id: idSchema,
    employee_id: idSchema,
    currency: currencySchema,
    /** One amount for each repayment month. */
    instalments: z.array(amountSchema),
    /** The instalments with their months. Empty until the advance is paid out. */
    schedule: z.array(instalmentSchema),
    /** What has been paid out and not yet recovered. */
    outstanding: amountSchema,
    status: advanceStatusSchema,
    ...reviewerNotesSchema.shape,
    created_at: instantSchema,
    approved_at: instantSchema.nullable(),
    rejected_at: instantSchema.nullable(),
    disbursed_at: instantSchema.nullable(),
    /** The company's date at `disbursed_at`. */
    disbursed_on: dateSchema.nullable(),
    repaid_at: instantSchema.nullable(),
  })
  .meta({ id: 'Advance' });

export type Advance = z.infer<typeof advanceSchema>;

export const advanceForReviewSchema = advanceSchema
  .extend({ other_open_advances: z.array(advanceSchema) })
  .meta({ id: 'AdvanceForReview' });

export type AdvanceForReview = z.infer<typeof advanceForReviewSchema>;

export const advanceDecisionSchema = z.object({
  status: advanceStatusSchema,
  reviewer_note: reviewerNoteSchema.nullish(),
});

export type AdvanceDecision = z.infer<typeof advanceDecisionSchema>;

const advanceCapSchema = z.object({
  /** The net pay of `month`, the latest month that has a payslip. */
  amount: totalSchema,
  currency: currencySchema,
  month: monthSchema,
});

export type AdvanceCap = z.infer<typeof advanceCapSchema>;

export const advanceEligibilitySchema = z
  .object({
    /** Null while the employee has no payslip. */
    cap: advanceCapSchema.nullable(),
    pending_advance_id: idSchema.nullable(),
    /** Those that await their payout or have an instalment due. */
    open_advances: z.array(advanceSchema),
  })
  .meta({ id: 'AdvanceEligibility' });

export type AdvanceEligibility = z.infer<typeof advanceEligibilitySchema>;
