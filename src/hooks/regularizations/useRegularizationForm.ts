import type {
  AttendanceInputs,
  DaySummary,
} from '@muster/domain/attendance/schemas';
import { previewApproval } from '@muster/domain/regularizations/approval-preview';
import {
  regularizationDraftSchema,
  type DraftRow,
  type PunchEdit,
} from '@muster/domain/regularizations/draft';
import { checkRegularizationFit } from '@muster/domain/regularizations/fit';
import type { ProposedPunch } from '@muster/domain/regularizations/schemas';
import {
  suggestEdits,
  suggestEditsWith,
} from '@muster/domain/regularizations/suggestions';
import { useEffect, useRef } from 'react';
import type { RootStackParamList } from '../../types/navigation';
import { useNow } from '../app/useNow';
import { useAttendanceDay } from '../attendance/useAttendanceDays';
import { useCurrentWorkDate } from '../attendance/useCurrentWorkDate';
import { useZodForm } from '../forms/useZodForm';
import { createDraftEditor } from './draft-editor';
import { useSendRegularizations } from './useSendRegularizations';

type RegularizeParams = NonNullable<RootStackParamList['Regularize']>;

/** Ignores pending requests, so that a retry after a lost response keeps its values. */
function getPunchesKey({ date, punches, extra_punches }: DaySummary): string {
  const ids = [...punches, ...extra_punches].map(punch => punch.id);
  return [date, ...ids.sort()].join();
}

function getInitialEdits(
  date: string,
  { punchType: type, time }: RegularizeParams,
  inputs: AttendanceInputs,
  nowMs: number,
): PunchEdit[] {
  return type && time
    ? suggestEditsWith({ date, type, time }, inputs, nowMs)
    : suggestEdits(date, inputs, nowMs);
}

/** The request that `rows` make, why it is refused, or else the day that it gives. */
function assessDraft(
  {
    date,
    rows,
    itemIds,
  }: { date: string; rows: DraftRow[]; itemIds: string[] },
  storedInputs: AttendanceInputs,
  nowMs: number,
) {
  const changedRows = rows.filter(row => row.change !== 'none');
  const proposals = itemIds.flatMap((id, index): ProposedPunch[] => {
    const row = changedRows[index];
    if (!row) {
      return [];
    }
    const { punch_type, proposed_time, replaces_punch_id } = row;
    return [{ id, date, punch_type, proposed_time, replaces_punch_id }];
  });
  if (!regularizationDraftSchema.shape.edits.safeParse(changedRows).success) {
    return { proposals, violation: null };
  }
  // An earlier attempt whose response was lost is pending, and must not be in the way.
  const inputs = {
    ...storedInputs,
    pending_regularizations: storedInputs.pending_regularizations.filter(
      ({ id }) => !itemIds.includes(id),
    ),
  };
  const violation = checkRegularizationFit(proposals, inputs, nowMs);
  const approvedDay = violation
    ? undefined
    : previewApproval(date, proposals, inputs, nowMs);
  return { proposals, violation, approvedDay };
}

/** The Regularize form, prefilled from its day and checked on every change. */
export function useRegularizationForm(params: RegularizeParams = {}) {
  const nowMs = useNow();
  const { itemIds, sendRegularizations } = useSendRegularizations();
  const { workDate } = useCurrentWorkDate();
  const form = useZodForm(regularizationDraftSchema, {
    date: params.date ?? workDate,
    edits: [],
    reason: '',
  });
  const { date, edits } = form.watch();
  const { isSubmitted, isSubmitting } = form.formState;
  const dayQuery = useAttendanceDay(date);
  const { data: day, inputs } = dayQuery;

  // A date is prefilled when it has loaded, and again when its cached punches turn
  // out to be stale, but never over the user's input.
  const prefilledKey = useRef<string>(undefined);
  const editedDate = useRef<string>(undefined);
  useEffect(() => {
    if (!day || !inputs || editedDate.current === day.date) {
      return;
    }
    const key = getPunchesKey(day);
    if (prefilledKey.current !== key) {
      prefilledKey.current = key;
      editedDate.current = undefined;
      form.setValue('edits', getInitialEdits(day.date, params, inputs, nowMs));
    }
  });

  function changeEdits(changedEdits: PunchEdit[]): void {
    editedDate.current = date;
    form.setValue('edits', changedEdits, {
      shouldDirty: true,
      shouldValidate: isSubmitted,
    });
  }

  const editor =
    day && inputs && createDraftEditor(day, inputs, edits, changeEdits);
  const assessment =
    editor &&
    inputs &&
    assessDraft({ date, rows: editor.rows, itemIds }, inputs, nowMs);

  function submitDraft({ reason }: { reason: string }): Promise<void> {
    const proposals = assessment?.proposals ?? [];
    return sendRegularizations(
      proposals.map(proposal => ({ ...proposal, reason })),
    );
  }

  return {
    form,
    dayQuery,
    editor,
    itemIds,
    isSubmitting,
    violation: assessment?.violation ?? null,
    approvedDay: assessment?.approvedDay,
    submitDraft,
  };
}
