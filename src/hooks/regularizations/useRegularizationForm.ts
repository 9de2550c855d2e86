import type {
  AttendanceInputs,
  DaySummary,
} from '@muster/domain/attendance/schemas';
import { previewApproval } from '@muster/domain/regularizations/approval-preview';
import {
  isEditComplete,
  regularizationDraftSchema,
  type PunchEdit,
} from '@muster/domain/regularizations/draft';
import { checkRegularizationFit } from '@muster/domain/regularizations/fit';
import {
  suggestEdits,
  suggestEditsWith,
} from '@muster/domain/regularizations/suggestions';
import { useEffect, useRef, useState } from 'react';
import { v4 as createUuid, v5 as deriveUuid } from 'uuid';
import type { RootStackParamList } from '../../types/navigation';
import { useNow } from '../app/useNow';
import { useAttendanceDay } from '../attendance/useAttendanceDays';
import { useCurrentWorkDate } from '../attendance/useCurrentWorkDate';
import { useZodForm } from '../forms/useZodForm';
import { createDraftEditor } from './draft-editor';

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

/** The Regularize form, prefilled from its day and checked on every change. */
export function useRegularizationForm(params: RegularizeParams = {}) {
  const nowMs = useNow();
  const [clientId] = useState(() => createUuid());
  const { workDate } = useCurrentWorkDate();
  const form = useZodForm(regularizationDraftSchema, {
    date: params.date ?? workDate,
    edits: [],
    reason: '',
  });
  const { date, edits } = form.watch();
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

  if (!day || !inputs) {
    return { form, dayQuery, proposals: [], violation: null };
  }

  const editor = createDraftEditor(day, inputs, edits, changedEdits => {
    editedDate.current = date;
    form.setValue('edits', changedEdits, {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });
  });
  // An id depends on the whole request: a retry stores nothing twice, and a request
  // that was edited after a lost response is not mistaken for a retry.
  const changedRows = editor.rows.filter(row => row.change !== 'none');
  const proposals = changedRows
    .map(({ punch_type, proposed_time, replaces_punch_id }) => ({
      date,
      punch_type,
      proposed_time,
      replaces_punch_id,
    }))
    .map((proposal, index, request) => ({
      ...proposal,
      id: deriveUuid(JSON.stringify([index, request]), clientId),
    }));
  const isComplete = proposals.length > 0 && changedRows.every(isEditComplete);
  const violation = isComplete
    ? checkRegularizationFit(proposals, inputs, nowMs)
    : null;
  const approvedDay =
    isComplete && !violation
      ? previewApproval(date, proposals, inputs, nowMs)
      : undefined;
  return { form, dayQuery, editor, proposals, violation, approvedDay };
}
