import type { ClaimFormValues } from '@muster/domain/expenses/form-schema';
import type { ExpenseClaim } from '@muster/domain/expenses/schemas';
import { useMutation, useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { sendClaim } from '../../services/expenses/claim-requests';
import { buildUploadQuery } from '../../services/media/attachments';
import type { ScreenRoute } from '../../types/navigation';
import { isNetworkError } from '../../utils/error-code';
import { useIsOnline } from '../app/useIsOnline';
import { useServices } from '../app/useServices';
import { useToast } from '../feedback/useToast';
import { useCloseScreen } from '../forms/useCloseScreen';
import { useSaveToast } from '../forms/useSaveToast';
import { useClaimDraft } from './useClaimDraft';

/** The form of a new claim or, with `claim`, of a draft that the server holds. */
export function useClaimForm(claim: ExpenseClaim | undefined) {
  const { t } = useTranslation('expenses');
  const services = useServices();
  const closeScreen = useCloseScreen();
  const isOnline = useIsOnline();
  const showSaveToast = useSaveToast();
  const showToast = useToast();
  const { id, form, isRestored, keepDraft } = useClaimDraft(claim);
  const { control, setValue } = form;
  const { submitCount, isDirty, isSubmitting } = useFormState({ control });
  const [status, receipts] = useWatch({
    control,
    name: ['status', 'receipts'],
  });
  const hasFailedUpload = useQueries({
    queries: receipts.map(file => buildUploadQuery(services, 'receipt', file)),
  }).some(upload => upload.isError);
  const { mutateAsync, error } = useMutation({
    mutationFn: (values: ClaimFormValues) =>
      sendClaim(services, id, claim, values),
  });

  async function saveClaim(
    values: ClaimFormValues,
  ): Promise<ScreenRoute | void> {
    const { isEarlierAttempt } = await mutateAsync(values);
    showSaveToast(isEarlierAttempt, t(`form.saved.${values.status}`));
    if (isEarlierAttempt) {
      return { name: 'ExpenseDetail', params: { id } };
    }
  }

  function saveDraft(submitForm: () => void) {
    setValue('status', 'draft');
    submitForm();
  }

  // `status` selects the validation rules, and is `draft` for one attempt only.
  useEffect(() => setValue('status', 'submitted'), [setValue, submitCount]);

  function closeWithoutAsking() {
    form.resetDefaultValues(form.getValues());
    closeScreen();
  }

  function finishLater() {
    if (keepDraft()) {
      showToast(t('unsent.kept'));
      closeWithoutAsking();
    } else {
      showToast(t('unsent.notKept'), 'bad');
    }
  }

  return {
    form,
    isSubmitting,
    isSavingDraft: status === 'draft',
    isRestored,
    /** There is input, and a draft of it cannot be expected to reach the server. */
    canFinishLater:
      isDirty && (!isOnline || hasFailedUpload || isNetworkError(error)),
    saveClaim,
    saveDraft,
    finishLater,
    closeWithoutAsking,
  };
}
