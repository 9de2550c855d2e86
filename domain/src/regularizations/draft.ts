import { z } from 'zod';
import { describeIssue } from '../api/errors';
import { dateSchema } from '../api/fields';
import type { DaySummary } from '../attendance/schemas';
import type { Punch } from '../punches/schemas';
import { truncateToMinute } from '../time/calendar';
import {
  MAX_REQUEST_SIZE,
  proposedPunchSchema,
  regularizationReasonSchema,
} from './schemas';

/**
 * One change to a day. A null `proposed_time` removes the punch
 * `replaces_punch_id`; on an added punch, it is a time still to be chosen.
 */
const punchEditSchema = proposedPunchSchema
  .pick({ punch_type: true, proposed_time: true })
  .extend({
    /** Unique in its draft. It is the id of the punch that the edit replaces. */
    key: z.string(),
    replaces_punch_id: z.string().nullable(),
  });

export type PunchEdit = z.infer<typeof punchEditSchema>;

export function isEditComplete(edit: PunchEdit): boolean {
  return edit.proposed_time !== null || edit.replaces_punch_id !== null;
}

/** What an employee enters: one day, and the changes to its punches. */
export const regularizationDraftSchema = z.object({
  date: dateSchema,
  edits: z
    .array(punchEditSchema)
    .refine(
      edits => edits.length > 0,
      describeIssue({
        code: 'regularization_no_change',
        message: 'edits must not be empty.',
      }),
    )
    .refine(
      edits => edits.length <= MAX_REQUEST_SIZE,
      describeIssue({
        code: 'regularization_too_many',
        message: `edits must hold at most ${MAX_REQUEST_SIZE} items.`,
      }),
    )
    .refine(
      edits => edits.every(isEditComplete),
      describeIssue({
        code: 'regularization_time_required',
        message: 'Every added punch needs a proposed_time.',
      }),
    ),
  reason: regularizationReasonSchema,
});

/** A punch of the day as the draft would leave it. */
export interface DraftRow extends PunchEdit {
  /** The stored punch; null for an added one. */
  original: Punch | null;
  change: 'none' | 'added' | 'changed' | 'removed';
}

export function toUnchangedEdit({ id, type, taken_at }: Punch): PunchEdit {
  return {
    key: id,
    replaces_punch_id: id,
    punch_type: type,
    proposed_time: taken_at,
  };
}

function getChange(
  edit: PunchEdit,
  original: Punch | null,
): DraftRow['change'] {
  if (!original) {
    return 'added';
  }
  if (edit.proposed_time === null) {
    return 'removed';
  }
  const hasSameMinute =
    truncateToMinute(Date.parse(edit.proposed_time)) ===
    truncateToMinute(Date.parse(original.taken_at));
  return hasSameMinute && edit.punch_type === original.type
    ? 'none'
    : 'changed';
}

function toDraftRow(edit: PunchEdit, original: Punch | null): DraftRow {
  return { ...edit, original, change: getChange(edit, original) };
}

function getSortTimeMs({ proposed_time, original }: DraftRow): number {
  const instant = proposed_time ?? original?.taken_at;
  return instant ? Date.parse(instant) : Number.MAX_SAFE_INTEGER;
}

/** The punches of `day` with `edits` applied, in time order. */
export function listDraftRows(day: DaySummary, edits: PunchEdit[]): DraftRow[] {
  const storedRows = [...day.punches, ...day.extra_punches].map(punch => {
    const edit = edits.find(({ key }) => key === punch.id);
    return toDraftRow(edit ?? toUnchangedEdit(punch), punch);
  });
  const addedRows = edits
    .filter(edit => edit.replaces_punch_id === null)
    .map(edit => toDraftRow(edit, null));
  return [...storedRows, ...addedRows].sort(
    (a, b) => getSortTimeMs(a) - getSortTimeMs(b),
  );
}

/** Sets `fields` on the edit of `row`, and drops an edit that then changes nothing. */
export function updateEdits(
  edits: PunchEdit[],
  { key, replaces_punch_id, punch_type, proposed_time, original }: DraftRow,
  fields: Partial<Pick<PunchEdit, 'punch_type' | 'proposed_time'>>,
): PunchEdit[] {
  const edit = { key, replaces_punch_id, punch_type, proposed_time, ...fields };
  const otherEdits = edits.filter(other => other.key !== key);
  return getChange(edit, original) === 'none'
    ? otherEdits
    : [...otherEdits, edit];
}
