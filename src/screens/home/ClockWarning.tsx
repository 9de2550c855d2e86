import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useClockWarning } from '../../hooks/app/useClockWarning';
import { useFormat } from '../../hooks/format/useFormat';

export function ClockWarning() {
  const { t } = useTranslation('home');
  const { formatShortDuration } = useFormat();
  const warning = useClockWarning();
  if (!warning) {
    return null;
  }

  const duration = formatShortDuration(warning.minutes);
  return (
    <Notice
      tone="waiting"
      title={t(`clock.${warning.direction}`, { duration })}
      message={t('clock.message')}
    />
  );
}
