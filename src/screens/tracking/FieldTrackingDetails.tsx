import {
  INTERVAL_MINUTES,
  LOW_BATTERY_PERCENT,
} from '@muster/domain/tracking/policy';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '../../components/feedback/LoadingState';
import { Text } from '../../components/text/Text';
import { useTrackingStatus } from '../../hooks/tracking/useTrackingStatus';
import { ProblemNotices } from './ProblemNotices';
import { TrackingDayCard } from './TrackingDayCard';
import { TrackingStateCard } from './TrackingStateCard';

export function FieldTrackingDetails() {
  const { t } = useTranslation('tracking');
  const status = useTrackingStatus();
  if (!status) {
    return <LoadingState />;
  }

  return (
    <>
      <TrackingStateCard status={status} />
      <ProblemNotices problems={status.problems} />
      <TrackingDayCard day={status} />
      <Text variant="caption" color="muted">
        {t('explanation', {
          ...INTERVAL_MINUTES,
          percent: LOW_BATTERY_PERCENT,
        })}
      </Text>
    </>
  );
}
