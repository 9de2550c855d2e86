import { z } from 'zod';

/** The fields that every kind of request has for its decisions' notes. */
export const reviewerNotesSchema = z.object({
  reviewer_note: z.string().nullable(),
  /** The notes that later decisions replaced, oldest first. */
  earlier_notes: z.array(z.string()),
});

export type ReviewerNotes = z.infer<typeof reviewerNotesSchema>;
