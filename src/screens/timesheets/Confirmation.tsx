import { findUncountedDay } from '@muster/domain/timesheets/attention';
import { timesheetEndpoints } from '@muster/domain/timesheets/endpoints';
import type { Timesheet } from '@muster/domain/timesheets/schemas';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Divider } from '../../components/cards/Divider';
import { FormError } from '../../components/feedback/FormError';
import { Text } from '../../components/text/Text';
import { useApiMutation } from '../../hooks/api/useApiMutation';
import { useToday } from '../../hooks/app/useToday';
import { useErrorMessage } from '../../hooks/format/useErrorMessage';
import { useFormat } from '../../hooks/format/useFormat';
import { useQueuedDates } from '../../hooks/outbox/useQueuedDates';

/** Without the rule, it would read as part of the text that scrolls under it. */
function FooterNote(props: ComponentProps<typeof Text>) {
  return (
    <>
      <Divider />
      <Text align="center" {...props} />
    </>
  );
}

export function Confirmation({ timesheet }: { timesheet: Timesheet }) {
  const { month, to, figures_digest, confirmed_at } = timesheet;
  const { t } = useTranslation('timesheets', { keyPrefix: 'confirmation' });
  const today = useToday();
  const { formatDate, formatDateTime, formatShortDate } = useFormat();
  const getErrorMessage = useErrorMessage();
  const uncountedDay = findUncountedDay(timesheet, useQueuedDates());
  const confirmation = useApiMutation(timesheetEndpoints.confirmTimesheet);

  if (confirmed_at) {
    return (
      <FooterNote color="good">
        {t('done', { time: formatDateTime(confirmed_at) })}
      </FooterNote>
    );
  }
  if (today <= to) {
    return (
      <FooterNote variant="caption" color="muted">
        {t('notYet', { date: formatShortDate(to) })}
      </FooterNote>
    );
  }
  // The confirmation would lapse as soon as that day is counted.
  if (uncountedDay && timesheet.status === 'open') {
    return (
      <FooterNote variant="caption" color="muted">
        {t('notCounted', { date: formatDate(uncountedDay.date) })}
      </FooterNote>
    );
  }
  return (
    <>
      {confirmation.error && (
        <FormError message={getErrorMessage(confirmation.error)} />
      )}
      <Button
        label={t('action')}
        isBusy={confirmation.isPending}
        onPress={() =>
          confirmation.mutate({ params: { month }, body: { figures_digest } })
        }
      />
    </>
  );
}
