import type { Punch } from '@muster/domain/punches/schemas';
import {
  buildWorkCalendar,
  getPlanTimeZone,
  getWorkDate,
} from '@muster/domain/schedule/work-date';
import { toLocalTime } from '@muster/domain/time/zone';
import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/buttons/TextButton';
import { CardActions } from '../../components/cards/CardActions';
import { ListCard } from '../../components/cards/ListCard';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { useCurrentAttendance } from '../../hooks/home/useCurrentAttendance';

interface RefusedPunchCardProps {
  punch: Punch;
  rejectionCode: string | undefined;
  onDismiss(): void;
}

export function RefusedPunchCard({
  punch,
  rejectionCode,
  onDismiss,
}: RefusedPunchCardProps) {
  const { t } = useTranslation('uploads');
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const inputs = useCurrentAttendance();

  function openRegularizeForm() {
    const takenAtMs = Date.parse(punch.taken_at);
    const date = getWorkDate(buildWorkCalendar(inputs), takenAtMs);
    const time = toLocalTime(takenAtMs, getPlanTimeZone(inputs, date));
    // Requesting an out-of-order punch would be refused for the same reason.
    // Given only a date, the form suggests the punch that it lacks.
    navigation.navigate(
      'Regularize',
      rejectionCode === 'punch_order'
        ? { date }
        : { date, time, punchType: punch.type },
    );
  }

  return (
    <ListCard
      icon={CircleAlert}
      iconColor="bad"
      title={t(`punch.${punch.type}`)}
      subtitle={formatDateTime(punch.taken_at)}
      badge={{ label: t('status.refused'), tone: 'bad' }}
    >
      <Text>
        {t(`reasons.${rejectionCode}`, {
          defaultValue: t('reasons.invalid_record'),
        })}
      </Text>
      <CardActions>
        <TextButton label={t('dismiss')} color="muted" onPress={onDismiss} />
        <TextButton label={t('regularize')} onPress={openRegularizeForm} />
      </CardActions>
    </ListCard>
  );
}
