import { toLocalTime } from '@muster/domain/time/zone';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useTimeZone } from '../../hooks/app/useTimeZone';
import { useFormat } from '../../hooks/format/useFormat';
import { useMissingOut } from '../../hooks/home/useMissingOut';

export function MissingPunchPrompt() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { formatDate, formatTime } = useFormat();
  const timeZone = useTimeZone();
  const missingOut = useMissingOut();
  if (!missingOut) {
    return null;
  }

  const { date, inAtMs, shiftEndMs } = missingOut;
  const time = shiftEndMs ? toLocalTime(shiftEndMs, timeZone) : undefined;
  return (
    <Notice
      tone="bad"
      title={t('missingPunch.title', { date: formatDate(date) })}
      message={t('missingPunch.message', { time: formatTime(inAtMs) })}
      action={{
        label: t('missingPunch.action'),
        onPress: () =>
          navigation.navigate('Regularize', { date, punchType: 'out', time }),
      }}
    />
  );
}
