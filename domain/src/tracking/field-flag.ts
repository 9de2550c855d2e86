export interface FieldFlagHistory {
  is_field: boolean;
  /** Oldest first. */
  field_flag_changes: { changed_at: string; was_field: boolean }[];
}

/** The first value covers all earlier time. */
export function wasFieldAt(
  history: FieldFlagHistory,
  epochMs: number,
): boolean {
  const nextChange = history.field_flag_changes.find(
    change => epochMs < Date.parse(change.changed_at),
  );
  return nextChange?.was_field ?? history.is_field;
}
