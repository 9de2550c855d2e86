import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useFormat } from '../../hooks/format/useFormat';
import { useMissingPunch } from '../../hooks/home/useMissingPunch';

export function MissingPunchPrompt() {
  const { t } = useTranslation('home', { keyPrefix: 'missingPunch' });
  const navigation = useNavigation();
  const { formatDate, formatTime } = useFormat();
  const missingPunch = useMissingPunch();
  if (!missingPunch) {
    return null;
  }

  const { type, date, unpairedAtMs, isStillPunchedIn } = missingPunch;
  const textKey = isStillPunchedIn ? 'stillPunchedIn' : type;
  return (
    <Notice
      tone={isStillPunchedIn ? 'waiting' : 'bad'}
      title={t(`${textKey}.title`, { date: formatDate(date) })}
      message={t(`${textKey}.message`, { time: formatTime(unpairedAtMs) })}
      action={{
        label: t('action'),
        onPress: () => navigation.navigate('Regularize', { date }),
      }}
    />
  );
}
