import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useFormat } from '../../hooks/format/useFormat';
import { useTimesheetToReview } from '../../hooks/timesheets/useTimesheets';

export function TimesheetPrompt() {
  const { t } = useTranslation('timesheets', { keyPrefix: 'prompt' });
  const navigation = useNavigation();
  const { formatMonth } = useFormat();
  const review = useTimesheetToReview();
  if (!review) {
    return null;
  }

  const { month, dayCount } = review;
  return (
    <Notice
      tone="waiting"
      title={t('title', { count: dayCount })}
      message={t('message', { month: formatMonth(month) })}
      action={{
        label: t('action'),
        onPress: () => navigation.navigate('Timesheet', { month }),
      }}
    />
  );
}
