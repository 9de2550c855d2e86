import type { LeaveRequest, LeaveStatus } from '@muster/domain/leave/schemas';
import { useTranslation } from 'react-i18next';
import { Timeline, type TimelineStep } from '../../components/cards/Timeline';
import { useFormat } from '../../hooks/format/useFormat';
import { LEAVE_TONES } from './leave-tones';

interface LeaveTimelineProps {
  request: LeaveRequest;
}

export function LeaveTimeline({ request }: LeaveTimelineProps) {
  const { t } = useTranslation('leave');
  const { formatDateTime } = useFormat();
  const { created_at, approved_at, decided_at } = request;

  function buildStep(status: LeaveStatus, instant: string): TimelineStep {
    return {
      title: t(`status.${status}`),
      caption: formatDateTime(instant),
      tone: LEAVE_TONES[status],
    };
  }

  const steps: TimelineStep[] = [
    {
      title: t(
        request.is_entered_by_admin ? 'detail.entered' : 'detail.applied',
      ),
      caption: formatDateTime(created_at),
      tone: 'good',
    },
  ];
  if (approved_at && request.status === 'rejected') {
    steps.push(buildStep('approved', approved_at));
  }
  steps.push(
    decided_at
      ? buildStep(request.status, decided_at)
      : { title: t('detail.awaiting') },
  );
  return <Timeline steps={steps} />;
}
