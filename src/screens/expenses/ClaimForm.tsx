import type { ExpenseClaim } from '@muster/domain/expenses/schemas';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../components/buttons/TextButton';
import { Notice } from '../../components/feedback/Notice';
import { AmountField } from '../../components/fields/AmountField';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { DropdownField } from '../../components/fields/DropdownField';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/layout/FormScreen';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useToday } from '../../hooks/app/useToday';
import { useProfile } from '../../hooks/auth/useProfile';
import { useClaimForm } from '../../hooks/expenses/useClaimForm';
import { useCurrencyOptions } from '../../hooks/expenses/useCurrencyOptions';
import { useCategoryLabel } from '../../hooks/format/useCategoryLabel';
import { spacing } from '../../themes/metrics';
import { DiscardDraftButton } from './DiscardDraftButton';
import { ReceiptsField } from './ReceiptsField';

interface ClaimFormProps {
  draft?: ExpenseClaim;
}

export function ClaimForm({ draft }: ClaimFormProps) {
  const { t } = useTranslation('expenses');
  const { company } = useProfile();
  const today = useToday();
  const isOnline = useIsOnline();
  const getCategoryLabel = useCategoryLabel('expenses');
  const currencyOptions = useCurrencyOptions();
  const claimForm = useClaimForm(draft);
  const { form, isSubmitting, isSavingDraft } = claimForm;
  const { control } = form;
  const currency = useWatch({ control, name: 'currency' });

  return (
    <FormScreen
      title={draft ? t('form.draftTitle') : t('newClaim')}
      headerAction={
        draft && (
          <DiscardDraftButton
            id={draft.id}
            isDisabled={isSubmitting}
            onDiscarded={claimForm.closeWithoutAsking}
          />
        )
      }
      form={form}
      onSubmit={claimForm.saveClaim}
      submitLabel={isSavingDraft ? t('form.savingDraft') : t('form.submit')}
      renderSecondaryAction={submitForm =>
        claimForm.canFinishLater ? (
          <TextButton
            label={t('unsent.finishLater')}
            isDisabled={isSubmitting}
            onPress={claimForm.finishLater}
          />
        ) : (
          <TextButton
            label={t('form.saveDraft')}
            isDisabled={isSubmitting || !isOnline}
            onPress={() => claimForm.saveDraft(submitForm)}
          />
        )
      }
    >
      {claimForm.isRestored && <Notice message={t('unsent.restored')} />}
      <ReceiptsField control={control} isDisabled={isSubmitting} />
      <View style={styles.moneyRow}>
        <View style={styles.amount}>
          <AmountField
            control={control}
            name="amount"
            label={t('form.amount')}
            currency={currency}
          />
        </View>
        <View style={styles.currency}>
          <DropdownField
            control={control}
            name="currency"
            label={t('form.currency')}
            options={currencyOptions}
          />
        </View>
      </View>
      <DropdownField
        control={control}
        name="category"
        label={t('form.category')}
        options={company.expense_categories.map(category => ({
          value: category,
          label: getCategoryLabel(category),
        }))}
      />
      <DateTimeField
        control={control}
        name="date"
        mode="date"
        label={t('form.date')}
        maximumDate={today}
      />
      <TextField
        control={control}
        name="description"
        label={t('form.description')}
        placeholder={t('form.descriptionPlaceholder')}
        multiline
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  moneyRow: { flexDirection: 'row', gap: spacing.md },
  amount: { flex: 3 },
  currency: { flex: 2 },
});
