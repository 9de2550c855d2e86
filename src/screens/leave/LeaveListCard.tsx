import { listPendingCancellations } from '@muster/domain/leave/cancellation';
import type { LeaveRequest } from '@muster/domain/leave/schemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/cards/ListCard';
import { useLeaveFormat } from '../../hooks/leave/useLeaveFormat';
import { LEAVE_TONES, getDisplayStatus } from './leave-tones';

interface LeaveListCardProps {
  request: LeaveRequest;
}

export function LeaveListCard({ request }: LeaveListCardProps) {
  const { t } = useTranslation('leave');
  const { formatTitle, formatPeriod } = useLeaveFormat();
  const navigation = useNavigation();
  const status = getDisplayStatus(request);

  function getCaption() {
    if (listPendingCancellations(request).length > 0) {
      return t('cancellation.pending');
    }
    const isShortened =
      status === 'approved' && request.cancelled_dates.length > 0;
    return isShortened ? t('cancellation.partial') : undefined;
  }

  return (
    <ListCard
      title={formatTitle(request)}
      subtitle={[formatPeriod(request), getCaption()]
        .filter(Boolean)
        .join(' · ')}
      badge={{ label: t(`status.${status}`), tone: LEAVE_TONES[status] }}
      onPress={() => navigation.navigate('LeaveDetail', { id: request.id })}
    />
  );
}
