import { findCategory } from '@muster/domain/company/categories';
import {
  createClaimFormSchema,
  type ClaimFormValues,
} from '@muster/domain/expenses/form-schema';
import type { ExpenseClaim } from '@muster/domain/expenses/schemas';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { sendClaim } from '../../services/expenses/claim-requests';
import type { ScreenRoute } from '../../types/navigation';
import { isNetworkError } from '../../utils/error-code';
import { useIsOnline } from '../app/useIsOnline';
import { useServices } from '../app/useServices';
import { useToday } from '../app/useToday';
import { useProfile } from '../auth/useProfile';
import { useToast } from '../feedback/useToast';
import { useCloseScreen } from '../forms/useCloseScreen';
import { useSaveToast } from '../forms/useSaveToast';
import { useFormSubmit } from '../forms/useFormSubmit';
import { useZodForm } from '../forms/useZodForm';
import { useUnsentClaim } from './useUnsentClaim';

/** The form of a new claim or, with `draft`, of a saved one. */
export function useClaimForm(draft: ExpenseClaim | undefined) {
  const { t } = useTranslation('expenses');
  const services = useServices();
  const closeScreen = useCloseScreen();
  const isOnline = useIsOnline();
  const showSaveToast = useSaveToast();
  const showToast = useToast();
  const today = useToday();
  const { company } = useProfile();
  const schema = useMemo(() => createClaimFormSchema(today), [today]);
  const form = useZodForm(schema, {
    status: 'submitted',
    date: draft?.date ?? today,
    category:
      (draft && findCategory(company.expense_categories, draft.category)) ?? '',
    amount: draft?.amount ?? '',
    currency: draft?.currency ?? company.currency,
    description: draft?.description ?? '',
    receiptKeys: draft?.receipt_paths ?? [],
  });
  const { control, setValue } = form;
  const { submitCount, isDirty } = useFormState({ control });
  const isSavingDraft = useWatch({ control, name: 'status' }) === 'draft';

  const claim = useUnsentClaim(form, draft);
  const { receiptQueue } = claim;
  const hasFailedUpload = useSyncExternalStore(receiptQueue.subscribe, () =>
    receiptQueue.getState().receipts.some(({ status }) => status === 'failed'),
  );

  const mutation = useMutation({
    mutationFn: (values: ClaimFormValues) => sendClaim(services, claim, values),
  });

  async function saveClaim(
    values: ClaimFormValues,
  ): Promise<ScreenRoute | void> {
    const { isEarlierAttempt } = await mutation.mutateAsync(values);
    showSaveToast(isEarlierAttempt, t(`form.saved.${values.status}`));
    if (isEarlierAttempt) {
      return { name: 'ExpenseDetail', params: { id: claim.id } };
    }
  }

  function finishLater() {
    showToast(t('unsent.kept'));
    claim.closeAndKeep();
  }

  const { submitForm, isSubmitting } = useFormSubmit(form, async values =>
    closeScreen(await saveClaim(values)),
  );

  function saveDraft() {
    setValue('status', 'draft');
    submitForm();
  }

  // `status` selects the validation rules, and is `draft` for one attempt only.
  useEffect(() => setValue('status', 'submitted'), [setValue, submitCount]);

  return {
    form,
    receiptQueue,
    isSubmitting,
    isSavingDraft,
    isRestored: claim.isRestored,
    /** There is input, and a draft of it cannot be expected to reach the server. */
    canFinishLater:
      isDirty &&
      (!isOnline || hasFailedUpload || isNetworkError(mutation.error)),
    saveClaim,
    saveDraft,
    finishLater,
  };
}
