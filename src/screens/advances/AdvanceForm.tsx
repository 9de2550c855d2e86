import {
  MAX_REPAYMENT_MONTHS,
  type Advance,
  type AdvanceCap,
} from '@muster/domain/advances/schemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { Notice } from '../../components/feedback/Notice';
import { AmountField } from '../../components/fields/AmountField';
import { StepperField } from '../../components/fields/StepperField';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/layout/FormScreen';
import { HeadlineAmount } from '../../components/text/HeadlineAmount';
import { Text } from '../../components/text/Text';
import { useAdvanceForm } from '../../hooks/advances/useAdvanceForm';
import { useFormat } from '../../hooks/format/useFormat';
import { InstalmentsCard } from './InstalmentsCard';
import { OpenAdvancesCard } from './OpenAdvancesCard';

interface AdvanceFormProps {
  cap: AdvanceCap;
  pendingAdvanceId: string | null;
  openAdvances: Advance[];
}

export function AdvanceForm({
  cap,
  pendingAdvanceId,
  openAdvances,
}: AdvanceFormProps) {
  const { t } = useTranslation('advances');
  const { formatMonth } = useFormat();
  const navigation = useNavigation();
  const { form, advanceId, instalments, requestAdvance } = useAdvanceForm(
    cap,
    pendingAdvanceId,
  );

  return (
    <FormScreen title={t('request')} form={form} onSubmit={requestAdvance}>
      {pendingAdvanceId && pendingAdvanceId !== advanceId ? (
        <Notice
          tone="waiting"
          message={t('form.anotherPending')}
          action={{
            label: t('form.viewPending'),
            onPress: () =>
              navigation.navigate('AdvanceDetail', { id: pendingAdvanceId }),
          }}
        />
      ) : null}
      <Card>
        <HeadlineAmount
          label={t('form.cap')}
          amount={cap.amount}
          currency={cap.currency}
        />
        <Text variant="caption" color="muted">
          {t('form.capSource', { month: formatMonth(cap.month) })}
        </Text>
      </Card>
      {openAdvances.length > 0 && <OpenAdvancesCard advances={openAdvances} />}
      <AmountField
        control={form.control}
        name="amount"
        label={t('amount')}
        currency={cap.currency}
      />
      <StepperField
        control={form.control}
        name="months"
        label={t('form.months')}
        min={1}
        max={MAX_REPAYMENT_MONTHS}
        formatValue={count => t('monthCount', { count })}
      />
      {instalments && (
        <InstalmentsCard instalments={instalments} currency={cap.currency} />
      )}
      <TextField
        control={form.control}
        name="reason"
        label={t('reason')}
        multiline
      />
    </FormScreen>
  );
}
