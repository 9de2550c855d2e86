import { leaveEndpoints } from '@muster/domain/leave/endpoints';
import type { NewLeaveRequest } from '@muster/domain/leave/schemas';
import { areTermsEqual, toLeaveTerms } from '@muster/domain/leave/terms';
import { useTranslation } from 'react-i18next';
import type { ScreenRoute } from '../../types/navigation';
import { useCreate } from '../api/useCreate';
import type { LeaveDraft } from './useLeaveDraft';
import { useLeavePreview } from './useLeavePreview';

/** Previews and sends a draft. */
export function useLeaveApplication(draft: LeaveDraft) {
  const { t } = useTranslation('leave');
  const { clientId, createRecord } = useCreate(
    leaveEndpoints.createRequest,
    (request, body) =>
      areTermsEqual(request, toLeaveTerms(body)) &&
      request.reason === body.reason,
  );
  const preview = useLeavePreview(draft.terms, clientId);

  async function sendApplication(
    body: NewLeaveRequest,
  ): Promise<ScreenRoute | void> {
    const { record, isEarlierAttempt } = await createRecord(
      { body },
      t('form.sent'),
    );
    if (isEarlierAttempt) {
      return { name: 'LeaveDetail', params: { id: record.id } };
    }
  }

  return { preview, sendApplication };
}
