import { z } from 'zod';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  reviewerNoteSchema,
} from '../api/fields';
import { reviewerNotesSchema } from '../api/reviewer-notes';
import { punchTypeSchema } from '../punches/schemas';

export const regularizationStatusSchema = z.enum([
  'pending',
  'approved',
  'rejected',
]);

/** The fields of a regularization that pairing reads. */
export const proposedPunchSchema = z.object({
  id: idSchema,
  /** The day being corrected; a night shift's "out" falls on the next date. */
  date: dateSchema,
  punch_type: punchTypeSchema,
  proposed_time: instantSchema,
});

export type ProposedPunch = z.infer<typeof proposedPunchSchema>;

export const newRegularizationSchema = proposedPunchSchema.extend({
  id: idSchema.optional(),
  reason: createTextSchema(1000),
});

export type NewRegularization = z.infer<typeof newRegularizationSchema>;

export const regularizationSchema = proposedPunchSchema
  .extend({
    employee_id: idSchema,
    reason: z.string(),
    status: regularizationStatusSchema,
    ...reviewerNotesSchema.shape,
    created_at: instantSchema,
    decided_at: instantSchema.nullable(),
  })
  .meta({ id: 'Regularization' });

export type Regularization = z.infer<typeof regularizationSchema>;

export const regularizationDecisionSchema = z.object({
  status: regularizationStatusSchema.exclude(['pending']),
  reviewer_note: reviewerNoteSchema.nullish(),
});

export type RegularizationDecision = z.infer<
  typeof regularizationDecisionSchema
>;
