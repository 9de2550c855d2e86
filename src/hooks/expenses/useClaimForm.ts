import { findCategory } from '@muster/domain/company/categories';
import {
  createClaimFormSchema,
  type ClaimFormValues,
} from '@muster/domain/expenses/form-schema';
import type { ExpenseClaim } from '@muster/domain/expenses/schemas';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  saveExistingDraft,
  saveNewClaim,
} from '../../services/expenses/claim-requests';
import { createReceiptQueue } from '../../services/expenses/receipt-queue';
import { useClientId } from '../api/useClientId';
import { useOnlineMutation } from '../api/useOnlineMutation';
import { useServices } from '../app/useServices';
import { useToday } from '../app/useToday';
import { useProfile } from '../auth/useProfile';
import { useToast } from '../feedback/useToast';
import { useFormSubmit } from '../forms/useFormSubmit';
import { useZodForm } from '../forms/useZodForm';

/** The form of a new claim or, with `draft`, of a saved one. */
export function useClaimForm(draft: ExpenseClaim | undefined) {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const services = useServices();
  const showToast = useToast();
  const today = useToday();
  const { company } = useProfile();
  const { clientId } = useClientId();
  const [receiptQueue] = useState(() =>
    createReceiptQueue(services, draft?.receipts ?? []),
  );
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
  const { submitCount } = useFormState({ control });
  const isSavingDraft = useWatch({ control, name: 'status' }) === 'draft';

  const mutation = useOnlineMutation(
    async ({ receiptKeys, ...fields }: ClaimFormValues) => {
      const receipt_paths = await receiptQueue.finishUploads(receiptKeys);
      const input = { ...fields, receipt_paths };
      return draft
        ? saveExistingDraft(services.http, draft.id, input)
        : saveNewClaim(services.http, clientId, input);
    },
    { changes: ['expense_claim'] },
  );

  async function saveClaim(values: ClaimFormValues) {
    await mutation.mutateAsync(values);
    showToast(t(`form.saved.${values.status}`));
    navigation.goBack();
  }

  const { submit, isSubmitting } = useFormSubmit(form, saveClaim);

  function saveDraft() {
    setValue('status', 'draft');
    submit();
  }

  // `status` selects the validation rules, and is `draft` for one attempt only.
  useEffect(() => setValue('status', 'submitted'), [setValue, submitCount]);

  useEffect(() => receiptQueue.start(), [receiptQueue]);

  return {
    form,
    receiptQueue,
    isSubmitting,
    isSavingDraft,
    saveClaim,
    saveDraft,
  };
}
