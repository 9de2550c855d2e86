import {
  findCancellablePeriod,
  isCancelledInFull,
} from '@muster/domain/leave/cancellation';
import type { LeaveRequest } from '@muster/domain/leave/schemas';
import { LEAVE_TRANSITIONS } from '@muster/domain/leave/status';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/cards/Card';
import { Notice } from '../../components/feedback/Notice';
import { ReviewerNote } from '../../components/feedback/ReviewerNote';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Text } from '../../components/text/Text';
import { useLeaveRequest } from '../../hooks/leave/useLeaveRequests';
import type { ScreenProps } from '../../types/navigation';
import { CancellationCard } from './CancellationCard';
import { LeaveRequestCard } from './LeaveRequestCard';
import { LeaveTimeline } from './LeaveTimeline';
import { WithdrawButton } from './WithdrawButton';
import { WorkedDates } from './WorkedDates';

export function LeaveDetailScreen({
  navigation,
  route,
}: ScreenProps<'LeaveDetail'>) {
  const { id } = route.params;
  const { t } = useTranslation('leave');
  const query = useLeaveRequest(id);

  function renderFooter(request: LeaveRequest) {
    if (LEAVE_TRANSITIONS[request.status].includes('withdrawn')) {
      return <WithdrawButton subject="application" id={id} />;
    }
    return (
      findCancellablePeriod(request) && (
        <Button
          variant="secondary"
          label={t('cancellation.title')}
          onPress={() => navigation.navigate('LeaveCancellation', { id })}
        />
      )
    );
  }

  return (
    <DetailScreen
      title={t('detail.title')}
      query={query}
      renderFooter={renderFooter}
    >
      {request => (
        <>
          <LeaveRequestCard request={request} />
          <ReviewerNote record={request} />
          <WorkedDates request={request} />
          {request.hours === 0 && !isCancelledInFull(request) && (
            <Notice message={t('detail.notCounted')} />
          )}
          {request.cancellations.length > 0 && (
            <SectionHeader title={t('cancellation.list')} />
          )}
          {request.cancellations.map(cancellation => (
            <CancellationCard
              key={cancellation.id}
              cancellation={cancellation}
            />
          ))}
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
