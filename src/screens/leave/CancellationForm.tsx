import type { LeaveRequest } from '@muster/domain/leave/schemas';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { ValueRow } from '../../components/cards/ValueRow';
import { FormError } from '../../components/feedback/FormError';
import { Notice } from '../../components/feedback/Notice';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { FieldRow } from '../../components/fields/FieldRow';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/layout/FormScreen';
import { Text } from '../../components/text/Text';
import { useErrorMessage } from '../../hooks/format/useErrorMessage';
import { useLeaveCancellation } from '../../hooks/leave/useLeaveCancellation';
import { useLeaveFormat } from '../../hooks/leave/useLeaveFormat';

interface CancellationFormProps {
  request: LeaveRequest;
  date?: string;
}

export function CancellationForm({ request, date }: CancellationFormProps) {
  const { t } = useTranslation('leave');
  const getErrorMessage = useErrorMessage();
  const { formatTitle, formatPeriod, formatInUnit } = useLeaveFormat();
  const { form, violation, keptHours, sendCancellation } = useLeaveCancellation(
    request,
    date,
  );
  const dateProps = {
    control: form.control,
    mode: 'date',
    minimumDate: request.start_date,
    maximumDate: request.end_date,
  } as const;

  return (
    <FormScreen
      title={t('cancellation.title')}
      form={form}
      onSubmit={sendCancellation}
      submitLabel={t('cancellation.submit')}
      isSubmitDisabled={Boolean(violation)}
    >
      <Card>
        <Text weight="bold">{formatTitle(request)}</Text>
        <Text color="muted">{formatPeriod(request)}</Text>
      </Card>
      {request.start_date < request.end_date && (
        <FieldRow>
          <DateTimeField
            {...dateProps}
            name="start_date"
            label={t('cancellation.from')}
          />
          <DateTimeField {...dateProps} name="end_date" label={t('form.to')} />
        </FieldRow>
      )}
      {violation && <FormError message={getErrorMessage(violation)} />}
      <TextField
        control={form.control}
        name="reason"
        label={t('form.reason')}
        multiline
      />
      <Card>
        <ValueRow
          label={t('cancellation.cancelled')}
          value={formatInUnit(request.unit, request.hours - keptHours)}
          valueWeight="bold"
        />
        {keptHours > 0 && (
          <ValueRow
            label={t('cancellation.kept')}
            value={formatInUnit(request.unit, keptHours)}
          />
        )}
      </Card>
      <Notice message={t('cancellation.hint')} />
    </FormScreen>
  );
}
