import { checkCancellationRequest } from '@muster/domain/leave/cancellation';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useFormat } from '../../hooks/format/useFormat';
import { useLeaveRequest } from '../../hooks/leave/useLeaveRequests';

interface WorkedLeaveNoticeProps {
  requestId: string;
  /** A date of the request that was worked in full. */
  date: string;
}

/** Offers the date's cancellation, until that has been asked for. */
export function WorkedLeaveNotice({ requestId, date }: WorkedLeaveNoticeProps) {
  const { t } = useTranslation('leave');
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const { data: request } = useLeaveRequest(requestId);
  const period = { start_date: date, end_date: date };
  if (!request || checkCancellationRequest(request, period)) {
    return null;
  }

  return (
    <Notice
      message={t('worked.message', { date: formatDate(date) })}
      action={{
        label: t('worked.action'),
        onPress: () =>
          navigation.navigate('LeaveCancellation', { id: requestId, date }),
      }}
    />
  );
}
