import { leaveEndpoints } from '@muster/domain/leave/endpoints';
import type { NewLeaveRequest } from '@muster/domain/leave/schemas';
import {
  areTermsEqual,
  toLeaveTerms,
  type LeaveTerms,
} from '@muster/domain/leave/terms';
import { useState } from 'react';
import { hasStatus } from '../../services/http/api-error';
import { useApiMutation } from '../api/useApiMutation';
import { useClientId } from '../api/useClientId';
import type { LeaveDraft } from './useLeaveDraft';
import { useLeavePreview, type LeavePreview } from './useLeavePreview';
import { useCacheLeaveRequest } from './useLeaveRequests';

interface Attempt {
  terms: LeaveTerms;
  preview: LeavePreview;
}

function isRefusedByRule(error: unknown): boolean {
  return hasStatus(error, 422);
}

/** Previews and sends a draft. Every attempt carries the same id. */
export function useLeaveApplication(draft: LeaveDraft) {
  const { clientId } = useClientId();
  const cacheRequest = useCacheLeaveRequest();
  const mutation = useApiMutation(leaveEndpoints.createRequest, {
    changes: ['leave_request'],
    onSuccess: cacheRequest,
  });
  const [attempt, setAttempt] = useState<Attempt>();
  const livePreview = useLeavePreview(draft);

  // The change stream can deliver a stored request before its reply arrives, or
  // after the reply is lost. The live preview would then report that the draft
  // overlaps itself, so sent terms keep the preview that they were sent with.
  const mayBeStored =
    attempt !== undefined &&
    areTermsEqual(attempt.terms, draft.terms) &&
    !isRefusedByRule(mutation.error);
  const preview = mayBeStored ? attempt.preview : livePreview;

  /** `isEarlierAttempt` means that the server had already stored other values. */
  async function sendApplication(values: NewLeaveRequest) {
    const terms = toLeaveTerms(values);
    setAttempt({ terms, preview });
    const request = await mutation.mutateAsync({
      body: { ...values, id: clientId },
    });
    const isEarlierAttempt =
      !areTermsEqual(request, terms) || request.reason !== values.reason;
    return { request, isEarlierAttempt };
  }

  return { preview, sendApplication };
}
