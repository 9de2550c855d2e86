import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useFormat } from '../../hooks/format/useFormat';
import { useRegularizations } from '../../hooks/regularizations/useRegularizations';

interface RejectionNoticeProps {
  date: string;
}

/** Keeps the employee from sending again the request that was just rejected. */
export function RejectionNotice({ date }: RejectionNoticeProps) {
  const { t } = useTranslation('regularizations');
  const { formatTime } = useFormat();
  const latestRequest = useRegularizations({ from: date, to: date }).data?.[0];
  if (latestRequest?.status !== 'rejected') {
    return null;
  }

  const time = formatTime(latestRequest.proposed_time);
  return (
    <Notice
      tone="waiting"
      title={t('form.rejected', { time })}
      message={latestRequest.reviewer_note || t('form.noReviewerNote')}
    />
  );
}
