import {
  getTrackingState,
  type TrackingStatus,
} from '@muster/domain/tracking/status';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { Divider } from '../../components/cards/Divider';
import { ValueRow } from '../../components/cards/ValueRow';
import { useFormat } from '../../hooks/format/useFormat';
import { usePendingUploads } from '../../hooks/outbox/usePendingUploads';
import { StateHeading } from './StateHeading';
import { TRACKING_APPEARANCE } from './tracking-appearance';

interface TrackingStateCardProps {
  status: TrackingStatus;
}

export function TrackingStateCard({ status }: TrackingStateCardProps) {
  const { t } = useTranslation('tracking');
  const { formatDateTime, formatDistance } = useFormat();
  const { pointCount } = usePendingUploads();
  const { decision, lastPoint } = status;
  const state = getTrackingState(status);

  return (
    <Card>
      <StateHeading
        {...TRACKING_APPEARANCE[state]}
        title={t(`states.${state}`)}
        reason={t(
          `reasons.${decision.reason === 'punch_overdue' ? 'overdue' : state}`,
        )}
      />
      <Divider />
      {decision.isTracking && state !== 'interrupted' && (
        <ValueRow
          label={t('interval.label')}
          value={t(`interval.${decision.reason}`, {
            minutes: decision.intervalMinutes,
          })}
        />
      )}
      <ValueRow
        label={t('lastPoint.label')}
        value={
          lastPoint
            ? `${formatDateTime(lastPoint.atMs)} · ±${formatDistance(lastPoint.accuracyMeters)}`
            : t('lastPoint.none')
        }
      />
      <ValueRow
        label={t('waiting.label')}
        value={
          pointCount > 0
            ? t('points', { count: pointCount })
            : t('waiting.none')
        }
        valueColor={pointCount > 0 ? 'waiting' : 'text'}
      />
    </Card>
  );
}
