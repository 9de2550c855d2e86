import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useRegularizations } from '../../hooks/regularizations/useRegularizations';
import { RequestCard } from './RequestCard';

interface LatestRequestNoticeProps {
  date: string;
  /** The form's own request is pending too, once its response has been lost. */
  ownIds: string[];
}

/** Keeps the employee from sending again what is pending or was just rejected. */
export function LatestRequestNotice({
  date,
  ownIds,
}: LatestRequestNoticeProps) {
  const { t } = useTranslation('regularizations');
  const request = useRegularizations({ from: date, to: date }).data?.[0];
  if (!request || ownIds.includes(request[0].id)) {
    return null;
  }

  const [{ status, reviewer_note }] = request;
  if (status === 'pending') {
    return (
      <RequestCard title={t('form.pending')} request={request} canWithdraw />
    );
  }
  return (
    status === 'rejected' && (
      <Notice
        tone="waiting"
        title={t('form.rejected')}
        message={reviewer_note || t('form.noReviewerNote')}
      />
    )
  );
}
