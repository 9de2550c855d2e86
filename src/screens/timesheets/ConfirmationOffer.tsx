import { findUncountedDay } from '@muster/domain/timesheets/attention';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useFormat } from '../../hooks/format/useFormat';
import { useQueuedDates } from '../../hooks/outbox/useQueuedDates';
import { useTimesheet } from '../../hooks/timesheets/useTimesheets';

interface ConfirmationOfferProps {
  /** A period that has ended. */
  month: string;
  onOpen(): void;
}

export function ConfirmationOffer({ month, onOpen }: ConfirmationOfferProps) {
  const { t } = useTranslation('timesheets', { keyPrefix: 'confirmation' });
  const { formatMonth } = useFormat();
  const queuedDates = useQueuedDates();
  const { data: timesheet } = useTimesheet(month);
  const isReady =
    timesheet?.status === 'open' &&
    !timesheet.confirmed_at &&
    timesheet.totals.paid_days + timesheet.totals.unpaid_days > 0 &&
    !findUncountedDay(timesheet, queuedDates);

  return isReady ? (
    <Notice
      message={t('ready', { month: formatMonth(month) })}
      action={{ label: t('review'), onPress: onOpen }}
    />
  ) : null;
}
