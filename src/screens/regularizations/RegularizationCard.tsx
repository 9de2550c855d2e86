import type { Regularization } from '@muster/domain/regularizations/schemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from '../../components/cards/Divider';
import { ListCard } from '../../components/cards/ListCard';
import { Text } from '../../components/text/Text';
import { useDayFormat } from '../../hooks/attendance/useDayFormat';
import { useFormat } from '../../hooks/format/useFormat';
import type { Tone } from '../../themes/colors';

const STATUS_TONES: Record<Regularization['status'], Tone> = {
  pending: 'waiting',
  approved: 'good',
  rejected: 'bad',
};

interface RegularizationCardProps {
  request: Regularization;
  onPress?(): void;
}

export function RegularizationCard({
  request,
  onPress,
}: RegularizationCardProps) {
  const { t } = useTranslation(['regularizations', 'attendance']);
  const { formatDate } = useFormat();
  const { formatTimeOn } = useDayFormat();
  const { date, status, reviewer_note: reviewerNote } = request;
  const time = formatTimeOn(date, request.proposed_time);

  return (
    <ListCard
      title={formatDate(date)}
      subtitle={`${time} · ${t(`attendance:punch.types.${request.punch_type}`)}`}
      badge={{ label: t(`statuses.${status}`), tone: STATUS_TONES[status] }}
      onPress={onPress}
    >
      <Text color="muted">{request.reason}</Text>
      {reviewerNote ? (
        <>
          <Divider />
          <View>
            <Text variant="caption" color="muted">
              {t('labels.reviewerNote', { ns: 'common' })}
            </Text>
            <Text>{reviewerNote}</Text>
          </View>
        </>
      ) : null}
    </ListCard>
  );
}
