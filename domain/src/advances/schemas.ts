import { z } from 'zod';
import {
  createTextSchema,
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

export const advanceSchema = newAdvanceSchema
  .extend({
    id: idSchema,
    employee_id: idSchema,
    currency: currencySchema,
    /** One amount for each repayment month. */
    instalments: z.array(amountSchema),
    status: advanceStatusSchema,
    ...reviewerNotesSchema.shape,
    created_at: instantSchema,
    approved_at: instantSchema.nullable(),
    rejected_at: instantSchema.nullable(),
    disbursed_at: instantSchema.nullable(),
    repaid_at: instantSchema.nullable(),
  })
  .meta({ id: 'Advance' });

export type Advance = z.infer<typeof advanceSchema>;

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
  })
  .meta({ id: 'AdvanceEligibility' });

export type AdvanceEligibility = z.infer<typeof advanceEligibilitySchema>;
