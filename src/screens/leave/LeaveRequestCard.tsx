import type { LeaveRequest } from '@muster/domain/leave/schemas';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { Divider } from '../../components/cards/Divider';
import { StatusBadge } from '../../components/cards/StatusBadge';
import { ValueRow } from '../../components/cards/ValueRow';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { useLeaveFormat } from '../../hooks/leave/useLeaveFormat';
import { LEAVE_TONES, getDisplayStatus } from './leave-tones';
import { LeaveCountRows } from './LeaveCountRows';

interface LeaveRequestCardProps {
  request: LeaveRequest;
}

export function LeaveRequestCard({ request }: LeaveRequestCardProps) {
  const { t } = useTranslation('leave');
  const { formatDate, formatDateRange } = useFormat();
  const { formatTitle } = useLeaveFormat();
  const { start_date, end_date, half, start_time } = request;
  const status = getDisplayStatus(request);
  const isSingleDate = start_date === end_date;
  const cancelledPeriods = request.cancellations
    .filter(cancellation => cancellation.status === 'approved')
    .sort(
      (first, second) =>
        Date.parse(first.start_date) - Date.parse(second.start_date),
    )
    .map(period => formatDateRange(period.start_date, period.end_date));

  return (
    <Card>
      <Text role="heading" variant="title">
        {formatTitle(request)}
      </Text>
      <StatusBadge label={t(`status.${status}`)} tone={LEAVE_TONES[status]} />
      <Divider />
      <ValueRow
        label={t(isSingleDate ? 'form.date' : 'form.from')}
        value={formatDate(request.start_time_date ?? start_date)}
      />
      {!isSingleDate && (
        <ValueRow label={t('form.to')} value={formatDate(end_date)} />
      )}
      {status === 'approved' && cancelledPeriods.length > 0 && (
        <ValueRow
          label={t('detail.cancelledDates')}
          value={cancelledPeriods.join(', ')}
        />
      )}
      {half && <ValueRow label={t('preview.away')} value={t(`half.${half}`)} />}
      {start_time ? (
        <ValueRow label={t('form.startTime')} value={start_time} />
      ) : null}
      <LeaveCountRows {...request} />
      {!request.paid && (
        <ValueRow
          label={t('unpaid.pay')}
          value={t('unpaid.label')}
          valueColor="waiting"
        />
      )}
    </Card>
  );
}
