import { findUncountedDay } from '@muster/domain/timesheets/attention';
import type { Timesheet } from '@muster/domain/timesheets/schemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useFormat } from '../../hooks/format/useFormat';
import { useQueuedDates } from '../../hooks/outbox/useQueuedDates';

export function UncountedDayNotice({ timesheet }: { timesheet: Timesheet }) {
  const { t } = useTranslation(['timesheets', 'uploads']);
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const day = findUncountedDay(timesheet, useQueuedDates());
  if (!day) {
    return null;
  }

  const date = formatDate(day.date);
  return day.kind === 'pending_upload' ? (
    <Notice
      tone="waiting"
      message={t('uncounted.queued', { date })}
      action={{
        label: t('uploads:title'),
        onPress: () => navigation.navigate('PendingUploads'),
      }}
    />
  ) : (
    <Notice message={t(`uncounted.${timesheet.status}`, { date })} />
  );
}
