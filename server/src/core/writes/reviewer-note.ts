interface Decision {
  status: string;
  reviewer_note?: string | null;
}

/**
 * An omitted note keeps the earlier one, except in a rejection, where the note
 * of an approval would read as its reason.
 */
export function resolveReviewerNote(
  earlierNote: string | null,
  { status, reviewer_note }: Decision,
): string | null {
  const keepsEarlierNote = reviewer_note === undefined && status !== 'rejected';
  return keepsEarlierNote ? earlierNote : reviewer_note || null;
}
