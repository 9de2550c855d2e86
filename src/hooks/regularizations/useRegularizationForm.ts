import type { DaySummary } from '@muster/domain/attendance/schemas';
import { previewApproval } from '@muster/domain/regularizations/approval-preview';
import {
  regularizationDraftSchema,
  resolveProposedPunches,
  suggestMissingPunches,
} from '@muster/domain/regularizations/draft';
import { checkRegularizationFit } from '@muster/domain/regularizations/fit';
import { useEffect, useRef } from 'react';
import { v5 as deriveUuid } from 'uuid';
import type { RootStackParamList } from '../../types/navigation';
import { useClientId } from '../api/useClientId';
import { useNow } from '../app/useNow';
import { useAttendanceDay } from '../attendance/useAttendanceDays';
import { useCurrentWorkDate } from '../attendance/useCurrentWorkDate';
import { useZodForm } from '../forms/useZodForm';

export type RegularizationForm = ReturnType<typeof useRegularizationForm>;

/** Ignores pending requests, so that a retry after a lost response keeps its values. */
function getPunchesKey({ date, punches, extra_punches }: DaySummary): string {
  const ids = [...punches, ...extra_punches].map(punch => punch.id);
  return [date, ...ids.sort()].join();
}

/** The Regularize form, prefilled from its day and checked on every change. */
export function useRegularizationForm(
  params: RootStackParamList['Regularize'] = {},
) {
  const nowMs = useNow();
  const { clientId } = useClientId();
  const { workDate } = useCurrentWorkDate();
  const { date = workDate, punchType, time = '' } = params;
  const form = useZodForm(regularizationDraftSchema, {
    date,
    missing: punchType ?? 'both',
    times: { in: '', out: '', ...(punchType && { [punchType]: time }) },
    reason: '',
  });
  const draft = form.watch();
  const { dirtyFields } = form.formState;
  const dayQuery = useAttendanceDay(draft.date);
  const { data: day, inputs } = dayQuery;

  // A date is prefilled when it has loaded, and again when its cached punches turn
  // out to be stale, but never over the user's input or the route's `time`.
  const prefilledKey = useRef<string>(undefined);
  const isEdited = Boolean(
    dirtyFields.missing || dirtyFields.times?.in || dirtyFields.times?.out,
  );
  useEffect(() => {
    if (!day || !inputs || isEdited) {
      return;
    }
    const key = getPunchesKey(day);
    const showsRouteTime = time && day.date === date && !prefilledKey.current;
    if (showsRouteTime || prefilledKey.current === key) {
      return;
    }
    prefilledKey.current = key;
    const { missing, times } = suggestMissingPunches(day, inputs, nowMs);
    const requestedType = day.date === date ? punchType : undefined;
    form.reset(
      { date: day.date, missing: requestedType ?? missing, times, reason: '' },
      { keepDirtyValues: true },
    );
  }, [form, day, inputs, isEdited, nowMs, date, punchType, time]);

  if (!inputs) {
    return { form, draft, dayQuery, proposals: [], violation: null };
  }

  // An id depends on its punch: a retry stores nothing twice, and a time that
  // was edited after a lost response is not mistaken for a retry.
  const proposals = resolveProposedPunches(draft, inputs).map(punch => ({
    ...punch,
    id: deriveUuid(JSON.stringify(punch), clientId),
  }));
  const violation = checkRegularizationFit(proposals, inputs, nowMs);
  const approvedDay =
    proposals.length > 0 && !violation
      ? previewApproval(draft.date, proposals, inputs, nowMs)
      : undefined;
  return { form, draft, dayQuery, proposals, violation, approvedDay };
}
