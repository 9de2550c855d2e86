import type { LeaveCancellation } from '@muster/domain/leave/schemas';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { StatusBadge } from '../../components/cards/StatusBadge';
import { ReviewerNote } from '../../components/feedback/ReviewerNote';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { LEAVE_TONES } from './leave-tones';
import { WithdrawButton } from './WithdrawButton';

interface CancellationCardProps {
  cancellation: LeaveCancellation;
}

export function CancellationCard({ cancellation }: CancellationCardProps) {
  const { t } = useTranslation('leave');
  const { formatDateRange, formatDateTime } = useFormat();
  const { id, start_date, end_date, reason, created_at } = cancellation;
  const status =
    cancellation.status === 'approved' ? 'cancelled' : cancellation.status;
  const origin = cancellation.is_entered_by_admin ? 'entered' : 'asked';

  return (
    <Card>
      <Text weight="bold">{formatDateRange(start_date, end_date)}</Text>
      <StatusBadge
        label={t(
          status === 'cancelled' ? 'cancellation.approved' : `status.${status}`,
        )}
        tone={LEAVE_TONES[status]}
      />
      <Text>{reason}</Text>
      <Text variant="caption" color="muted">
        {t(`cancellation.${origin}`, { time: formatDateTime(created_at) })}
      </Text>
      <ReviewerNote record={cancellation} />
      {status === 'pending' && (
        <WithdrawButton subject="cancellation" id={id} />
      )}
    </Card>
  );
}
