import { LEAVE_TRANSITIONS } from '@muster/domain/leave/status';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { Notice } from '../../components/feedback/Notice';
import { ReviewerNote } from '../../components/feedback/ReviewerNote';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Text } from '../../components/text/Text';
import { useLeaveRequest } from '../../hooks/leave/useLeaveRequests';
import type { ScreenProps } from '../../types/navigation';
import { LeaveRequestCard } from './LeaveRequestCard';
import { LeaveTimeline } from './LeaveTimeline';
import { WithdrawButton } from './WithdrawButton';

export function LeaveDetailScreen({ route }: ScreenProps<'LeaveDetail'>) {
  const { t } = useTranslation('leave');
  const query = useLeaveRequest(route.params.id);

  return (
    <DetailScreen
      title={t('detail.title')}
      query={query}
      renderFooter={({ id, status }) =>
        LEAVE_TRANSITIONS[status].includes('withdrawn') && (
          <WithdrawButton requestId={id} />
        )
      }
    >
      {request => (
        <>
          <LeaveRequestCard request={request} />
          <ReviewerNote record={request} />
          {request.hours === 0 && <Notice message={t('detail.notCounted')} />}
          <SectionHeader title={t('form.reason')} />
          <Card>
            <Text>{request.reason}</Text>
          </Card>
          <SectionHeader title={t('detail.progress')} />
          <Card>
            <LeaveTimeline request={request} />
          </Card>
        </>
      )}
    </DetailScreen>
  );
}
