import { countMinutesBetween } from '@muster/domain/schedule/interval';
import type { TrackingDay } from '@muster/domain/tracking/status';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/cards/Card';
import { ValueRow } from '../../components/cards/ValueRow';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { CoverageBar } from './CoverageBar';

interface TrackingDayCardProps {
  day: TrackingDay;
}

export function TrackingDayCard({ day }: TrackingDayCardProps) {
  const { t } = useTranslation('tracking');
  const { formatDistance, formatShortDuration, formatTime } = useFormat();
  const { distanceMeters, pointCount, duty, gaps } = day;
  const hasTimeline = duty.length > 0 && (pointCount > 1 || gaps.length > 0);

  return (
    <Card>
      <View accessible>
        <Text color="muted">{t('day.distance')}</Text>
        <Text variant="headline">{formatDistance(distanceMeters)}</Text>
      </View>
      {hasTimeline && <CoverageBar duty={duty} gaps={gaps} />}
      <ValueRow
        label={t('day.recorded')}
        value={t('points', { count: pointCount })}
      />
      {gaps.length === 0 && (
        <ValueRow label={t('day.gaps')} value={t('day.noGaps')} />
      )}
      {gaps.map(({ startMs, endMs }) => (
        <ValueRow
          key={startMs}
          label={t('day.gap', {
            start: formatTime(startMs),
            end: formatTime(endMs),
          })}
          value={formatShortDuration(countMinutesBetween(startMs, endMs))}
          valueColor="waiting"
        />
      ))}
    </Card>
  );
}
