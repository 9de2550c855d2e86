import { leaveEndpoints } from '@muster/domain/leave/endpoints';
import type { NewLeaveRequest } from '@muster/domain/leave/schemas';
import {
  areTermsEqual,
  toLeaveTerms,
  type LeaveTerms,
} from '@muster/domain/leave/terms';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasStatus } from '../../services/http/api-error';
import type { ScreenRoute } from '../../types/navigation';
import { useCreate } from '../api/useCreate';
import type { LeaveDraft } from './useLeaveDraft';
import { useLeavePreview, type LeavePreview } from './useLeavePreview';

interface Attempt {
  terms: LeaveTerms;
  preview: LeavePreview;
}

/** Previews and sends a draft. */
export function useLeaveApplication(draft: LeaveDraft) {
  const { t } = useTranslation('leave');
  const { createRecord } = useCreate(
    leaveEndpoints.createRequest,
    (request, body) =>
      areTermsEqual(request, toLeaveTerms(body)) &&
      request.reason === body.reason,
  );
  const [attempt, setAttempt] = useState<Attempt>();
  const livePreview = useLeavePreview(draft);

  // The change stream can deliver a stored request before its reply arrives, or
  // after the reply is lost. The live preview would then report that the draft
  // overlaps itself, so sent terms keep the preview that they were sent with.
  const mayBeStored =
    attempt !== undefined && areTermsEqual(attempt.terms, draft.terms);
  const preview = mayBeStored ? attempt.preview : livePreview;

  async function sendApplication(
    body: NewLeaveRequest,
  ): Promise<ScreenRoute | void> {
    setAttempt({ terms: toLeaveTerms(body), preview });
    try {
      const { record, isEarlierAttempt } = await createRecord(
        { body },
        t('form.sent'),
      );
      if (isEarlierAttempt) {
        return { name: 'LeaveDetail', params: { id: record.id } };
      }
    } catch (error) {
      if (hasStatus(error, 422)) {
        setAttempt(undefined);
      }
      throw error;
    }
  }

  return { preview, sendApplication };
}
