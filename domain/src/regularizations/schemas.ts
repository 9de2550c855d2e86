import { z } from 'zod';
import { describeIssue } from '../api/errors';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  reviewerNoteSchema,
} from '../api/fields';
import { reviewerNotesSchema } from '../api/reviewer-notes';
import { punchTypeSchema } from '../punches/schemas';
import { countDaysBetween } from '../time/calendar';

/** The most regularizations that one request holds. */
export const MAX_REQUEST_SIZE = 12;

const MAX_REQUEST_DAYS = 31;

export const regularizationStatusSchema = z.enum([
  'pending',
  'approved',
  'rejected',
  'withdrawn',
]);

export const regularizationReasonSchema = createTextSchema(1000);

/** The fields of a regularization that pairing reads. */
export const proposedPunchSchema = z.object({
  id: idSchema,
  /** The day being corrected; a night shift's "out" falls on the next date. */
  date: dateSchema,
  punch_type: punchTypeSchema,
  /** Null removes the punch `replaces_punch_id`. */
  proposed_time: instantSchema.nullable(),
  replaces_punch_id: idSchema.nullable().default(null),
});

export type ProposedPunch = z.infer<typeof proposedPunchSchema>;

export const newRegularizationSchema = proposedPunchSchema
  .extend({
    id: idSchema.optional(),
    /** Defaults to the type of the punch `replaces_punch_id`. */
    punch_type: punchTypeSchema.optional(),
    replaces_punch_id: idSchema.nullish(),
    reason: regularizationReasonSchema,
  })
  .refine(
    ({ replaces_punch_id, proposed_time }) =>
      replaces_punch_id || proposed_time,
    describeIssue({
      code: 'regularization_time_required',
      message: 'proposed_time can be null only with replaces_punch_id.',
      field: 'proposed_time',
    }),
  )
  .refine(
    ({ replaces_punch_id, punch_type }) => replaces_punch_id || punch_type,
    describeIssue({
      code: 'required',
      message: 'punch_type is required without replaces_punch_id.',
      field: 'punch_type',
    }),
  );

export type NewRegularization = z.infer<typeof newRegularizationSchema>;

export const newRegularizationsSchema = z
  .array(newRegularizationSchema)
  .min(1)
  .max(MAX_REQUEST_SIZE, { abort: true })
  .refine(
    items =>
      items.every(first =>
        items.every(
          ({ date }) => countDaysBetween(first.date, date) < MAX_REQUEST_DAYS,
        ),
      ),
    describeIssue({
      code: 'invalid_range',
      message: `The dates of one request must span at most ${MAX_REQUEST_DAYS} days.`,
    }),
  );

const storedDecisionSchema = z.object({
  status: regularizationStatusSchema.exclude(['pending']),
  /** The admin's name; null for a withdrawal. */
  decided_by: z.string().nullable(),
  decided_at: instantSchema,
  reviewer_note: z.string().nullable(),
});

export const regularizationSchema = proposedPunchSchema
  .extend({
    /** Shared by those that were sent together, which are decided together. */
    request_id: idSchema,
    employee_id: idSchema,
    /** The type and time of the punch `replaces_punch_id`. */
    replaced_punch: z
      .object({ type: punchTypeSchema, taken_at: instantSchema })
      .nullable(),
    /** The punch that an approval added. */
    punch_id: idSchema.nullable(),
    reason: z.string(),
    status: regularizationStatusSchema,
    ...reviewerNotesSchema.shape,
    /** The admin who made the correction; null for the employee's request. */
    created_by: z.string().nullable(),
    created_at: instantSchema,
    decided_at: instantSchema.nullable(),
    /** Oldest first. */
    decisions: z.array(storedDecisionSchema),
  })
  .meta({ id: 'Regularization' });

export type Regularization = z.infer<typeof regularizationSchema>;

export const regularizationDecisionSchema = z.object({
  status: regularizationStatusSchema.extract(['approved', 'rejected']),
  reviewer_note: reviewerNoteSchema.nullish(),
});

export type RegularizationDecision = z.infer<
  typeof regularizationDecisionSchema
>;
