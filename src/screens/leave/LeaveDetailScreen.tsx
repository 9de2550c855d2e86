import { LEAVE_TRANSITIONS } from '@muster/domain/leave/status';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { Notice } from '../../components/feedback/Notice';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Text } from '../../components/text/Text';
import { useLeaveRequest } from '../../hooks/leave/useLeaveRequests';
import type { ScreenProps } from '../../types/navigation';
import { LEAVE_TONES } from './leave-tones';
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
          {request.reviewer_note ? (
            <Notice
              icon={MessageSquare}
              tone={LEAVE_TONES[request.status]}
              title={t('detail.reviewerNote')}
              message={request.reviewer_note}
            />
          ) : null}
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
